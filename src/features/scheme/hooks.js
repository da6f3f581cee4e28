import { useLinkProps, useNavigation, useRoute } from '@react-navigation/native';
import { useCallback, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { toPeriodParams } from '../../entities/period';
import { useRead } from '../connectivity/hooks';
import { SILENT_REVALIDATION } from '../connectivity/readState';
import { useHistory } from '../history/hooks';
import { useHome } from '../homes/hooks';
import { useGetSchemeStatusQuery, useListSchemeHomesQuery } from './api';
import { countHomesByFilter } from './homeFilters';

export const SCHEME_SOURCE = { scope: 'scheme' };

/**
 * State in the route parameter `name`, restricted to `values`. The first value is the default,
 * which the URL omits.
 */
export function useRouteChoice(name, values) {
  const navigation = useNavigation();
  const value = useRoute().params?.[name];

  const setValue = useCallback(
    (nextValue) =>
      navigation.setParams({ [name]: nextValue === values[0] ? undefined : nextValue }),
    [navigation, name, values],
  );

  return [values.includes(value) ? value : values[0], setValue];
}

/** Link props that open `screen` at the period of `periodState`. */
export function usePeriodLink(screen, params, { period, today }) {
  return useLinkProps({ screen, params: { ...params, ...toPeriodParams(period, today) } });
}

export function useSchemeHomes({ from, to }) {
  return useRead(useListSchemeHomesQuery({ from, to }, SILENT_REVALIDATION));
}

/** Returns `namedReads`, their list as `reads`, and `refresh`, which refetches all of them. */
export function combineReads(namedReads) {
  const reads = Object.values(namedReads);
  const refresh = () => Promise.all(reads.map((read) => read.refetch()));

  return { ...namedReads, reads, refresh };
}

export function useScheme(period) {
  const scheme = combineReads({
    homesRead: useSchemeHomes(period),
    historyRead: useHistory(SCHEME_SOURCE, period),
    statusRead: useRead(useGetSchemeStatusQuery()),
  });
  const { status, data: homes } = scheme.homesRead;

  return {
    ...scheme,
    isEmpty: homes?.length === 0,
    hasFailed: status !== 'loading' && homes === undefined,
  };
}

export function useHomeDetail(homeId, period) {
  const detail = combineReads({
    homeRead: useHome(homeId),
    historyRead: useHistory({ scope: 'home', id: homeId }, period),
    homesRead: useSchemeHomes(period),
  });

  return { ...detail, schemeHome: detail.homesRead.data?.find((home) => home.id === homeId) };
}

/** Names the browser tab after `title`, once that is known. */
export function usePageTitle(title) {
  const navigation = useNavigation();

  useEffect(() => {
    if (title) navigation.setOptions({ title });
  }, [navigation, title]);
}

/** Returns "123 homes · 120 reporting", or undefined while there is no home to count. */
export function useSchemeSummary(homes) {
  const { t } = useTranslation('scheme');

  if (!homes?.length) {
    return undefined;
  }
  const counts = countHomesByFilter(homes);
  return [
    t('summary.homes', { count: counts.all }),
    t('summary.reporting', { count: counts.all - counts.no_data }),
  ].join(' · ');
}
