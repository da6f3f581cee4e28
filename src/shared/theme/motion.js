import { useSyncExternalStore } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/** The `useNativeDriver` value for Animated: react-native-web has no native driver. */
export const HAS_NATIVE_DRIVER = Platform.OS !== 'web';

let isMotionReduced = false;

function subscribeToReducedMotion(notify) {
  const handleChange = (isEnabled) => {
    isMotionReduced = Boolean(isEnabled);
    notify();
  };
  AccessibilityInfo.isReduceMotionEnabled().then(handleChange);
  const subscription = AccessibilityInfo.addEventListener('reduceMotionChanged', handleChange);
  return () => subscription.remove();
}

export function useReducedMotion() {
  return useSyncExternalStore(subscribeToReducedMotion, () => isMotionReduced);
}
