import { ClockCounterClockwiseIcon } from 'phosphor-react-native/src/icons/ClockCounterClockwise';
import { CloudIcon } from 'phosphor-react-native/src/icons/Cloud';
import { MoonStarsIcon } from 'phosphor-react-native/src/icons/MoonStars';
import { SunIcon } from 'phosphor-react-native/src/icons/Sun';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getAvailableSurplusW } from '../../../entities/appliance';
import { useFormat } from '../../../shared/format';
import { radius, spacing, useTheme } from '../../../shared/theme';
import {
  Banner,
  Card,
  Figure,
  GradientCard,
  Skeleton,
  SkeletonGroup,
  Text,
} from '../../../shared/ui';
import { useCurrentUser } from '../../auth/sessionHooks';
import { BatteryBonusCaption } from './BatteryBonusCaption';

const CARD_HEIGHT = 88;
const ICON_BY_SKY = { sunny: SunIcon, cloudy: CloudIcon, night: MoonStarsIcon };

/** The available surplus that the appliances' states refer to, or the reason why there is none. */
export function SurplusCard({ live }) {
  const { t } = useTranslation('appliances');
  const home = useCurrentUser()?.home;

  if (!home) return <Banner tone="info" message={t('live:notLinked.title')} />;
  if (live.isCurrent) return <CurrentSurplus live={live} />;
  if (live.snapshot) return <PastSurplus live={live} />;
  if (live.read.data) return <Banner message={t('surplus.noSnapshot')} />;
  if (live.read.status === 'loading') {
    return (
      <SkeletonGroup>
        <Skeleton height={CARD_HEIGHT} radius={radius.card} />
      </SkeletonGroup>
    );
  }
  return (
    <Banner
      tone="warning"
      message={t('surplus.unavailable')}
      actionLabel={t('ui:retry')}
      onAction={live.read.refetch}
    />
  );
}

function CurrentSurplus({ live }) {
  const { t } = useTranslation('appliances');
  const { colors } = useTheme();
  const Icon = ICON_BY_SKY[live.sky];
  const isNight = live.sky === 'night';

  return (
    <GradientCard
      style={[styles.card, isNight && { borderWidth: 1, borderColor: colors.border }]}
      colors={isNight ? colors.gradients.night : colors.gradients.card}
    >
      <SurplusFigure
        label={t('surplus.current', live.readingTimeParams)}
        snapshot={live.snapshot}
        color="onSky"
      />
      <Icon
        aria-hidden
        size={52}
        weight="fill"
        color={live.sky === 'cloudy' ? colors.onSky : colors.sun}
      />
    </GradientCard>
  );
}

function PastSurplus({ live }) {
  const { t } = useTranslation('appliances');
  const { colors } = useTheme();

  return (
    <Card style={[styles.card, { backgroundColor: colors.track }]}>
      <SurplusFigure
        label={t('surplus.past', live.readingTimeParams)}
        snapshot={live.snapshot}
        color="textOnTrack"
      />
      <ClockCounterClockwiseIcon aria-hidden size={44} color={colors.textSecondary} />
    </Card>
  );
}

function SurplusFigure({ label, snapshot, color }) {
  const { formatKWValue } = useFormat();

  return (
    <View style={styles.figure}>
      <Text variant="label" color={color}>
        {label}
      </Text>
      <Figure
        size="hero"
        value={formatKWValue(getAvailableSurplusW(snapshot))}
        unit="kW"
        color={color}
        unitColor={color}
      />
      <BatteryBonusCaption snapshot={snapshot} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: CARD_HEIGHT,
    paddingVertical: spacing.md,
  },
  figure: { flex: 1 },
});
