import { StyleSheet, View } from 'react-native';

import { radius, spacing } from '../../../shared/theme';
import { Card, Columns, Row, Skeleton, SkeletonGroup, Stack } from '../../../shared/ui';
import { useChartHeight } from '../chart/useChartHeight';
import { RateLayout } from './RateLayout';
import { RING_SIZE } from './RateRing';

const BAR_HEIGHT_RATIOS = [0.35, 0.5, 0.42, 0.62, 0.76, 0.7, 0.84, 0.66, 0.56, 0.48, 0.38, 0.3];
const AMOUNT_NAME_WIDTHS = ['38%', '26%', '44%', '20%'];

function RateSkeleton({ isRow }) {
  return (
    <Card style={[styles.rate, isRow && styles.rateRow]}>
      <Skeleton width={RING_SIZE} height={RING_SIZE} radius={radius.pill} />
      <Stack gap={spacing.sm}>
        <Skeleton width={112} height={14} />
        <Skeleton width={84} height={12} />
      </Stack>
    </Card>
  );
}

function AmountRowsSkeleton({ rowCount }) {
  return (
    <View>
      {AMOUNT_NAME_WIDTHS.slice(0, rowCount).map((width) => (
        <Row key={width} justify="space-between" style={styles.amountRow}>
          <Skeleton width={width} />
          <Skeleton width={72} />
        </Row>
      ))}
    </View>
  );
}

function AmountsCardSkeleton() {
  return (
    <Card style={styles.amountsCard}>
      <Row gap={spacing.md}>
        <Skeleton width={44} height={44} radius={radius.button} />
        <Skeleton width={128} height={16} />
      </Row>
      <AmountRowsSkeleton rowCount={3} />
    </Card>
  );
}

function ChartCardSkeleton({ isSummary }) {
  const height = useChartHeight(isSummary);

  return (
    <Card style={styles.chartCard}>
      <Skeleton width={98} height={12} />
      <Skeleton width={148} height={24} />
      <Row gap={0} align="flex-end" justify="space-between" style={{ height }}>
        {BAR_HEIGHT_RATIOS.map((ratio, index) => (
          <Skeleton key={index} width="6%" height={ratio * height} />
        ))}
      </Row>
      <AmountRowsSkeleton rowCount={4} />
    </Card>
  );
}

/** The two charts, under `children`. */
export function ChartsSkeleton({ isSummary, children }) {
  return (
    <SkeletonGroup>
      {children}
      <Columns>
        <ChartCardSkeleton isSummary={isSummary} />
        <ChartCardSkeleton isSummary={isSummary} />
      </Columns>
    </SkeletonGroup>
  );
}

export function ReportSkeleton({ hasSideCard }) {
  return (
    <ChartsSkeleton>
      <RateLayout renderRate={(_, isRow) => <RateSkeleton isRow={isRow} />}>
        {hasSideCard && <AmountsCardSkeleton />}
      </RateLayout>
    </ChartsSkeleton>
  );
}

const styles = StyleSheet.create({
  rate: { flexGrow: 1, gap: spacing.md, padding: 14 },
  rateRow: { minHeight: 76, flexDirection: 'row', alignItems: 'center' },
  amountRow: { height: 29 },
  amountsCard: { flexGrow: 1, gap: spacing.sm },
  chartCard: { gap: spacing.sm },
});
