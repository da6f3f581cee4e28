import { useMemo } from 'react';

import { useHomeSearch } from '../homes/useHomeSearch';
import { countHomesByFilter, filterHomes, HOME_FILTERS } from './homeFilters';
import { SORT_KEYS, SORT_ORDERS, sortHomes } from './homeSort';
import { useRouteChoice } from './hooks';

/** Searches, filters and sorts `homes`. The filter and the sort are in the route's parameters. */
export function useHomeList(homes) {
  const [filter, setFilter] = useRouteChoice('filter', HOME_FILTERS);
  const [sortKey, setSortKey] = useRouteChoice('sort', SORT_KEYS);
  const [sortOrder, setSortOrder] = useRouteChoice('order', SORT_ORDERS);

  const sortedHomes = useMemo(
    () => sortHomes(homes ?? [], sortKey, sortOrder),
    [homes, sortKey, sortOrder],
  );
  const { query, setQuery, matchingHomes } = useHomeSearch(sortedHomes);

  // The result keeps its identity until the list changes, so the toolbar can skip other renders.
  return useMemo(
    () => ({
      visibleHomes: filterHomes(matchingHomes, filter),
      counts: countHomesByFilter(matchingHomes),
      hasCriteria: query !== '' || filter !== 'all',
      query,
      filter,
      sortKey,
      sortOrder,
      setQuery,
      setFilter,
      /** Selecting the current key reverses the order. */
      sortBy(key) {
        setSortKey(key);
        setSortOrder(key === sortKey && sortOrder === 'ascending' ? 'descending' : 'ascending');
      },
      clearCriteria() {
        setQuery('');
        setFilter('all');
      },
    }),
    [
      matchingHomes,
      query,
      filter,
      sortKey,
      sortOrder,
      setQuery,
      setFilter,
      setSortKey,
      setSortOrder,
    ],
  );
}
