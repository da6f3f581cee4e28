import { baseApi } from '../../shared/api/baseApi';

// The device signs out after this time even if the server has not answered.
const SIGN_OUT_TIMEOUT_MS = 3000;

export const sessionApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    getMe: build.query({ query: () => ({ url: '/me' }), providesTags: ['Me'] }),
    updateMe: build.mutation({ query: (data) => ({ url: '/me', method: 'PATCH', data }) }),
    signOut: build.mutation({
      query: () => ({ url: '/auth/sign-out', method: 'POST', timeout: SIGN_OUT_TIMEOUT_MS }),
    }),
  }),
});

export const { useGetMeQuery, useSignOutMutation } = sessionApi;
