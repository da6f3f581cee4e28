import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

import { API_URL } from '../../shared/config/env';
import { connectionLost, connectionRestored, refreshRequested } from './connectivitySlice';

/** Reports network and foreground changes to the store. Returns a function that stops it. */
export function startConnectivityMonitor(dispatch) {
  // NetInfo's default check calls a third party; the app contacts only its own server.
  NetInfo.configure({
    reachabilityUrl: `${API_URL}/healthz`,
    reachabilityMethod: 'GET',
    reachabilityTest: async (response) => response.ok,
    useNativeReachability: false,
    shouldFetchWiFiSSID: false,
  });

  // Both values are null while NetInfo is still checking.
  const unsubscribeFromNetwork = NetInfo.addEventListener(
    ({ isConnected, isInternetReachable }) => {
      if (isConnected === false || isInternetReachable === false) dispatch(connectionLost());
      else if (isInternetReachable) dispatch(connectionRestored());
    },
  );

  const appStateSubscription = AppState.addEventListener('change', (appState) => {
    if (appState !== 'active') return;
    // iOS delivers no network events in the background.
    NetInfo.refresh();
    dispatch(refreshRequested());
  });

  return function stopConnectivityMonitor() {
    unsubscribeFromNetwork();
    appStateSubscription.remove();
  };
}
