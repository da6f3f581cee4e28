import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useFormat } from '../../../shared/format';
import { spacing } from '../../../shared/theme';
import { Text } from '../../../shared/ui';
import { AllocationBadge } from './AllocationBadge';
import { SeriesSwatch } from './SeriesSwatch';

// Below this width, a French name and a six-digit amount no longer fit on one line.
const MIN_WIDTH_FOR_BODY_TEXT = 360;

/**
 * A list item with a named amount of energy, which a badge replaces while its allocation is pending.
 * `seriesKey` adds a swatch, and `percentage` (0 to 100, or null) its share of the total.
 */
export function AmountRow({ name, wh, seriesKey, percentage, allocationState = 'complete' }) {
  const { t } = useTranslation('history');
  const { formatKWh, formatPercent } = useFormat();
  const { width, fontScale } = useWindowDimensions();
  const variant = width / fontScale < MIN_WIDTH_FOR_BODY_TEXT ? 'caption' : 'body';
  const isPending = allocationState === 'pending';

  return (
    <View role="listitem" accessible style={styles.row}>
      {seriesKey && <SeriesSwatch seriesKey={seriesKey} />}
      <View style={styles.name}>
        <Text variant={variant} style={styles.nameText}>
          {name}
        </Text>
        {allocationState === 'partial' && (
          <Text variant="small" weight="semibold" color="link">
            {t('allocation.partial')}
          </Text>
        )}
      </View>
      {isPending ? (
        <AllocationBadge state="pending" />
      ) : (
        <Text variant={variant} weight="bold">
          {formatKWh(wh)}
        </Text>
      )}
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
    gap: 6,
  },
  name: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.sm,
  },
  nameText: { flexShrink: 1, maxWidth: '100%' },
  percentage: { minWidth: 38 },
});
