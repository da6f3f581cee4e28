import { createApi } from '@reduxjs/toolkit/query/react';

import { toApiError } from './errors';

async function sendRequest(requestConfig, { extra, signal }) {
  try {
    const response = await extra.httpClient.request({ ...requestConfig, signal });
    return { data: response.status === 204 ? null : response.data };
  } catch (error) {
    return { error: toApiError(error) };
  }
}

/** Features add endpoints with `injectEndpoints`; an endpoint's `query` returns an axios config. */
export const baseApi = createApi({
  baseQuery: sendRequest,
  tagTypes: ['Me', 'Live', 'Insights', 'History', 'Home', 'Group', 'Scheme'],
  // Unused entries are the offline cache. `refetchOnFocus` and `refetchOnReconnect` would delete
  // them, so `useRead` refetches instead.
  keepUnusedDataFor: Infinity,
  refetchOnMountOrArgChange: true,
  endpoints: () => ({}),
});
