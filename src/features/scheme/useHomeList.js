import { useCallback, useMemo } from 'react';

import { useRouteChoice } from '../../shared/hooks/useRouteChoice';
import { useHomeSearch } from '../homes/useHomeSearch';
import { countHomesByFilter, filterHomes, HOME_FILTERS } from './homeFilters';
import { SORT_KEYS, SORT_ORDERS, sortHomes } from './homeSort';

/** Returns `{ key, order, setSort }`, whose identity changes only with the key or the order. */
function useSort() {
  const [key, setKey] = useRouteChoice('sort', SORT_KEYS);
  const [order, setOrder] = useRouteChoice('order', SORT_ORDERS);

  const setSort = useCallback(
    (nextKey, nextOrder) => {
      setKey(nextKey);
      setOrder(nextOrder);
    },
    [setKey, setOrder],
  );

  return useMemo(() => ({ key, order, setSort }), [key, order, setSort]);
}

/** Searches, filters and sorts `homes`. The filter and the sort are in the route's parameters. */
export function useHomeList(homes) {
  const [filter, setFilter] = useRouteChoice('filter', HOME_FILTERS);
  const sort = useSort();
  const sortedHomes = useMemo(() => sortHomes(homes ?? [], sort.key, sort.order), [homes, sort]);
  const { query, setQuery, matchingHomes } = useHomeSearch(sortedHomes);
  const visibleHomes = useMemo(() => filterHomes(matchingHomes, filter), [matchingHomes, filter]);

  function clearCriteria() {
    setQuery('');
    setFilter('all');
  }

  return {
    visibleHomes,
    counts: countHomesByFilter(matchingHomes),
    hasCriteria: query !== '' || filter !== 'all',
    query,
    filter,
    sort,
    setQuery,
    setFilter,
    clearCriteria,
  };
}
