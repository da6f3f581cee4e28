import NetInfo from '@react-native-community/netinfo';
import { isFulfilled, isRejectedWithValue } from '@reduxjs/toolkit';

import { isTransientError } from '../../shared/api/errors';
import { i18n } from '../../shared/i18n';
import { showToast } from '../../shared/ui';
import { sessionEnded } from '../auth/sessionSlice';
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

function showRetryToast(dispatch) {
  return showToast({
    tone: 'error',
    message: i18n.t('connectivity:toast'),
    actionLabel: i18n.t('ui:retry'),
    onAction: () => dispatch(refreshRequested()),
  });
}

async function reportReadFailure(failure, listenerApi) {
  const { condition, dispatch, getState, subscribe, unsubscribe } = listenerApi;

  function isFailureObsolete(action, state, previousState) {
    return (
      isRefresh(action, state, previousState) ||
      sessionEnded.match(action) ||
      (isFulfilled(action) && action.meta.arg.queryCacheKey === failure.meta.arg.queryCacheKey)
    );
  }

  unsubscribe();
  const becameObsolete = condition(isFailureObsolete, TOAST_WINDOW_MS);
  // This also starts the health check, which repeats until an unreachable server is back.
  const { isConnected } = await NetInfo.refresh();
  // Without a network, a retry cannot succeed and the offline banner gives the reason.
  const dismissToast = isConnected === false ? null : showRetryToast(dispatch);

  const isObsolete = await becameObsolete;
  dismissToast?.();
  // Background polling keeps failing during an outage, which needs no second toast.
  if (!isObsolete && selectIsOffline(getState())) await condition(isRefresh);
  subscribe();
}

export function addConnectivityListeners(startListening) {
  startListening({ predicate: isTransientReadFailure, effect: reportReadFailure });
}
