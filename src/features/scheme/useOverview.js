import { useTranslation } from 'react-i18next';

import { useGroupTotals } from '../groups/hooks';
import { useHistory } from '../history/useHistory';
import { countHomesByFilter } from './homeFilters';
import { combineReads, SCHEME_SOURCE, useSchemeHomes, useSchemeStatus } from './hooks';
import { useRouteChoice } from './routeHooks';

export const OVERVIEW_TABS = ['homes', 'groups'];

/** Returns "123 homes · 120 reporting". */
function formatSummary(homes, t) {
  if (homes.length === 0) {
    return t('summary.empty');
  }
  const counts = countHomesByFilter(homes);
  return t('summary.counts', {
    homes: t('summary.homes', { count: counts.all }),
    reporting: t('summary.reporting', { count: counts.all - counts.no_data }),
  });
}

/** The Overview's reads over `period`, and its tab. `hasFailed` means that no home can be listed. */
export function useOverview(period) {
  const { t } = useTranslation('scheme');
  const [tab, setTab] = useRouteChoice('tab', OVERVIEW_TABS);
  const homesRead = useSchemeHomes(period);
  const homes = homesRead.data;
  const hasFailed = homesRead.status !== 'loading' && homes === undefined;
  const showsGroups = tab === 'groups' && !hasFailed;
  const reads = combineReads({
    homesRead,
    historyRead: useHistory(SCHEME_SOURCE, period),
    statusRead: useSchemeStatus(),
    groupsRead: useGroupTotals(period, { skip: !showsGroups }),
  });

  return {
    ...reads,
    summary: homes && formatSummary(homes, t),
    isEmpty: homes?.length === 0,
    hasFailed,
    showsGroups,
    tab,
    setTab,
  };
}
