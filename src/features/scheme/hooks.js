import { usePollingInterval, useRead } from '../connectivity/hooks';
import { combineReads, SILENT_REVALIDATION } from '../connectivity/readState';
import { useHistory } from '../history/useHistory';
import { useGetHomeQuery } from '../homes/api';
import { useGetSchemeStatusQuery, useListSchemeHomesQuery } from './api';

export const SCHEME_SOURCE = { scope: 'scheme' };

// Last readings, flags and rejections describe the present, so they are polled in any period.
function useQueryOptions() {
  return { ...SILENT_REVALIDATION, pollingInterval: usePollingInterval() };
}

export function useSchemeHomes({ from, to }) {
  return useRead(useListSchemeHomesQuery({ from, to }, useQueryOptions()));
}

export function useSchemeStatus() {
  return useRead(useGetSchemeStatusQuery(undefined, useQueryOptions()));
}

/** `schemeHome` is the home's row of GET /scheme/homes; undefined while that loads. */
export function useHomeDetail(homeId, period) {
  const detail = combineReads({
    homeRead: useRead(useGetHomeQuery(homeId, useQueryOptions())),
    historyRead: useHistory({ scope: 'home', id: homeId }, period),
    homesRead: useSchemeHomes(period),
  });

  return { ...detail, schemeHome: detail.homesRead.data?.find((home) => home.id === homeId) };
}
