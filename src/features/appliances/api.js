import { baseApi } from '../../shared/api/baseApi';

function getEditRequest({ type, appliance: { id, name, powerW, cycleMin } }) {
  const fields = { name, powerW, cycleMin };
  if (type === 'create') return { url: '/appliances', method: 'POST', data: { id, ...fields } };
  if (type === 'update') return { url: `/appliances/${id}`, method: 'PUT', data: fields };
  return { url: `/appliances/${id}`, method: 'DELETE' };
}

export const appliancesApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    listAppliances: build.query({ query: () => ({ url: '/appliances' }) }),
    sendApplianceEdit: build.mutation({ query: getEditRequest }),
  }),
});

export const { useListAppliancesQuery } = appliancesApi;
