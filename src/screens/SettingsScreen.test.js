import { act, screen } from '@testing-library/react-native';

import { editQueued } from '../features/appliances/editQueueSlice';
import { OPERATOR, TENANT } from '../testing/fixtures';
import { pressControl, renderApp } from '../testing/renderApp';
import { NETWORK_ERROR, reply } from '../testing/stubServer';

function openSettings(responses, user = TENANT) {
  return renderApp({
    path: 'settings',
    user,
    responses: { 'POST /auth/sign-out': reply(204), ...responses },
  });
}

test("shows the home's storage capacity", async () => {
  await openSettings();

  expect(screen.getByText('Yes, 5 kWh')).toBeOnTheScreen();
});

test.each(['kW', 'Dark'])('keeps the choice %s after a restart', async (name) => {
  const app = await openSettings();
  await pressControl('radio', name);

  await app.restart();

  expect(screen.getByRole('radio', { name })).toBeChecked();
});

test('signs out without a confirmation when no edit is queued', async () => {
  await openSettings();

  await pressControl('button', 'Sign out');

  expect(screen.getByRole('heading', { name: 'Sign in' })).toBeOnTheScreen();
});

test('warns before signing out with an unsent edit', async () => {
  const { store } = await openSettings({ 'POST /appliances': NETWORK_ERROR });
  const appliance = { id: 'appliance-1', name: 'Dryer', powerW: 2500, cycleMin: 90 };
  await act(async () =>
    store.dispatch(editQueued({ userId: TENANT.id, type: 'create', appliance })),
  );

  await pressControl('button', 'Sign out');

  expect(screen.getByText(/^1 change to your appliances has not been sent/)).toBeOnTheScreen();
});

test('confirms a deleted account on Sign-in', async () => {
  await openSettings({ 'DELETE /me': reply(204) });

  await pressControl('button', 'Delete my account');
  await pressControl('button', 'Delete for good');

  expect(screen.getByText('Your account has been deleted.')).toBeOnTheScreen();
});

test('reports a failed deletion', async () => {
  await openSettings({ 'DELETE /me': NETWORK_ERROR });

  await pressControl('button', 'Delete my account');
  await pressControl('button', 'Delete for good');

  expect(screen.getByRole('alert')).toHaveTextContent(/^Could not reach the server/);
});

test('offers an operator no account deletion', async () => {
  await openSettings({}, OPERATOR);

  expect(screen.getByRole('button', { name: 'Sign out' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Delete my account' })).toBeNull();
});
