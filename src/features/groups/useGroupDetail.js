import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useRouteChoice } from '../../shared/hooks/useRouteChoice';
import { useRead } from '../connectivity/hooks';
import { combineReads } from '../connectivity/readState';
import { useHistory } from '../history/useHistory';
import { filterGroupHomes, filterHomes, STORAGE_FILTERS } from '../scheme/homeFilters';
import { useSchemeHomes } from '../scheme/hooks';
import { useListGroupsQuery } from './api';

/** The reads of Group Detail. `storage`, a route parameter, filters the history and the homes. */
export function useGroupDetail(groupId, period) {
  const [storage, setStorage] = useRouteChoice('storage', STORAGE_FILTERS);
  const groupRead = useGroup(groupId);
  const historyRead = useHistory({ scope: 'group', id: groupId, storage }, period);
  const homesRead = useSchemeHomes(period);
  const homes = useMemo(
    () => homesRead.data && filterGroupHomes(homesRead.data, groupId, storage),
    [homesRead.data, groupId, storage],
  );
  const summary = useGroupSummary(groupRead.data, storage, homes);

  return {
    ...combineReads({ groupRead, historyRead, homesRead: { ...homesRead, data: homes } }),
    storage,
    setStorage,
    summary,
  };
}

/** The API has no route for one group, so this read finds it in the list. */
function useGroup(groupId) {
  const query = useListGroupsQuery();
  const read = useRead(query);
  const group = read.data?.find(({ id }) => id === groupId);

  if (read.data && !group) {
    return { ...read, data: undefined, status: query.isFetching ? 'loading' : 'notFound' };
  }
  return { ...read, data: group };
}

/** Returns "41 homes", or "14 of 41 homes" under a storage filter. */
function useGroupSummary(group, storage, homes) {
  const { t } = useTranslation('groups');

  if (!group) {
    return undefined;
  }
  const count = group.homeCount;
  return storage === 'all' || !homes
    ? t('homeCount', { count })
    : t('filteredHomeCount', { count, filteredCount: filterHomes(homes, 'all').length });
}
