import { isTransientError } from '../shared/api/errors';

// Keeps the persisted value well under the 2 MB that Android reads in one AsyncStorage entry.
const MAX_READ_COUNT = 20;

function isReusable({ data, error }) {
  return data !== undefined && (!error || isTransientError(error));
}

// Prefetched entries rank after every entry that the user opened.
function compareRelevance([, first], [, second]) {
  const getRank = (query) => (query.originalArgs?.isPrefetch ? 1 : 0);
  return getRank(first) - getRank(second) || second.fulfilledTimeStamp - first.fulfilledTimeStamp;
}

/**
 * Selects the RTK Query entries to keep for offline use: the newest of each endpoint, so that
 * browsing History never evicts the appliance list, then the most recent of the rest.
 */
export function selectPersistedReads(queries) {
  const entries = Object.entries(queries)
    .filter(([, query]) => isReusable(query))
    .sort(compareRelevance);

  const endpointNames = entries.map(([, query]) => query.endpointName);
  const isFirstOfEndpoint = (index) => endpointNames.indexOf(endpointNames[index]) === index;
  const byPriority = [
    ...entries.filter((_, index) => isFirstOfEndpoint(index)),
    ...entries.filter((_, index) => !isFirstOfEndpoint(index)),
  ];

  // An entry restored as pending would never be fetched again.
  return Object.fromEntries(
    byPriority
      .slice(0, MAX_READ_COUNT)
      .map(([cacheKey, { error, ...query }]) => [cacheKey, { ...query, status: 'fulfilled' }]),
  );
}
