import { StyleSheet, View } from 'react-native';

import { spacing } from '../../../shared/theme';
import { Card, Columns, Skeleton, SkeletonGroup, Stack } from '../../../shared/ui';
import { RateLayout } from './RateLayout';

const BAR_HEIGHTS = [50, 70, 60, 90, 110, 100, 120, 95, 80, 70, 55, 45];
const LEGEND_ROW_KEYS = [1, 2, 3, 4];

function RateSkeleton({ isRow }) {
  return (
    <Card style={[styles.rate, isRow ? styles.rateRow : styles.rateTile]}>
      {!isRow && <Skeleton width={84} height={40} />}
      <Skeleton width="88%" height={14} />
      <Skeleton width="68%" height={10} />
    </Card>
  );
}

function AmountsSkeleton() {
  return (
    <Card style={styles.amounts}>
      <Skeleton width={148} height={28} />
      <Skeleton height={16} />
      <Skeleton height={16} />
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

/** The two charts, under `children`. */
export function ChartsSkeleton({ children }) {
  return (
    <SkeletonGroup>
      <Stack>
        {children}
        <Columns>
          <ChartSkeleton />
          <ChartSkeleton />
        </Columns>
      </Stack>
    </SkeletonGroup>
  );
}

export function ReportSkeleton({ hasSideCard }) {
  return (
    <ChartsSkeleton>
      <RateLayout
        renderRate={(rateName, isRow) => <RateSkeleton key={rateName} isRow={isRow} />}
        sideCard={hasSideCard && <AmountsSkeleton />}
      />
    </ChartsSkeleton>
  );
}

const styles = StyleSheet.create({
  rate: { gap: spacing.md, justifyContent: 'center' },
  rateTile: { flex: 1 },
  rateRow: { flexGrow: 1, minHeight: 76 },
  amounts: { flexGrow: 1, gap: spacing.md, justifyContent: 'space-between' },
  chart: { gap: spacing.md },
  bars: {
    height: 150,
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
  },
});
