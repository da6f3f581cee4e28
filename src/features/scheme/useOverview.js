import { useTranslation } from 'react-i18next';

import { useRouteChoice } from '../../shared/hooks/useRouteChoice';
import { useIsCompact, useIsWide } from '../../shared/theme';
import { combineReads, hasReadFailed } from '../connectivity/readState';
import { useGroupTotals } from '../groups/hooks';
import { useHistory } from '../history/useHistory';
import { countHomesByFilter } from './homeFilters';
import { SCHEME_SOURCE, useSchemeHomes, useSchemeStatus } from './hooks';

export const OVERVIEW_TABS = ['homes', 'groups'];

// The window widths from which the summary fits on one line beside the header's controls.
const MIN_SUMMARY_WIDTHS = { phone: 340, wide: 1100 };

/** Returns "123 homes · 120 reporting", on two lines in a compact header. */
function useSummary(homes) {
  const { t } = useTranslation('scheme');
  const isCompact = useIsCompact(MIN_SUMMARY_WIDTHS[useIsWide() ? 'wide' : 'phone']);

  if (!homes) return undefined;
  if (homes.length === 0) return t('summary.empty');

  const counts = countHomesByFilter(homes);
  return [
    t('summary.homes', { count: counts.all }),
    t('summary.reporting', { count: counts.all - counts.no_data }),
  ].join(isCompact ? '\n' : ' · ');
}

/** The Overview's reads over `period`, and its tab. `hasFailed` means that no home can be listed. */
export function useOverview(period) {
  const [tab, setTab] = useRouteChoice('tab', OVERVIEW_TABS);
  const homesRead = useSchemeHomes(period);
  const homes = homesRead.data;
  const hasFailed = hasReadFailed(homesRead);
  const showsGroups = tab === 'groups' && !hasFailed;
  const reads = combineReads({
    homesRead,
    historyRead: useHistory(SCHEME_SOURCE, period),
    statusRead: useSchemeStatus(),
    groupsRead: useGroupTotals(period, { skip: !showsGroups }),
  });

  return {
    ...reads,
    summary: useSummary(homes),
    isEmpty: homes?.length === 0,
    hasFailed,
    showsGroups,
    tab,
    setTab,
  };
}
