import { fireEvent, screen } from '@testing-library/react-native';

import { TENANT } from '../testing/fixtures';
import { advanceTime, renderApp } from '../testing/renderApp';
import { NETWORK_ERROR, reply } from '../testing/stubServer';

async function submitCredentials(response, email = 'tenant@example.org') {
  const app = await renderApp({
    user: null,
    responses: { 'POST /auth/sign-in': response, 'GET /me': TENANT },
  });
  fireEvent.changeText(screen.getByLabelText('E-mail'), email);
  fireEvent.changeText(screen.getByLabelText('Password'), 'a long password');
  fireEvent.press(screen.getByRole('button', { name: 'Sign in' }));
  await advanceTime();
  await advanceTime();
  return app;
}

test('opens Home Now for a tenant', async () => {
  await submitCredentials({ token: 'token-1', user: TENANT });

  expect(screen.getByRole('heading', { name: '12 rue des Lilas' })).toBeOnTheScreen();
});

test('shows a wrong password inline', async () => {
  await submitCredentials(reply(401, { code: 'invalid_credentials' }));

  expect(screen.getByRole('alert')).toHaveTextContent('Wrong e-mail or password.');
});

test('keeps the typed address when the server is unreachable', async () => {
  await submitCredentials(NETWORK_ERROR);

  expect(screen.getByLabelText('E-mail')).toHaveDisplayValue('tenant@example.org');
});

test('asks for an address when the field is empty', async () => {
  await submitCredentials(NETWORK_ERROR, '');

  expect(screen.getByText('Enter your e-mail address.')).toBeOnTheScreen();
});

test('explains an expired session', async () => {
  await renderApp({ responses: { 'GET /me': reply(401, { code: 'unauthorized' }) } });

  expect(screen.getByText('Your session has ended. Sign in again.')).toBeOnTheScreen();
});
