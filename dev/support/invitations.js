import { createApiClient } from './apiClient.js';

/** Invites `email` to a home and accepts the mailed link. Resolves to `{token, user}`. */
export async function createTenant(
  { apiUrl, operator, smtp },
  homeId,
  { password, ...invitation },
) {
  await operator('POST', `/homes/${homeId}/invitations`, invitation);
  const { link } = await smtp.takeMail(invitation.email);
  const token = new URL(link).searchParams.get('token');
  return createApiClient(apiUrl)('POST', '/auth/accept-invite', { token, password });
}
