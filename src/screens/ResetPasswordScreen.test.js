import { fireEvent, screen } from '@testing-library/react-native';

import { TENANT } from '../testing/fixtures';
import { advanceTime, renderApp } from '../testing/renderApp';
import { reply } from '../testing/stubServer';

function openLink({ user = null, responses } = {}) {
  return renderApp({
    path: 'reset-password?token=link-token',
    user,
    responses: {
      'POST /auth/link': { email: 'tenant@example.org', homeLabel: null },
      'POST /auth/reset/confirm': reply(204),
      ...responses,
    },
  });
}

async function submitPassword() {
  fireEvent.changeText(screen.getByLabelText('New password'), 'a long password');
  fireEvent.press(screen.getByRole('button', { name: 'Change my password' }));
  await advanceTime();
  await advanceTime();
}

test.each([
  ['guest', null],
  ['signed-in tenant', TENANT],
])('returns a %s to Sign-in after the change', async (_, user) => {
  await openLink({ user });

  await submitPassword();

  expect(screen.getByText(/^Your password has been changed/)).toBeOnTheScreen();
});

test('explains a link that expires while the form is open', async () => {
  const { server } = await openLink();
  const refusal = reply(400, { code: 'link_expired' });
  server.respond({ 'POST /auth/link': refusal, 'POST /auth/reset/confirm': refusal });

  await submitPassword();

  expect(screen.getByRole('heading', { name: 'This link has expired' })).toBeOnTheScreen();
});

test('leads from a used link to the request form', async () => {
  await openLink({ responses: { 'POST /auth/link': reply(400, { code: 'link_used' }) } });

  fireEvent.press(screen.getByRole('button', { name: 'Get a new link' }));
  await advanceTime();

  expect(screen.getByRole('button', { name: 'Send the link' })).toBeOnTheScreen();
});
