import { ClockIcon } from 'phosphor-react-native/src/icons/Clock';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormat } from '../../../shared/format';
import { useTheme } from '../../../shared/theme';
import { Figure, Row, Text } from '../../../shared/ui';
import { AllocationBadge } from '../../history/components/AllocationBadge';
import { SeriesSwatch } from '../../history/components/SeriesSwatch';

/** `name` and `seriesKey` are those of an item of getEnergyTotals. */
export const TotalLabel = memo(function TotalLabel({ name, seriesKey }) {
  const { t } = useTranslation('scheme');

  return (
    <Row gap={6} style={styles.shrink}>
      <SeriesSwatch seriesKey={seriesKey} />
      <Text variant="small" color="textSecondary" style={styles.shrink}>
        {t(`totals.${name}`)}
      </Text>
    </Row>
  );
});

/** `wh` in kWh, or a badge while `allocationState` is 'pending'. Other props go to Figure. */
export function TotalValue({ wh, allocationState, ...figureProps }) {
  const { formatKiloValue } = useFormat();

  return allocationState === 'pending' ? (
    <AllocationBadge state="pending" />
  ) : (
    <Figure value={formatKiloValue(wh)} unit={wh !== undefined && 'kWh'} {...figureProps} />
  );
}

// The current period is usually partly pending, and a badge would resize the totals at each step.
export function PartialMark() {
  const { t } = useTranslation('history');
  const { colors } = useTheme();

  return (
    <View role="img" aria-label={t('allocation.partial')}>
      <ClockIcon aria-hidden size={14} weight="bold" color={colors.link} />
    </View>
  );
}

const styles = StyleSheet.create({
  shrink: { flexShrink: 1 },
});
