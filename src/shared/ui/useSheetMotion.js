import { useEffect, useMemo, useState } from 'react';
import { Animated, Easing, PanResponder } from 'react-native';

import { HAS_NATIVE_DRIVER, useReducedMotion } from '../theme';

const ENTRY_OFFSET = 48;
const DISMISS_DISTANCE = 80;

function animateToOrigin(translateY) {
  const animation = Animated.timing(translateY, {
    toValue: 0,
    duration: 220,
    easing: Easing.out(Easing.cubic),
    useNativeDriver: HAS_NATIVE_DRIVER,
  });
  animation.start();
  return animation;
}

/** Slides a sheet in, and calls `onDismiss` when its header is dragged down. */
export function useSheetMotion(onDismiss) {
  const isMotionReduced = useReducedMotion();
  const [translateY] = useState(() => new Animated.Value(isMotionReduced ? 0 : ENTRY_OFFSET));

  useEffect(() => {
    const animation = animateToOrigin(translateY);
    return () => animation.stop();
  }, [translateY]);

  const panResponder = useMemo(
    () =>
      PanResponder.create({
        // On a phone, Modal takes any touch that no child claims when it starts.
        onStartShouldSetPanResponder: () => true,
        onPanResponderMove: (_event, { dy }) => translateY.setValue(Math.max(0, dy)),
        onPanResponderTerminate: () => animateToOrigin(translateY),
        onPanResponderRelease: (_event, { dy }) => {
          animateToOrigin(translateY);
          if (dy > DISMISS_DISTANCE) {
            onDismiss();
          }
        },
      }),
    [translateY, onDismiss],
  );

  return { translateY, panHandlers: panResponder.panHandlers };
}
