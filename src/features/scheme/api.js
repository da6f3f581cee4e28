import { baseApi } from '../../shared/api/baseApi';

const schemeApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    listSchemeHomes: build.query({
      query: ({ from, to }) => ({ url: '/scheme/homes', params: { from, to } }),
      providesTags: ['Scheme', 'Home'],
    }),
    getSchemeStatus: build.query({
      query: () => ({ url: '/scheme/status' }),
      providesTags: ['Scheme', 'Home'],
    }),
  }),
});

export const { useListSchemeHomesQuery, useGetSchemeStatusQuery } = schemeApi;
