import { StyleSheet, View } from 'react-native';

import { useFormat } from '../../../shared/format';
import { spacing } from '../../../shared/theme';
import { ProgressBar, Text } from '../../../shared/ui';

/** A bar followed by its percentage. `rate` is a ratio from 0 to 1, or null. */
export function RateBar({ rate, color, style }) {
  const { formatPercent } = useFormat();

  return (
    <View style={[styles.row, style]}>
      <ProgressBar value={rate} color={color} height={6} style={styles.bar} />
      <Text weight="semibold" style={styles.value}>
        {formatPercent(rate)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  bar: { flex: 1 },
  value: { minWidth: 48 },
});
