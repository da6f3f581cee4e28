import { baseApi } from '../../shared/api/baseApi';

function createPostQuery(url) {
  return (data) => ({ url, method: 'POST', data });
}

const authApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    signIn: build.mutation({ query: createPostQuery('/auth/sign-in') }),
    requestPasswordReset: build.mutation({ query: createPostQuery('/auth/reset') }),
    confirmPasswordReset: build.mutation({ query: createPostQuery('/auth/reset/confirm') }),
    acceptInvitation: build.mutation({ query: createPostQuery('/auth/accept-invite') }),
    // Not a query: queries are persisted with their argument, which here is the link's token.
    inspectLink: build.mutation({ query: createPostQuery('/auth/link') }),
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
