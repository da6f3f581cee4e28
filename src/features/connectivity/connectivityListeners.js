import NetInfo from '@react-native-community/netinfo';
import { isRejectedWithValue } from '@reduxjs/toolkit';

import { isTransientError } from '../../shared/api/errors';
import { i18n } from '../../shared/i18n';
import { hideToast, showToast } from '../../shared/ui';
import { refreshRequested, selectIsOffline, selectRefreshCount } from './connectivitySlice';

// The requests of one screen fail at different times; failures within this window share a toast.
const TOAST_WINDOW_MS = 15_000;

function isTransientReadFailure(action) {
  if (!isRejectedWithValue(action)) return false;
  const { type, originalArgs } = action.meta.arg;
  return type === 'query' && !originalArgs?.isPrefetch && isTransientError(action.payload);
}

export function isRefresh(_, state, previousState) {
  return selectRefreshCount(state) !== selectRefreshCount(previousState);
}

async function showRetryToast(_, { condition, dispatch, getState, subscribe, unsubscribe }) {
  unsubscribe();
  const refreshed = condition(isRefresh, TOAST_WINDOW_MS);
  // This also starts the health check, which repeats until an unreachable server is back.
  const { isConnected } = await NetInfo.refresh();
  // Without a network, a retry cannot succeed and the offline banner gives the reason.
  if (isConnected !== false) {
    showToast({
      tone: 'error',
      message: i18n.t('connectivity:toast'),
      actionLabel: i18n.t('connectivity:retry'),
      onAction: () => dispatch(refreshRequested()),
    });
  }
  if (await refreshed) {
    hideToast();
  } else if (selectIsOffline(getState())) {
    // Background polling keeps failing during an outage, which needs no second toast.
    await condition(isRefresh);
  }
  subscribe();
}

export function addConnectivityListeners(startListening) {
  startListening({ predicate: isTransientReadFailure, effect: showRetryToast });
}
