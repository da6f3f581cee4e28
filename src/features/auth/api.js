import { baseApi } from '../../shared/api/baseApi';

const post = (url) => (data) => ({ url, method: 'POST', data });

const authApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    signIn: build.mutation({ query: post('/auth/sign-in') }),
    requestPasswordReset: build.mutation({ query: post('/auth/reset') }),
    confirmPasswordReset: build.mutation({ query: post('/auth/reset/confirm') }),
    acceptInvitation: build.mutation({ query: post('/auth/accept-invite') }),
    // Not a query: queries are persisted with their argument, which here is the link's token.
    inspectLink: build.mutation({ query: post('/auth/link') }),
    deleteMe: build.mutation({ query: () => ({ url: '/me', method: 'DELETE' }) }),
  }),
});

export const {
  useAcceptInvitationMutation,
  useConfirmPasswordResetMutation,
  useDeleteMeMutation,
  useInspectLinkMutation,
  useRequestPasswordResetMutation,
  useSignInMutation,
} = authApi;
