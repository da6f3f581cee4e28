import { MIN_TARGET_SIZE, radius } from '../../../shared/theme';
import { Skeleton, SkeletonGroup } from '../../../shared/ui';
import { ReportSkeleton } from '../../history/components/HistorySkeleton';

/** The outline of Home Detail and Group Detail. */
export function DetailSkeleton() {
  return (
    <>
      <SkeletonGroup>
        <Skeleton height={MIN_TARGET_SIZE} radius={radius.button} />
        <Skeleton height={MIN_TARGET_SIZE} radius={radius.button} />
      </SkeletonGroup>
      <ReportSkeleton hasSideCard />
    </>
  );
}
