import { StyleSheet } from 'react-native';

import { MIN_TARGET_SIZE, radius, spacing, useIsWide } from '../../../shared/theme';
import { Card, Columns, Skeleton, SkeletonGroup } from '../../../shared/ui';
import { ReportSkeleton } from '../../history/components/HistorySkeleton';

/** The outline of a period selector and its report. */
function DetailSkeleton() {
  const isWide = useIsWide();

  return (
    <>
      <SkeletonGroup>
        <ControlSkeleton />
        {isWide ? null : <ControlSkeleton />}
      </SkeletonGroup>
      <ReportSkeleton hasSideCard />
    </>
  );
}

/** DetailSkeleton below the storage filter, which has a row of its own on a phone. */
export function GroupDetailSkeleton() {
  const isWide = useIsWide();

  return (
    <>
      {isWide ? null : <ControlSkeleton />}
      <DetailSkeleton />
    </>
  );
}

/** DetailSkeleton below the cards that head Home Detail. */
export function HomeDetailSkeleton() {
  const isWide = useIsWide();

  return (
    <>
      <SkeletonGroup>
        <Columns>
          <CardSkeleton />
          {isWide && <CardSkeleton />}
        </Columns>
      </SkeletonGroup>
      <DetailSkeleton />
    </>
  );
}

function ControlSkeleton() {
  return <Skeleton height={MIN_TARGET_SIZE} radius={radius.button} />;
}

function CardSkeleton() {
  return (
    <Card style={styles.card}>
      <Skeleton width="40%" height={20} />
      <Skeleton width="70%" />
      <ControlSkeleton />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg },
});
