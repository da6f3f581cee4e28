import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useFormat } from '../../../shared/format';
import { spacing, typography, useIsCompact } from '../../../shared/theme';
import { Text } from '../../../shared/ui';
import { AllocationBadge } from './AllocationBadge';
import { SeriesSwatch } from './SeriesSwatch';

// With less room than this, at the default font size, the amount moves below the name.
const MIN_NAME_WIDTH = 100;
const PERCENTAGE_WIDTH = 38;

// Memoised because a period change alters only the amounts.
const AmountName = memo(function AmountName({ name, seriesKey, variant, isPartlyPending }) {
  const { t } = useTranslation('history');
  const { fontScale } = useWindowDimensions();
  const lineHeight = typography[variant].lineHeight * fontScale;

  return (
    <>
      {seriesKey && (
        <View style={[styles.swatch, { height: lineHeight }]}>
          <SeriesSwatch seriesKey={seriesKey} />
        </View>
      )}
      <View style={[styles.name, { flexBasis: MIN_NAME_WIDTH * fontScale }]}>
        <Text variant={variant} style={styles.nameText}>
          {name}
        </Text>
        {isPartlyPending && (
          <Text variant="small" weight="semibold" color="link">
            {t('allocation.partial')}
          </Text>
        )}
      </View>
    </>
  );
});

/**
 * A list item with a named amount of energy, which a badge replaces while its allocation is pending.
 * `seriesKey` adds a swatch, and `percentage` (0 to 100, or null) its share of the total.
 */
export function AmountRow({ name, wh, seriesKey, percentage, allocationState = 'complete' }) {
  const { formatKWh, formatPercent } = useFormat();
  const { fontScale } = useWindowDimensions();
  const variant = useIsCompact() ? 'caption' : 'body';

  return (
    <View role="listitem" accessible style={styles.row}>
      <AmountName
        name={name}
        seriesKey={seriesKey}
        variant={variant}
        isPartlyPending={allocationState === 'partial'}
      />
      {allocationState === 'pending' ? (
        <View style={[styles.amount, styles.badge]}>
          <AllocationBadge state="pending" />
        </View>
      ) : (
        <View style={styles.amount}>
          <Text variant={variant} weight="bold">
            {formatKWh(wh)}
          </Text>
          {percentage !== undefined && (
            <Text
              variant="caption"
              color="textSecondary"
              align="right"
              style={{ minWidth: PERCENTAGE_WIDTH * fontScale }}
            >
              {formatPercent(percentage === null ? null : percentage / 100)}
            </Text>
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    paddingVertical: spacing.xs,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-start',
    columnGap: 6,
  },
  swatch: { justifyContent: 'center' },
  name: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.sm,
  },
  nameText: { flexShrink: 1, maxWidth: '100%' },
  amount: { marginLeft: 'auto', flexDirection: 'row', alignItems: 'baseline', gap: 6 },
  // The badge is taller than a line of text, and must not change the height of the row.
  badge: { marginVertical: -2 },
});
