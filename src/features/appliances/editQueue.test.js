import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen } from '@testing-library/react-native';

import {
  addPreset,
  deleteAppliance,
  getEditMethods,
  renameAppliance,
  renderAppliances,
} from '../../testing/appliances';
import { setAppState, setDeviceOnline, setServerReachable } from '../../testing/device';
import { TENANT, WASHER } from '../../testing/fixtures';
import { advanceTime } from '../../testing/renderApp';
import { NETWORK_ERROR, reply, TIMEOUT } from '../../testing/stubServer';
import { sessionEnded, sessionStarted } from '../auth/sessionSlice';

const OTHER_TENANT = { ...TENANT, id: 'tenant-2', email: 'other@example.org' };

async function reconnect() {
  await setDeviceOnline(true);
  await advanceTime();
}

async function endSession({ store }, reason) {
  await act(async () => store.dispatch(sessionEnded({ reason })));
  await advanceTime();
}

async function startSession({ store, server }, user) {
  server.respond({ 'GET /me': user });
  await act(async () => store.dispatch(sessionStarted({ token: `next-${user.id}`, user })));
  await advanceTime();
}

test('marks an appliance added offline as waiting to sync', async () => {
  await renderAppliances();
  await setDeviceOnline(false);

  await addPreset('Oven');

  expect(screen.getByText('Waiting to sync')).toBeOnTheScreen();
});

test('replays an offline create, edit and delete in order after a restart', async () => {
  const app = await renderAppliances({ appliances: [WASHER] });
  await setDeviceOnline(false);
  await addPreset('Oven');
  await renameAppliance('Oven', 'Bread oven');
  await deleteAppliance('Washer');
  await app.restart();

  await reconnect();

  expect(getEditMethods(app.server)).toEqual(['POST', 'PUT', 'DELETE']);
  expect([...app.rows.values()]).toMatchObject([{ name: 'Bread oven' }]);
});

test('replays a queue stored in the format of version 1', async () => {
  const edit = { editId: 'edit-1', type: 'create', appliance: WASHER };
  await AsyncStorage.setItem(
    'voisol.editQueue',
    JSON.stringify({
      editsByUserId: JSON.stringify({ [TENANT.id]: [edit] }),
      _persist: JSON.stringify({ version: 1, rehydrated: true }),
    }),
  );

  const { server } = await renderAppliances({
    responses: { 'POST /appliances': reply(201, WASHER) },
  });

  expect(server.getRequests('POST /appliances')).toMatchObject([{ data: WASHER }]);
});

test('sends the next edit only after the response to the previous one', async () => {
  const { server } = await renderAppliances({
    appliances: [WASHER],
    responses: { 'POST /appliances': () => new Promise(() => {}) },
  });
  await addPreset('Oven');

  await deleteAppliance('Washer');

  expect(getEditMethods(server)).toEqual(['POST']);
});

test('replays when an unreachable server is back', async () => {
  const { rows } = await renderAppliances();
  await setServerReachable(false);
  await addPreset('Oven');

  await setServerReachable(true);
  await advanceTime();

  expect(rows.size).toBe(1);
});

test('makes one row from a create whose response was lost', async () => {
  const { server, rows } = await renderAppliances();
  const outcomes = [() => NETWORK_ERROR, (appliance) => reply(201, appliance)];
  server.respond({
    'POST /appliances': ({ data }) => {
      rows.set(data.id, data);
      return outcomes.shift()(data);
    },
  });
  await addPreset('Oven');

  await advanceTime(15_000);

  expect(getEditMethods(server)).toEqual(['POST', 'POST']);
  expect(rows.size).toBe(1);
  expect(screen.getAllByText('Oven')).toHaveLength(1);
});

test('keeps a saved appliance when an older list response arrives after it', async () => {
  const { server } = await renderAppliances();
  server.respond({
    'GET /appliances': () => new Promise((resolve) => setTimeout(resolve, 5000, [])),
  });
  await setAppState('active');
  await addPreset('Oven');

  await advanceTime(5000);

  expect(screen.getByText('Oven')).toBeOnTheScreen();
});

test.each([
  ['408', reply(408)],
  ['429', reply(429)],
  ['500', reply(500)],
  ['503', reply(503)],
  ['a network error', NETWORK_ERROR],
  ['a timeout', TIMEOUT],
])('keeps the edit after %s', async (_, response) => {
  await renderAppliances({ responses: { 'POST /appliances': response } });

  await addPreset('Oven');

  expect(screen.getByText('Waiting to sync')).toBeOnTheScreen();
});

test.each([400, 403, 404, 409])(
  'shows the server’s version of an edit refused with %i',
  async (status) => {
    const { server, rows } = await renderAppliances({ appliances: [WASHER] });
    server.respond({ 'PUT /appliances/appliance-1': reply(status) });
    rows.set(WASHER.id, { ...WASHER, name: 'Renamed elsewhere' });

    await renameAppliance('Washer', 'Eco cycle');

    expect(screen.getByText('Renamed elsewhere')).toBeOnTheScreen();
    expect(screen.queryByText('Waiting to sync')).toBeNull();
  },
);

test('shows the appliance as the server saved it', async () => {
  await renderAppliances({
    responses: { 'POST /appliances': ({ data }) => reply(201, { ...data, name: 'Stored name' }) },
  });

  await addPreset('Oven');

  expect(screen.getByText('Stored name')).toBeOnTheScreen();
});

