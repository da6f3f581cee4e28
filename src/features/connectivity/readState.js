/**
 * What a screen can show for one query. `data` is defined in the first three states only.
 *
 * - `ready`: current data.
 * - `previous`: the data of the previous argument, while the new one loads.
 * - `offline`: cached data that cannot be refreshed.
 * - `loading`, `notCached`, `forbidden`, `notFound`, `error`.
 *
 * @typedef {object} Read
 * @property {string} status
 * @property {*} data
 * @property {number} [updatedAt] When `data` was received, in epoch milliseconds.
 * @property {import('../../shared/api/errors').ApiError} [error]
 * @property {() => Promise<unknown>} refetch
 */

const STATUS_BY_HTTP_STATUS = { 403: 'forbidden', 404: 'notFound' };

/** Derives a read's `status` and `data` from the result of an RTK Query hook. */
export function getReadState({ data, currentData, error, isFetching }, isOffline) {
  // RTK Query keeps the last data after a refusal; the user may no longer see it.
  const refusalStatus = STATUS_BY_HTTP_STATUS[error?.status];
  if (refusalStatus) return { status: isFetching ? 'loading' : refusalStatus };

  if (currentData !== undefined) {
    return { status: error || isOffline ? 'offline' : 'ready', data: currentData };
  }
  if (error && !isFetching) {
    return { status: error.code === 'network_error' ? 'notCached' : 'error' };
  }
  if (isFetching && !isOffline && !error && data !== undefined) return { status: 'previous', data };
  return { status: 'loading' };
}

export function hasReadFailed({ status, data }) {
  return status !== 'loading' && data === undefined;
}

/** Returns `namedReads`, their list as `reads`, and `refresh`, which refetches all of them. */
export function combineReads(namedReads) {
  const reads = Object.values(namedReads);
  const refresh = () => Promise.all(reads.map((read) => read.refetch()));

  return { ...namedReads, reads, refresh };
}

/** Options for a query hook with a costly screen: starting to revalidate does not re-render it. */
export const SILENT_REVALIDATION = {
  selectFromResult: ({
    data,
    currentData,
    error,
    isFetching,
    isUninitialized,
    fulfilledTimeStamp,
  }) => ({
    data,
    currentData,
    error,
    // A new argument is uninitialised for one render, before its request starts.
    isFetching:
      (isFetching || isUninitialized) && (currentData === undefined || error !== undefined),
    isUninitialized,
    fulfilledTimeStamp,
  }),
};
