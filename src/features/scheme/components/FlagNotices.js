import { ChartPieSliceIcon } from 'phosphor-react-native/src/icons/ChartPieSlice';
import { ClockCountdownIcon } from 'phosphor-react-native/src/icons/ClockCountdown';
import { PlugsIcon } from 'phosphor-react-native/src/icons/Plugs';
import { SolarRoofIcon } from 'phosphor-react-native/src/icons/SolarRoof';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useFormat } from '../../../shared/format';
import { spacing, useIsCompact } from '../../../shared/theme';
import { useNow } from '../../../shared/time';
import { Card, IconTile, Row, Stack, Text } from '../../../shared/ui';
import { FLAG_TONES } from '../flags';

const FLAG_ICONS = {
  no_data: PlugsIcon,
  missing_intervals: ClockCountdownIcon,
  low_yield: SolarRoofIcon,
  low_self_consumption: ChartPieSliceIcon,
};

function getExplanationParams(flag, home, { formatInstant, formatPercent }, now) {
  switch (flag) {
    case 'no_data':
      return {
        context: home.lastReadingAt ? undefined : 'never',
        time: formatInstant(home.lastReadingAt, now),
      };
    case 'missing_intervals':
      return {
        context: home.lastIntervalAt ? undefined : 'never',
        time: formatInstant(home.lastIntervalAt, now),
      };
    case 'low_yield':
      return { ratio: formatPercent(home.yieldRatio) };
    default:
      return {
        context: home.hasStorage ? 'storage' : undefined,
        rate: formatPercent(home.totals.selfConsumptionRate),
        peerRate: formatPercent(home.peerSelfConsumptionRate),
      };
  }
}

/** Explains each of `flags` that `home` has. `home` is a row of GET /scheme/homes, or undefined. */
export function FlagNotices({ home, flags }) {
  return flags
    .filter((flag) => home?.flags.includes(flag))
    .map((flag) => <FlagNotice key={flag} flag={flag} home={home} />);
}

/** On a compact screen the icon precedes the title, which leaves the text the card's full width. */
function FlagNotice({ flag, home }) {
  const { t } = useTranslation('scheme');
  const format = useFormat();
  const now = useNow();
  const isCompact = useIsCompact();
  const iconProps = { icon: FLAG_ICONS[flag], tone: FLAG_TONES[flag] };

  return (
    <Card style={styles.notice}>
      {isCompact ? null : <IconTile {...iconProps} size={40} />}
      <Stack gap={spacing.xs} style={styles.text}>
        <Row>
          {isCompact ? <IconTile {...iconProps} size={32} /> : null}
          <Text role="heading" aria-level={2} variant="subheading" style={styles.text}>
            {t(`flags.${flag}.title`)}
          </Text>
        </Row>
        <Text>{t(`flags.${flag}.explanation`, getExplanationParams(flag, home, format, now))}</Text>
        <Text variant="caption" color="textSecondary">
          {t(`flags.${flag}.advice`, { meterId: home.meterId })}
        </Text>
      </Stack>
    </Card>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', gap: spacing.md },
  text: { flex: 1 },
});
