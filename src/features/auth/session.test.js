import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen } from '@testing-library/react-native';

import { renderAppliances } from '../../testing/appliances';
import { setAppState, setDeviceOnline } from '../../testing/device';
import { HOME, TENANT, WASHER } from '../../testing/fixtures';
import { advanceTime } from '../../testing/renderApp';
import { NETWORK_ERROR, reply } from '../../testing/stubServer';
import { selectToken, sessionStarted } from './sessionSlice';

const UNAUTHORIZED = reply(401, { code: 'unauthorized' });

async function refetchWith(server, responses) {
  server.respond(responses);
  await setAppState('active');
  await advanceTime();
  await advanceTime();
}

async function readAsyncStorage() {
  return JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
}

/** Reads the storage once the throttled cache write has run. */
async function readSettledStorage() {
  await advanceTime(1000);
  return readAsyncStorage();
}

test('sends the session token as a bearer token', async () => {
  const { server } = await renderAppliances();

  expect(server.getRequests('GET /appliances')[0].token).toBe('token-tenant-1');
});

test('keeps the token out of unencrypted storage', async () => {
  await renderAppliances();

  expect(await readSettledStorage()).not.toContain('token-tenant-1');
});

describe('a cold start with no network', () => {
  test('opens the cached appliance list under the offline banner', async () => {
    const app = await renderAppliances({ appliances: [WASHER] });
    await setDeviceOnline(false);

    await app.restart();

    expect(screen.getByText('Washer')).toBeOnTheScreen();
    expect(screen.getByText('Offline, data from 13:42')).toBeOnTheScreen();
  });

  test('opens Home Now with the cached snapshot, dated', async () => {
    const app = await renderAppliances({ path: 'now' });
    await setDeviceOnline(false);

    await app.restart();

    expect(screen.getByText(/As of 13:42/)).toBeOnTheScreen();
  });
});

describe('a 401', () => {
  test('returns to Sign-in with the reason', async () => {
    const { server } = await renderAppliances();

    await refetchWith(server, { 'GET /appliances': UNAUTHORIZED });

    expect(screen.getByText('Your session has ended. Sign in again.')).toBeOnTheScreen();
  });

  test('is still explained after a restart', async () => {
    const app = await renderAppliances();
    await refetchWith(app.server, { 'GET /appliances': UNAUTHORIZED });

    await app.restart();

    expect(screen.getByText('Your session has ended. Sign in again.')).toBeOnTheScreen();
  });

  test('erases the persisted reads', async () => {
    const { server } = await renderAppliances({ appliances: [WASHER] });
    expect(await readSettledStorage()).toContain('Washer');

    await refetchWith(server, { 'GET /me': UNAUTHORIZED });

    expect(await readAsyncStorage()).not.toContain('Washer');
  });

  test('to an earlier session does not end the current one', async () => {
    const { server, store } = await renderAppliances();
    await refetchWith(server, {
      'GET /me': ({ token }) =>
        token === 'new-token'
          ? TENANT
          : new Promise((resolve) => setTimeout(resolve, 5000, UNAUTHORIZED)),
    });
    await act(async () => store.dispatch(sessionStarted({ token: 'new-token', user: TENANT })));

    await advanceTime(5000);

    expect(selectToken(store.getState())).toBe('new-token');
  });
});

describe('the cached snapshot of a home', () => {
  test.each([
    ['the tenant is revoked', { homeId: null, home: null }],
    ['the tenancy starts on another date', { home: { ...HOME, historyFrom: '2026-06-16' } }],
  ])('is erased when %s', async (_, changes) => {
    const { server } = await renderAppliances();
    expect(await readSettledStorage()).toContain('pvW');

    await refetchWith(server, {
      'GET /me': { ...TENANT, ...changes },
      'GET /homes/home-1/live': NETWORK_ERROR,
    });

    expect(await readAsyncStorage()).not.toContain('pvW');
  });

  test('is kept when only the label changes', async () => {
    const { server } = await renderAppliances();

    await refetchWith(server, {
      'GET /me': { ...TENANT, home: { ...HOME, label: '14 rue des Lilas' } },
      'GET /homes/home-1/live': NETWORK_ERROR,
    });

    expect(await readSettledStorage()).toContain('pvW');
  });
});

test('learns of a revocation from a 403', async () => {
  const users = [TENANT];

  await renderAppliances({
    path: 'now',
    responses: {
      'GET /me': () => users.shift() ?? { ...TENANT, homeId: null, home: null },
      'GET /homes/home-1/live': reply(403, { code: 'forbidden' }),
    },
  });
  await advanceTime();

  expect(screen.getByText(/Your home is not linked yet/)).toBeOnTheScreen();
});

test('shows the new day when backgrounded at 23:50 and resumed at 07:00', async () => {
  jest.setSystemTime(Date.parse('2026-06-16T23:50:00+02:00'));
  const { server } = await renderAppliances({ path: 'history' });
  await setAppState('background');
  jest.setSystemTime(Date.parse('2026-06-17T07:00:00+02:00'));

  await setAppState('active');
  await advanceTime();

  expect(screen.getByText('Wednesday 17 June')).toBeOnTheScreen();
  expect(server.getRequests('GET /homes/home-1/history').at(-1).params.from).toBe('2026-06-17');
});
