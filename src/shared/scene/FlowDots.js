import { memo, useEffect, useState } from 'react';
import { Animated, Easing, StyleSheet } from 'react-native';

import { HAS_NATIVE_DRIVER, useReducedMotion } from '../theme';

const DOT_SIZE = 3.6;
const STEP_DURATION_MS = 520;

/** Dots along a quadratic curve. In each loop, every dot moves to the position of the next. */
export const FlowDots = memo(function FlowDots({ curve, scale, color, isAnimated }) {
  const [progress] = useState(() => new Animated.Value(0));
  const isMotionReduced = useReducedMotion();
  const shouldMove = isAnimated && !isMotionReduced;

  useEffect(() => {
    if (!shouldMove) {
      return undefined;
    }
    const animation = Animated.loop(
      Animated.timing(progress, {
        toValue: 1,
        duration: STEP_DURATION_MS,
        easing: Easing.linear,
        isInteraction: false,
        useNativeDriver: HAS_NATIVE_DRIVER,
      }),
    );
    animation.start();
    return () => animation.reset();
  }, [progress, shouldMove]);

  const size = DOT_SIZE * scale;
  const interpolate = (from, to) =>
    progress.interpolate({ inputRange: [0, 1], outputRange: [from, to] });
  const toOffset = (coordinate) => coordinate * scale - size / 2;

  return Array.from({ length: curve.dotCount }, (_, index) => {
    const [fromX, fromY] = getCurvePoint(curve, index / curve.dotCount).map(toOffset);
    const [toX, toY] = getCurvePoint(curve, (index + 1) / curve.dotCount).map(toOffset);
    const dotStyle = {
      width: size,
      height: size,
      borderRadius: size / 2,
      backgroundColor: color,
      opacity: interpolate(index === 0 ? 0 : 1, index === curve.dotCount - 1 ? 0 : 1),
      transform: [{ translateX: interpolate(fromX, toX) }, { translateY: interpolate(fromY, toY) }],
    };
    return <Animated.View key={index} style={[styles.dot, dotStyle]} />;
  });
});

function getCurvePoint({ start, control, end }, t) {
  return [0, 1].map(
    (axis) => (1 - t) ** 2 * start[axis] + 2 * (1 - t) * t * control[axis] + t ** 2 * end[axis],
  );
}

const styles = StyleSheet.create({
  dot: { position: 'absolute', top: 0, left: 0 },
});
