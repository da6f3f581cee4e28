import { useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect } from 'react';
import { useSelector } from 'react-redux';

import { useIsScreenVisible } from '../../shared/hooks/useIsScreenVisible';
import { selectIsOffline, selectRefreshCount } from './connectivitySlice';
import { getReadState } from './readState';

const DEFAULT_POLLING_INTERVAL_MS = 5 * 60_000;

export function useIsOffline() {
  return useSelector(selectIsOffline);
}

/** RTK Query's `pollingInterval` option: 0, which disables polling, while the screen is hidden. */
export function usePollingInterval(intervalMs = DEFAULT_POLLING_INTERVAL_MS) {
  return useIsScreenVisible() ? intervalMs : 0;
}

/** Refetches `query` on foreground, reconnect and Retry, and when `isEnabled` becomes true. */
export function useRefetchOnRefresh({ refetch, isUninitialized }, isEnabled = true) {
  const refreshCount = useSelector(selectRefreshCount);

  useEffect(() => {
    if (isEnabled && !isUninitialized) refetch();
  }, [isEnabled, isUninitialized, refetch, refreshCount]);
}

/**
 * Turns the result of an RTK Query hook into a read, and keeps it fresh while its screen has focus.
 *
 * @returns {import('./readState').Read}
 */
export function useRead(query) {
  const isOffline = useIsOffline();
  const { refetch: refetchQuery, isUninitialized, error, fulfilledTimeStamp } = query;
  useRefetchOnRefresh(query, useIsFocused());

  const refetch = useCallback(
    async () => (isUninitialized ? undefined : refetchQuery()),
    [isUninitialized, refetchQuery],
  );

  return { ...getReadState(query, isOffline), updatedAt: fulfilledTimeStamp, error, refetch };
}
