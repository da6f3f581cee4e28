import { INTERVAL_MS } from '../../entities/energy';
import { baseApi } from '../../shared/api/baseApi';
import { addLocalDays, getParisMidnight } from '../../shared/time';

function getHistoryUrl(scope, id) {
  return scope === 'scheme' ? '/scheme/history' : `/${scope}s/${encodeURIComponent(id)}/history`;
}

function getElapsedUntil(to) {
  const lastIntervalEnd = Math.floor(Date.now() / INTERVAL_MS) * INTERVAL_MS;
  return Math.min(getParisMidnight(addLocalDays(to, 1)), lastIntervalEnd);
}

export const historyApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    getHistory: build.query({
      query: ({ scope, id, storage, from, to, level }) => ({
        url: getHistoryUrl(scope, id),
        params: { from, to, level, storage },
      }),
      // A prefetch and the later read of the same period share one cache entry.
      serializeQueryArgs: ({ queryArgs: { scope, id, storage, from, to, level } }) => ({
        scope,
        id,
        storage,
        from,
        to,
        level,
      }),
      // A history stays on screen while the next one loads, so it carries its own range.
      transformResponse: (history, _meta, { scope, from, to, level }) => ({
        ...history,
        scope,
        from,
        to,
        level,
        elapsedUntil: getElapsedUntil(to),
      }),
      providesTags: ['History'],
    }),
    createExport: build.mutation({
      query: (data) => ({ url: '/exports', method: 'POST', data }),
    }),
  }),
});

export const { useCreateExportMutation, useGetHistoryQuery } = historyApi;
