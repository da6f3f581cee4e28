import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

function subscribeToAppState(onChange) {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

function getIsForeground() {
  return AppState.currentState !== 'background';
}

export function useIsForeground() {
  return useSyncExternalStore(subscribeToAppState, getIsForeground);
}
