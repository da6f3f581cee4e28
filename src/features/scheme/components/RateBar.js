import { StyleSheet } from 'react-native';

import { useFormat } from '../../../shared/format';
import { ProgressBar, Row, Text } from '../../../shared/ui';

/** A bar followed by its percentage. `rate` is a ratio from 0 to 1, or null. */
export function RateBar({ rate, color, style }) {
  const { formatPercent } = useFormat();

  return (
    <Row style={style}>
      <ProgressBar value={rate} color={color} height={6} style={styles.bar} />
      <Text weight="semibold" style={styles.value}>
        {formatPercent(rate)}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { flex: 1 },
  value: { minWidth: 48 },
});
