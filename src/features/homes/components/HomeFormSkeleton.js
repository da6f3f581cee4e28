import { radius, spacing } from '../../../shared/theme';
import { Card, Skeleton, SkeletonGroup, Stack } from '../../../shared/ui';

export function HomeFormSkeleton() {
  return (
    <SkeletonGroup>
      <Card>
        <Stack gap={spacing.xl}>
          <Skeleton width={120} height={18} />
          <FieldSkeleton />
          <FieldSkeleton />
          <FieldSkeleton />
        </Stack>
      </Card>
      <Card>
        <Stack gap={spacing.xl}>
          <Skeleton width={160} height={18} />
          <FieldSkeleton />
        </Stack>
      </Card>
    </SkeletonGroup>
  );
}

function FieldSkeleton() {
  return (
    <Stack gap={spacing.sm}>
      <Skeleton width={96} height={14} />
      <Skeleton height={48} radius={radius.field} />
    </Stack>
  );
}
