import { StyleSheet, View } from 'react-native';

import { spacing } from '../../../shared/theme';
import { Card, Columns, Row, Skeleton, SkeletonGroup, Stack } from '../../../shared/ui';

const BAR_HEIGHTS = [50, 70, 60, 90, 110, 100, 120, 95, 80, 70, 55, 45];
const LEGEND_ROW_KEYS = [1, 2, 3, 4];

function RateSkeleton() {
  return (
    <Card style={styles.rate}>
      <Skeleton width={84} height={40} />
      <Skeleton width="88%" height={14} />
      <Skeleton width="68%" height={10} />
    </Card>
  );
}

function ChartSkeleton() {
  return (
    <Card style={styles.chart}>
      <Skeleton width={98} height={12} />
      <Skeleton width={148} height={28} />
      <View style={styles.bars}>
        {BAR_HEIGHTS.map((height, index) => (
          <Skeleton key={index} width="6%" height={height} />
        ))}
      </View>
      {LEGEND_ROW_KEYS.map((key) => (
        <Skeleton key={key} height={16} />
      ))}
    </Card>
  );
}

export function HistorySkeleton({ hasRates }) {
  return (
    <SkeletonGroup>
      <Stack>
        {hasRates && (
          <Row gap={spacing.md}>
            <RateSkeleton />
            <RateSkeleton />
          </Row>
        )}
        <Columns>
          <ChartSkeleton />
          <ChartSkeleton />
        </Columns>
      </Stack>
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  rate: { flex: 1, gap: spacing.md },
  chart: { gap: spacing.md },
  bars: {
    height: 150,
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
  },
});
