import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormat } from '../../../shared/format';
import { spacing } from '../../../shared/theme';
import { Text } from '../../../shared/ui';
import { AllocationBadge } from './AllocationBadge';
import { SeriesSwatch } from './SeriesSwatch';

/**
 * A list item with a named amount of energy, which a badge replaces while its allocation is pending.
 * `seriesKey` adds a swatch, and `percentage` (0 to 100, or null) its share of the total.
 */
export function AmountRow({ name, wh, seriesKey, percentage, allocationState = 'complete' }) {
  const { t } = useTranslation('history');
  const { formatKWh, formatPercent } = useFormat();
  const isPending = allocationState === 'pending';

  return (
    <View role="listitem" accessible style={styles.row}>
      {seriesKey && <SeriesSwatch seriesKey={seriesKey} />}
      <View style={styles.name}>
        <Text style={styles.nameText}>{name}</Text>
        {allocationState === 'partial' && (
          <Text variant="small" weight="semibold" color="link">
            {t('allocation.partial')}
          </Text>
        )}
      </View>
      {isPending ? <AllocationBadge state="pending" /> : <Text weight="bold">{formatKWh(wh)}</Text>}
      {!isPending && percentage !== undefined && (
        <Text variant="caption" color="textSecondary" align="right" style={styles.percentage}>
          {formatPercent(percentage === null ? null : percentage / 100)}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 29,
    paddingVertical: 2,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  name: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.sm,
  },
  nameText: { flexShrink: 1 },
  percentage: { minWidth: 38 },
});
