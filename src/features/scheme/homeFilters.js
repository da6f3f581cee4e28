import { FLAGS } from './flags';

export const HOME_FILTERS = ['all', ...FLAGS, 'archived'];

export const STORAGE_FILTERS = ['all', 'with', 'without'];

/** `filter` is one of HOME_FILTERS. Only `archived` returns archived homes. */
export function filterHomes(homes, filter) {
  if (filter === 'archived') {
    return homes.filter((home) => home.status === 'archived');
  }
  return homes.filter(
    (home) => home.status === 'active' && (filter === 'all' || home.flags.includes(filter)),
  );
}

/** Returns the number of homes that match each of HOME_FILTERS. */
export function countHomesByFilter(homes) {
  return Object.fromEntries(
    HOME_FILTERS.map((filter) => [filter, filterHomes(homes, filter).length]),
  );
}

/** `storage` is one of STORAGE_FILTERS. */
export function filterGroupHomes(homes, groupId, storage) {
  return homes.filter(
    (home) =>
      home.groupId === groupId && (storage === 'all' || home.hasStorage === (storage === 'with')),
  );
}
