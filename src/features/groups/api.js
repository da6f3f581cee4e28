import { baseApi } from '../../shared/api/baseApi';

function getGroupUrl(groupId) {
  return `/groups/${encodeURIComponent(groupId)}`;
}

const groupsApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    listGroups: build.query({
      query: () => ({ url: '/groups' }),
      providesTags: ['Group'],
    }),
    listGroupTotals: build.query({
      query: ({ from, to }) => ({ url: '/scheme/groups', params: { from, to } }),
      providesTags: ['Group', 'Scheme'],
    }),
    createGroup: build.mutation({
      query: ({ name }) => ({ url: '/groups', method: 'POST', data: { name } }),
      invalidatesTags: ['Group'],
    }),
    renameGroup: build.mutation({
      query: ({ groupId, name }) => ({ url: getGroupUrl(groupId), method: 'PUT', data: { name } }),
      invalidatesTags: ['Group', 'Home', 'Scheme'],
    }),
    deleteGroup: build.mutation({
      query: (groupId) => ({ url: getGroupUrl(groupId), method: 'DELETE' }),
      invalidatesTags: ['Group', 'Home', 'Scheme'],
    }),
    assignGroupHomes: build.mutation({
      query: ({ groupId, homeIds }) => ({
        url: `${getGroupUrl(groupId)}/homes`,
        method: 'PUT',
        data: { homeIds },
      }),
      invalidatesTags: ['Group', 'Home', 'Scheme', 'History'],
    }),
  }),
});

export const {
  useListGroupsQuery,
  useListGroupTotalsQuery,
  useCreateGroupMutation,
  useRenameGroupMutation,
  useDeleteGroupMutation,
  useAssignGroupHomesMutation,
} = groupsApi;
