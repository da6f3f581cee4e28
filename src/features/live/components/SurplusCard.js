import { ClockCounterClockwiseIcon } from 'phosphor-react-native/src/icons/ClockCounterClockwise';
import { CloudIcon } from 'phosphor-react-native/src/icons/Cloud';
import { MoonStarsIcon } from 'phosphor-react-native/src/icons/MoonStars';
import { SunIcon } from 'phosphor-react-native/src/icons/Sun';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getAvailableSurplusW, isProducing } from '../../../entities/appliance';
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

const CARD_HEIGHT = 88;

/** The available surplus that the appliances' states refer to, or the reason why there is none. */
export function SurplusCard({ live }) {
  const { t } = useTranslation('live');
  const home = useCurrentUser()?.home;

  if (!home) return <Banner tone="info" message={t('notLinked.title')} />;
  if (live.snapshot)
    return live.isCurrent ? <CurrentSurplus live={live} /> : <PastSurplus live={live} />;
  if (live.read.status === 'loading') {
    return (
      <SkeletonGroup>
        <Skeleton height={CARD_HEIGHT} radius={radius.card} />
      </SkeletonGroup>
    );
  }
  return (
    <Banner
      message={t(
        live.read.data ? 'appliances:surplus.noSnapshot' : 'appliances:surplus.unavailable',
      )}
    />
  );
}

function CurrentSurplus({ live }) {
  const { t } = useTranslation('appliances');
  const { colors } = useTheme();
  const daylightIcon = isProducing(live.snapshot) ? SunIcon : CloudIcon;
  const Icon = live.isDaylight ? daylightIcon : MoonStarsIcon;

  return (
    <GradientCard
      style={styles.card}
      colors={live.isDaylight ? colors.gradients.card : colors.gradients.night}
    >
      <SurplusFigure
        label={t('surplus.current', { time: live.readingTime })}
        snapshot={live.snapshot}
        color="onSky"
      />
      <Icon size={52} weight="fill" color={Icon === CloudIcon ? colors.onSky : colors.sun} />
    </GradientCard>
  );
}

function PastSurplus({ live }) {
  const { t } = useTranslation('appliances');
  const { colors } = useTheme();

  return (
    <Card style={[styles.card, { backgroundColor: colors.track }]}>
      <SurplusFigure
        label={t('surplus.past', { time: live.readingTime })}
        snapshot={live.snapshot}
        color="textOnTrack"
      />
      <ClockCounterClockwiseIcon size={44} color={colors.textSecondary} />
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
