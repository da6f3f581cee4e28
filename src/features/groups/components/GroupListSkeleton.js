import { StyleSheet } from 'react-native';

import { spacing, useIsExtraWide } from '../../../shared/theme';
import { ListCard, ListSkeleton, Row, Skeleton, SkeletonGroup, Stack } from '../../../shared/ui';

export function GroupListSkeleton() {
  const isExtraWide = useIsExtraWide();

  if (isExtraWide) {
    return <ListSkeleton />;
  }
  return (
    <SkeletonGroup>
      <ListCard>
        <SummarySkeleton />
        <SummarySkeleton />
        <SummarySkeleton />
      </ListCard>
    </SkeletonGroup>
  );
}

function SummarySkeleton() {
  return (
    <Stack gap={spacing.xl} style={styles.summary}>
      <Stack gap={spacing.sm}>
        <Skeleton width="40%" />
        <Skeleton width="55%" height={10} />
      </Stack>
      <Row justify="space-between">
        <Skeleton width="28%" height={28} />
        <Skeleton width="28%" height={28} />
        <Skeleton width="28%" height={28} />
      </Row>
      <Row justify="space-between">
        <Skeleton width="46%" />
        <Skeleton width="46%" />
      </Row>
    </Stack>
  );
}

const styles = StyleSheet.create({
  summary: { paddingVertical: spacing.xl },
});
