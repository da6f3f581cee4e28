import { baseApi } from '../../shared/api/baseApi';

// A home's group, storage flag and status all change group counts and aggregated history.
const HOME_CHANGE_TAGS = ['Home', 'Group', 'Scheme', 'History'];
const ACCESS_CHANGE_TAGS = ['Home', 'Scheme'];

const homesApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    listHomes: build.query({
      query: () => ({ url: '/homes', params: { status: 'all' } }),
      providesTags: ['Home'],
    }),
    getHome: build.query({
      query: (homeId) => ({ url: getHomeUrl(homeId) }),
      providesTags: ['Home'],
    }),
    createHome: build.mutation({
      query: (data) => ({ url: '/homes', method: 'POST', data }),
      invalidatesTags: HOME_CHANGE_TAGS,
    }),
    updateHome: build.mutation({
      query: ({ homeId, ...data }) => ({ url: getHomeUrl(homeId), method: 'PUT', data }),
      invalidatesTags: HOME_CHANGE_TAGS,
    }),
    archiveHome: build.mutation({
      query: (homeId) => ({ url: `${getHomeUrl(homeId)}/archive`, method: 'POST' }),
      invalidatesTags: HOME_CHANGE_TAGS,
    }),
    restoreHome: build.mutation({
      query: (homeId) => ({ url: `${getHomeUrl(homeId)}/restore`, method: 'POST' }),
      invalidatesTags: HOME_CHANGE_TAGS,
    }),
    importHomes: build.mutation({
      query: (data) => ({ url: '/homes/import', method: 'POST', data }),
      invalidatesTags: (_result, _error, { dryRun }) => (dryRun ? [] : HOME_CHANGE_TAGS),
    }),
    inviteTenant: build.mutation({
      query: ({ homeId, ...data }) => ({
        url: `${getHomeUrl(homeId)}/invitations`,
        method: 'POST',
        data,
      }),
      invalidatesTags: ACCESS_CHANGE_TAGS,
    }),
    revokeTenant: build.mutation({
      query: (homeId) => ({ url: `${getHomeUrl(homeId)}/tenant`, method: 'DELETE' }),
      invalidatesTags: ACCESS_CHANGE_TAGS,
    }),
  }),
});

function getHomeUrl(homeId) {
  return `/homes/${encodeURIComponent(homeId)}`;
}

export const {
  useArchiveHomeMutation,
  useCreateHomeMutation,
  useGetHomeQuery,
  useImportHomesMutation,
  useInviteTenantMutation,
  useListHomesQuery,
  useRestoreHomeMutation,
  useRevokeTenantMutation,
  useUpdateHomeMutation,
} = homesApi;
