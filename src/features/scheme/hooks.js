import { useRead } from '../connectivity/hooks';
import { SILENT_REVALIDATION } from '../connectivity/readState';
import { useHistory } from '../history/useHistory';
import { useHome } from '../homes/hooks';
import { useGetSchemeStatusQuery, useListSchemeHomesQuery } from './api';

export { usePageTitle, usePeriodLink, useRouteChoice } from './routeHooks';

export const SCHEME_SOURCE = { scope: 'scheme' };

export function useSchemeHomes({ from, to }) {
  return useRead(useListSchemeHomesQuery({ from, to }, SILENT_REVALIDATION));
}

export function useSchemeStatus() {
  return useRead(useGetSchemeStatusQuery());
}

/** Returns `namedReads`, their list as `reads`, and `refresh`, which refetches all of them. */
export function combineReads(namedReads) {
  const reads = Object.values(namedReads);
  const refresh = () => Promise.all(reads.map((read) => read.refetch()));

  return { ...namedReads, reads, refresh };
}

/** `schemeHome` is the home's row of GET /scheme/homes; undefined while that loads. */
export function useHomeDetail(homeId, period) {
  const detail = combineReads({
    homeRead: useHome(homeId),
    historyRead: useHistory({ scope: 'home', id: homeId }, period),
    homesRead: useSchemeHomes(period),
  });

  return { ...detail, schemeHome: detail.homesRead.data?.find((home) => home.id === homeId) };
}
