import { fireEvent, screen } from '@testing-library/react-native';

import { TENANT } from '../testing/fixtures';
import { advanceTime, renderApp } from '../testing/renderApp';
import { NETWORK_ERROR, reply } from '../testing/stubServer';

const LINK_DETAILS = { email: 'tenant@example.org', homeLabel: '12 rue des Lilas' };

function openLink(responses) {
  return renderApp({
    path: 'accept-invite?token=link-token',
    user: null,
    responses: {
      'POST /auth/link': LINK_DETAILS,
      'POST /auth/accept-invite': { token: 'token-1', user: TENANT },
      'GET /me': TENANT,
      ...responses,
    },
  });
}

async function submitPassword(password) {
  fireEvent.changeText(screen.getByLabelText('New password'), password);
  fireEvent.press(screen.getByRole('button', { name: 'Set my password' }));
  await advanceTime();
  await advanceTime();
}

test('opens Home Now once the password is set', async () => {
  await openLink();

  await submitPassword('a long password');

  expect(screen.getByRole('heading', { name: '12 rue des Lilas' })).toBeOnTheScreen();
});

test('refuses a password under 10 characters', async () => {
  await openLink();

  await submitPassword('123456789');

  expect(screen.getByText('Use at least 10 characters.')).toBeOnTheScreen();
});

test.each([
  ['link_expired', 'This invitation has expired'],
  ['link_revoked', 'This invitation was withdrawn'],
  ['link_used', 'This invitation was already used'],
  ['link_invalid', 'This link does not work'],
  ['email_has_home', 'This invitation is blocked'],
])('explains %s on opening', async (code, expectedTitle) => {
  await openLink({ 'POST /auth/link': reply(400, { code }) });

  expect(screen.getByRole('heading', { name: expectedTitle })).toBeOnTheScreen();
});

test('explains a link without a token', async () => {
  await renderApp({ path: 'accept-invite', user: null });

  expect(screen.getByRole('heading', { name: 'This link does not work' })).toBeOnTheScreen();
});

test('checks the link again on Retry', async () => {
  const { server } = await openLink({ 'POST /auth/link': NETWORK_ERROR });
  server.respond({ 'POST /auth/link': LINK_DETAILS });

  fireEvent.press(screen.getByRole('button', { name: 'Retry' }));
  await advanceTime();

  expect(screen.getByRole('heading', { name: 'Welcome to Voisol' })).toBeOnTheScreen();
});

test('links to the privacy page', async () => {
  await openLink();

  fireEvent.press(screen.getByRole('button', { name: 'How your data is used' }));
  await advanceTime();

  expect(screen.getByText('What your housing operator sees')).toBeOnTheScreen();
});
