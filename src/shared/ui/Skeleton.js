import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, View } from 'react-native';

import { createStyles, HAS_NATIVE_DRIVER, spacing, useReducedMotion } from '../theme';
import { ListCard } from './Card';
import { Row, Stack } from './layout';

const PULSE_DURATION_MS = 1600;

export function Skeleton({ width = '100%', height = 14, radius = 8, style }) {
  const styles = useStyles();

  return <View style={[styles.block, { width, height, borderRadius: radius }, style]} />;
}

/** Pulses its Skeleton children and exposes them as one loading indicator. */
export function SkeletonGroup({ children, style }) {
  const { t } = useTranslation('ui');
  const styles = useStyles();
  const isMotionReduced = useReducedMotion();
  const [progress] = useState(() => new Animated.Value(0));

  useEffect(() => {
    if (isMotionReduced) {
      return undefined;
    }
    const animation = Animated.loop(
      Animated.timing(progress, {
        toValue: 1,
        duration: PULSE_DURATION_MS,
        isInteraction: false,
        useNativeDriver: HAS_NATIVE_DRIVER,
      }),
    );
    animation.start();
    return () => animation.stop();
  }, [isMotionReduced, progress]);

  const opacity = progress.interpolate({
    inputRange: [0, 0.5, 1],
    outputRange: [1, 0.55, 1],
  });

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('loading')}
      // A page that holds only a skeleton needs a focus target to scroll by keyboard.
      tabIndex={0}
      style={[styles.group, { opacity }, style]}
    >
      {children}
    </Animated.View>
  );
}

export function ListSkeleton({ rowCount = 5 }) {
  const styles = useStyles();

  return (
    <SkeletonGroup>
      <ListCard>
        {Array.from({ length: rowCount }, (_, index) => (
          <Row key={index} gap={spacing.md} style={styles.row}>
            <Stack gap={spacing.sm} style={styles.rowText}>
              <Skeleton width="60%" />
              <Skeleton width="40%" height={10} />
            </Stack>
            <Skeleton width={56} height={22} />
          </Row>
        ))}
      </ListCard>
    </SkeletonGroup>
  );
}

const useStyles = createStyles(({ colors }) => ({
  block: { backgroundColor: colors.track },
  group: { gap: spacing.md },
  row: { paddingVertical: spacing.lg },
  rowText: { flex: 1 },
}));
