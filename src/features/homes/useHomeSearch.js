import { useDeferredValue, useMemo, useState } from 'react';

import { searchHomes } from './homeSearch';

/** `matchingHomes` keeps the order of `homes`, and may lag behind `query` while the user types. */
export function useHomeSearch(homes) {
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query);
  const matchingHomes = useMemo(() => searchHomes(homes, deferredQuery), [homes, deferredQuery]);

  return { query, setQuery, matchingHomes };
}
