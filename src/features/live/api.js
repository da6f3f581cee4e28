import { baseApi } from '../../shared/api/baseApi';

export const liveApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    getLive: build.query({
      query: (homeId) => ({ url: `/homes/${homeId}/live` }),
      // The response is null for a home with no snapshot, which must still count as loaded data.
      transformResponse: (snapshot) => ({ snapshot }),
      providesTags: ['Live'],
    }),
    getInsights: build.query({
      query: (homeId) => ({ url: `/homes/${homeId}/insights` }),
      providesTags: ['Insights'],
    }),
  }),
});

export const { useGetLiveQuery, useGetInsightsQuery } = liveApi;

export function cacheSnapshot(homeId, snapshot) {
  return liveApi.util.upsertQueryEntries([
    { endpointName: 'getLive', arg: homeId, value: { snapshot } },
  ]);
}
