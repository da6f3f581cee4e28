import { StyleSheet } from 'react-native';

import { spacing, useIsWide } from '../../../shared/theme';
import { Card, Row, Skeleton, SkeletonGroup, Stack } from '../../../shared/ui';

const TILE_COUNT = 5;
const CARD_ROW_COUNT = 2;

export function TotalsSkeleton() {
  const isWide = useIsWide();

  return isWide ? (
    <SkeletonGroup style={styles.tiles}>
      {Array.from({ length: TILE_COUNT }, (_, index) => (
        <Card key={index} style={styles.fill}>
          <AmountSkeleton figureHeight={32} />
        </Card>
      ))}
    </SkeletonGroup>
  ) : (
    <SkeletonGroup>
      <Card style={styles.card}>
        <Row>
          <AmountSkeleton figureHeight={44} />
        </Row>
        {Array.from({ length: CARD_ROW_COUNT }, (_, index) => (
          <Row key={index}>
            <AmountSkeleton figureHeight={20} />
            <AmountSkeleton figureHeight={20} />
          </Row>
        ))}
      </Card>
    </SkeletonGroup>
  );
}

function AmountSkeleton({ figureHeight }) {
  return (
    <Stack gap={10} style={styles.grow}>
      <Skeleton width="45%" height={12} />
      <Skeleton width="70%" height={figureHeight} />
    </Stack>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row' },
  card: { gap: spacing.xl },
  fill: { flex: 1 },
  grow: { flexGrow: 1 },
});
