import { fireEvent, screen } from '@testing-library/react-native';

import { advanceTime, pressButton, renderApp } from '../testing/renderApp';
import { reply } from '../testing/stubServer';

async function requestLink(response) {
  await renderApp({
    path: 'forgot-password',
    user: null,
    responses: { 'POST /auth/reset': response },
  });
  fireEvent.changeText(screen.getByLabelText('E-mail'), ' tenant@example.org ');
  fireEvent.press(screen.getByRole('button', { name: 'Send the link' }));
  await advanceTime();
}

test('confirms the request without revealing whether the account exists', async () => {
  await requestLink(reply(204));

  expect(screen.getByText(/^If there is an account for tenant@example.org/)).toBeOnTheScreen();
});

test('explains a rate limit', async () => {
  await requestLink(reply(429, { code: 'rate_limited' }));

  expect(screen.getByRole('alert')).toHaveTextContent(/^Too many attempts/);
});

test('starts with the address typed on Sign-in', async () => {
  await renderApp({ user: null });
  fireEvent.changeText(screen.getByLabelText('E-mail'), 'tenant@example.org');

  await pressButton('Forgot your password?');

  expect(screen.getByLabelText('E-mail')).toHaveDisplayValue('tenant@example.org');
});
