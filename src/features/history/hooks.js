import { useNavigation, useRoute } from '@react-navigation/native';
import { skipToken } from '@reduxjs/toolkit/query';
import { useCallback, useEffect, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import {
  getPeriodLevel,
  hasPreviousPeriod,
  MIN_DATE,
  parsePeriodParams,
  shiftPeriod,
  toPeriodParams,
} from '../../entities/period';
import { getErrorMessage } from '../../shared/api/errors';
import { API_URL } from '../../shared/config/env';
import { useIsWide } from '../../shared/theme';
import { useToday } from '../../shared/time';
import { showToast } from '../../shared/ui';
import { useRead } from '../connectivity/hooks';
import { SILENT_REVALIDATION } from '../connectivity/readState';
import { historyApi, useCreateExportMutation, useGetHistoryQuery } from './api';

/**
 * Whose energy a history sums.
 *
 * @typedef {object} HistorySource
 * @property {'home' | 'group' | 'scheme'} scope
 * @property {string} [id] The home or the group.
 * @property {'all' | 'with' | 'without'} [storage] For a group or the scheme.
 */

/** Reads and changes the period in the current route's params. */
export function usePeriod(defaultType = 'day') {
  const navigation = useNavigation();
  const { key: routeKey, params } = useRoute();
  const today = useToday();

  const period = useMemo(
    () => parsePeriodParams(params, today, defaultType),
    [params, today, defaultType],
  );

  const setPeriod = useCallback(
    (nextPeriod) => navigation.setParams(toPeriodParams(nextPeriod, today)),
    [navigation, today],
  );

  // A new stack entry, so that Back returns to the previous level on every platform. The
  // params are read on the call, so that a period change does not change this function.
  const drillDown = useCallback(
    (nextPeriod) => {
      const route = navigation.getState().routes.find(({ key }) => key === routeKey);
      navigation.push(route.name, { ...route.params, ...toPeriodParams(nextPeriod) });
    },
    [navigation, routeKey],
  );

  return useMemo(
    () => ({ period, today, setPeriod, drillDown }),
    [period, today, setPeriod, drillDown],
  );
}

function getHistoryArgs(source, period, isWide) {
  return { ...source, from: period.from, to: period.to, level: getPeriodLevel(period, isWide) };
}

/**
 * Reads the history of `source` over `period`, then prefetches the previous period.
 *
 * @param {HistorySource | null} source Null sends no request.
 */
export function useHistory(source, period) {
  const isWide = useIsWide();
  const read = useRead(
    useGetHistoryQuery(
      source ? getHistoryArgs(source, period, isWide) : skipToken,
      SILENT_REVALIDATION,
    ),
  );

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

/** Downloads a home's history, or the per-home totals of the scheme, as CSV. */
export function useCsvExport(source, period) {
  const { t, i18n } = useTranslation('history');
  const [createExport, { isLoading }] = useCreateExportMutation();

  async function downloadCsv() {
    const content =
      source.scope === 'home'
        ? { kind: 'home_history', homeId: source.id, level: getPeriodLevel(period, true) }
        : { kind: 'scheme_homes' };
    try {
      const { path } = await createExport({
        ...content,
        from: period.from,
        to: period.to,
        locale: i18n.language,
      }).unwrap();
      // Browsers block a new tab that opens after a request. Phones ignore the target.
      await Linking.openURL(`${API_URL}${path}`, '_self');
    } catch (error) {
      showToast({
        tone: 'error',
        message: `${t('export.failed')} ${getErrorMessage(error)}`,
        actionLabel: t('export.retry'),
        onAction: downloadCsv,
      });
    }
  }

  return { downloadCsv, isLoading };
}
