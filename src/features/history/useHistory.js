import { skipToken } from '@reduxjs/toolkit/query';
import { useEffect } from 'react';

import {
  containsDate,
  getPeriodLevel,
  hasPreviousPeriod,
  MIN_DATE,
  shiftPeriod,
} from '../../entities/period';
import { useIsWide } from '../../shared/theme';
import { useToday } from '../../shared/time';
import { usePollingInterval, useRead } from '../connectivity/hooks';
import { SILENT_REVALIDATION } from '../connectivity/readState';
import { historyApi, useGetHistoryQuery } from './api';

/**
 * Whose energy a history sums.
 *
 * @typedef {object} HistorySource
 * @property {'home' | 'group' | 'scheme'} scope
 * @property {string} [id] The home or the group.
 * @property {'all' | 'with' | 'without'} [storage] For a group or the scheme.
 */

function getHistoryArgs(source, period, isWide) {
  return { ...source, from: period.from, to: period.to, level: getPeriodLevel(period, isWide) };
}

function selectCachedData({ currentData, fulfilledTimeStamp }) {
  return { currentData, fulfilledTimeStamp };
}

/**
 * Reads the history of `source` over `period`, and polls it while `period` contains today.
 * A day's level depends on the layout; until that level has loaded, the read falls back to the day
 * as cached for the other layout.
 *
 * @param {HistorySource | null} source Null sends no request.
 * @param {import('../../entities/period/period').Period} period
 */
export function useHistoryRead(source, period) {
  const isWide = useIsWide();
  const today = useToday();
  const pollingInterval = usePollingInterval();
  const query = useGetHistoryQuery(source ? getHistoryArgs(source, period, isWide) : skipToken, {
    ...SILENT_REVALIDATION,
    pollingInterval: containsDate(period, today) ? pollingInterval : 0,
  });
  const needsFallback = Boolean(source) && period.type === 'day' && !query.currentData;
  const fallback = historyApi.endpoints.getHistory.useQueryState(
    needsFallback ? getHistoryArgs(source, period, !isWide) : skipToken,
    { selectFromResult: selectCachedData },
  );

  return useRead(fallback.currentData ? { ...query, ...fallback } : query);
}

/** Like useHistoryRead, then prefetches the previous period. */
export function useHistory(source, period) {
  const isWide = useIsWide();
  const read = useHistoryRead(source, period);
  const prefetchHistory = historyApi.usePrefetch('getHistory');
  const { scope, id, storage } = source ?? {};
  const shouldPrefetch = read.status === 'ready' && hasPreviousPeriod(period, MIN_DATE);

  useEffect(() => {
    if (shouldPrefetch) {
      const args = getHistoryArgs({ scope, id, storage }, shiftPeriod(period, -1), isWide);
      prefetchHistory({ ...args, isPrefetch: true });
    }
  }, [shouldPrefetch, prefetchHistory, scope, id, storage, period, isWide]);

  return read;
}
