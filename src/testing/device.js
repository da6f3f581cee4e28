import { act } from '@testing-library/react-native';
import { AppState, Dimensions } from 'react-native';

import { stubNetInfo } from './stubNetInfo';

const INITIAL_WINDOW = Dimensions.get('window');
const appStateListeners = new Set();

/** Puts the device online and the app in the foreground, in the narrow layout. */
export function resetDevice() {
  Dimensions.set({ window: INITIAL_WINDOW });
  stubNetInfo.setState({ isConnected: true, isInternetReachable: true });
  AppState.currentState = 'active';
  AppState.addEventListener = (eventName, listener) => {
    if (eventName === 'change') appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  };
}

/** While the device is offline, every request to the stub server fails with a network error. */
export async function setDeviceOnline(isOnline) {
  await act(async () =>
    stubNetInfo.setState({ isConnected: isOnline, isInternetReachable: isOnline }),
  );
}

/** Like `setDeviceOnline`, on a network that keeps working. */
export async function setServerReachable(isReachable) {
  await act(async () =>
    stubNetInfo.setState({ isConnected: true, isInternetReachable: isReachable }),
  );
}

export async function setAppState(appState) {
  await act(async () => {
    AppState.currentState = appState;
    appStateListeners.forEach((listener) => listener(appState));
  });
}

export async function setWindowWidth(width) {
  await act(async () => Dimensions.set({ window: { ...INITIAL_WINDOW, width, fontScale: 1 } }));
}