test('shows one row for an unsent create that the server already lists', async () => {
  const { server, rows } = await renderAppliances();
  server.respond({
    'POST /appliances': ({ data }) => {
      rows.set(data.id, data);
      return NETWORK_ERROR;
    },
  });
  await addPreset('Oven');

  await setAppState('active');
  await advanceTime();

  expect(screen.getAllByText('Oven')).toHaveLength(1);
});

test('retries a failed edit as soon as another is queued', async () => {
  const { server } = await renderAppliances({ responses: { 'POST /appliances': reply(500) } });
  await addPreset('Oven');

  await addPreset('Dryer');

  expect(server.getRequests('POST /appliances').map(({ data }) => data.name)).toEqual([
    'Oven',
    'Oven',
  ]);
});

test('tells the tenant why an edit was refused', async () => {
  await renderAppliances({
    responses: { 'POST /appliances': reply(409, { code: 'appliance_limit' }) },
  });

  await addPreset('Oven');

  expect(
    screen.getByText('“Oven” was not saved. You already have 50 appliances.'),
  ).toBeOnTheScreen();
});

test('tells the tenant that a deletion was refused', async () => {
  await renderAppliances({
    appliances: [WASHER],
    responses: { 'DELETE /appliances/appliance-1': reply(403) },
  });

  await deleteAppliance('Washer');

  expect(screen.getByText(/^“Washer” was not deleted/)).toBeOnTheScreen();
});

test('resends an edit refused with 401 at the same user’s next sign-in', async () => {
  const app = await renderAppliances({ responses: { 'POST /appliances': reply(401) } });
  await addPreset('Oven');
  app.server.respond({ 'POST /appliances': ({ data }) => reply(201, data) });

  await startSession(app, TENANT);

  expect(app.server.getRequests('POST /appliances').map(({ token }) => token)).toEqual([
    'token-tenant-1',
    'next-tenant-1',
  ]);
});

test.each(['signedOut', 'accountDeleted'])('discards unsent edits after %s', async (reason) => {
  const app = await renderAppliances();
  await setDeviceOnline(false);
  await addPreset('Oven');
  await endSession(app, reason);
  await reconnect();

  await startSession(app, TENANT);

  expect(getEditMethods(app.server)).toEqual([]);
});

describe('a device that never loaded the list', () => {
  async function addWithoutList(listResponse) {
    const app = await renderAppliances({ responses: { 'GET /appliances': listResponse } });
    await setDeviceOnline(false);
    await addPreset('Oven');
    return app;
  }

  test.each([
    ['no network', NETWORK_ERROR],
    ['a 500', reply(500)],
  ])('queues a new appliance after %s', async (_, listResponse) => {
    await addWithoutList(listResponse);

    expect(screen.getByText('Waiting to sync')).toBeOnTheScreen();
  });

  test('says that the list is incomplete', async () => {
    await addWithoutList(NETWORK_ERROR);

    expect(screen.getByText(/^Only the appliances that you just added/)).toBeOnTheScreen();
  });

  test('loads the list again after the server saves the appliance', async () => {
    const { server, rows } = await renderAppliances({
      responses: { 'GET /appliances': reply(500) },
    });
    server.respond({ 'GET /appliances': () => [...rows.values()] });

    await addPreset('Oven');

    expect(screen.getByText('Oven')).toBeOnTheScreen();
  });

  test('shows the whole list once the appliance is saved', async () => {
    const { server, rows } = await addWithoutList(NETWORK_ERROR);
    rows.set(WASHER.id, WASHER);
    server.respond({ 'GET /appliances': () => [...rows.values()] });

    await reconnect();

    expect(screen.getAllByText(/^(Washer|Oven)$/)).toHaveLength(2);
  });
});

describe('a second user on the same device', () => {
  async function leaveUnsentEdit() {
    const app = await renderAppliances({ appliances: [WASHER] });
    await setDeviceOnline(false);
    await addPreset('Oven');
    await endSession(app, 'expired');
    return app;
  }

  test('sees neither the cache nor the edits of the first', async () => {
    const app = await leaveUnsentEdit();

    await startSession(app, OTHER_TENANT);
    await app.restart('appliances');

    expect(screen.getByText('Not available offline')).toBeOnTheScreen();
    expect(screen.queryByText(/Washer|Oven/)).toBeNull();
  });

  test('is not told of a late refusal of the first’s edit', async () => {
    const app = await renderAppliances({ responses: { 'POST /appliances': reply(400) } });
    // A refusal is reported only after the running list request ends.
    app.server.respond({
      'GET /appliances': () => new Promise((resolve) => setTimeout(resolve, 3000, [])),
    });
    await setAppState('active');
    await addPreset('Oven');
    await endSession(app, 'expired');
    await startSession(app, OTHER_TENANT);

    await advanceTime(3000);

    expect(screen.queryByText(/Oven/)).toBeNull();
  });

  test('does not discard the edits of the first by signing out', async () => {
    const app = await leaveUnsentEdit();
    await startSession(app, OTHER_TENANT);
    await endSession(app, 'signedOut');
    await reconnect();

    await startSession(app, TENANT);

    expect(getEditMethods(app.server)).toEqual(['POST']);
  });

  test('sends none of the edits of the first', async () => {
    const app = await leaveUnsentEdit();
    await reconnect();

    await startSession(app, OTHER_TENANT);
    await advanceTime(60_000);

    expect(getEditMethods(app.server)).toEqual([]);
  });
});
