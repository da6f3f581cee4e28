import { MIN_TARGET_SIZE, radius } from '../../../shared/theme';
import { Columns, Skeleton, SkeletonGroup } from '../../../shared/ui';

/** The outline of Home Detail and Group Detail. */
export function DetailSkeleton() {
  return (
    <SkeletonGroup>
      <Skeleton height={120} radius={radius.card} />
      <Skeleton height={MIN_TARGET_SIZE} radius={radius.button} />
      <Columns>
        <Skeleton height={330} radius={radius.card} />
        <Skeleton height={330} radius={radius.card} />
      </Columns>
    </SkeletonGroup>
  );
}
