import { fireEvent, screen } from '@testing-library/react-native';

import { setDeviceOnline } from '../testing/device';
import { OPERATOR } from '../testing/fixtures';
import { ACTIVE_ACCESS, createHome } from '../testing/homes';
import { pressButton, renderApp } from '../testing/renderApp';
import { reply } from '../testing/stubServer';

const DUPLICATE_METER = reply(409, { code: 'conflict', fields: { meterId: 'duplicate' } });

async function renderScreen(query = '', responses = {}) {
  const { server } = await renderApp({
    path: `manage-homes/form${query}`,
    user: OPERATOR,
    responses: {
      'GET /groups': [{ id: 'group-1', name: 'North', homeCount: 1 }],
      'POST /groups': { id: 'group-2', name: 'South', homeCount: 0 },
      'POST /homes': createHome(),
      'GET /homes/home-1': createHome({ tenantAccess: ACTIVE_ACCESS }),
      'PUT /homes/home-1': createHome(),
      'POST /homes/home-1/archive': createHome({ status: 'archived' }),
      ...responses,
    },
  });
  return server;
}

function fillField(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
}

function fillRequiredFields() {
  fillField('Label', '2 rue du Port');
  fillField('Meter id', '0041250');
  fillField('Panel peak power', '3,2');
}

async function typeNewGroup(name) {
  await pressButton('New group');
  fillField('Name of the new group', name);
}

test('shows the offline banner over a cached home', async () => {
  await renderScreen('?homeId=home-1');

  await setDeviceOnline(false);

  expect(screen.getByText('Offline, data from 13:42')).toBeOnTheScreen();
});

test('creates a home from comma decimals', async () => {
  const server = await renderScreen();
  fillRequiredFields();
  await pressButton('North');
  fireEvent.press(screen.getByRole('switch', { name: 'This home has a battery' }));
  fillField('Battery capacity', '7,5');

  await pressButton('Add home');

  expect(server.getRequests('POST /homes')[0].data).toEqual({
    label: '2 rue du Port',
    meterId: '0041250',
    groupId: 'group-1',
    peakKWp: 3.2,
    hasStorage: true,
    batteryCapacityKWh: 7.5,
  });
});

test('closes after a save without asking to discard', async () => {
  await renderScreen();
  fillRequiredFields();

  await pressButton('Add home');

  expect(screen.queryByRole('heading', { name: 'New home' })).toBeNull();
});

test.each(['0,09', '100.1', 'three', ''])('refuses the peak power %p', async (text) => {
  await renderScreen();
  fillRequiredFields();
  fillField('Panel peak power', text);

  await pressButton('Add home');

  expect(screen.getByRole('alert')).toHaveTextContent('Between 0.1 and 100 kWp');
});

test('shows a duplicate meter id on its field', async () => {
  await renderScreen('', { 'POST /homes': DUPLICATE_METER });
  fillRequiredFields();

  await pressButton('Add home');

  expect(screen.getByLabelText('Meter id')).toHaveProp(
    'accessibilityHint',
    'Another home, active or archived, has this meter id',
  );
});

test('puts the home in a group that is created inline', async () => {
  const server = await renderScreen();
  fillRequiredFields();
  await typeNewGroup('South');

  await pressButton('Add home');

  expect(server.getRequests('POST /homes')[0].data.groupId).toBe('group-2');
});

test('uses the existing group whose name is typed as a new one', async () => {
  const server = await renderScreen();
  fillRequiredFields();
  await typeNewGroup(' north');

  await pressButton('Add home');

  expect(server.getRequests('POST /homes')[0].data.groupId).toBe('group-1');
});

test('creates the group once when a refused home is submitted again', async () => {
  const server = await renderScreen('', { 'POST /homes': DUPLICATE_METER });
  fillRequiredFields();
  await typeNewGroup('South');

  await pressButton('Add home');
  await pressButton('Add home');

  expect(server.getRequests('POST /groups')).toHaveLength(1);
});

test('keeps the unedited fields of an edited home', async () => {
  const server = await renderScreen('?homeId=home-1');
  fillField('Label', '14 rue des Lilas');

  await pressButton('Save');

  expect(server.getRequests('PUT /homes/home-1')[0].data).toEqual({
    label: '14 rue des Lilas',
    meterId: 'METER-1',
    groupId: null,
    peakKWp: 3.2,
    hasStorage: false,
    batteryCapacityKWh: null,
  });
});

test('shows the group of the home when the group list fails to load', async () => {
  await renderScreen('?homeId=home-1', {
    'GET /groups': reply(500, { code: 'internal' }),
    'GET /homes/home-1': createHome({ groupId: 'group-1', groupName: 'North' }),
  });

  expect(screen.getByRole('button', { name: 'North' })).toBeSelected();
});

test('asks before Back discards typed text', async () => {
  await renderScreen();
  fillField('Label', '2 rue du Port');

  await pressButton('Back');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

test('warns that archiving revokes the tenant', async () => {
  await renderScreen('?homeId=home-1');

  await pressButton('Archive this home');

  expect(screen.getByText(/tenant@example.org loses access/)).toBeOnTheScreen();
});

test('asks for confirmation before archiving', async () => {
  const server = await renderScreen('?homeId=home-1');

  await pressButton('Archive this home');

  expect(screen.getByRole('heading', { name: 'Archive this home?' })).toBeOnTheScreen();
  expect(server.getRequests('POST /homes/home-1/archive')).toEqual([]);
});

test('archives the home after the confirmation', async () => {
  const server = await renderScreen('?homeId=home-1');
  await pressButton('Archive this home');

  await pressButton('Archive');

  expect(server.getRequests('POST /homes/home-1/archive')).toHaveLength(1);
});

test('says that the edited home is archived', async () => {
  await renderScreen('?homeId=home-1', { 'GET /homes/home-1': createHome({ status: 'archived' }) });

  expect(screen.getByText(/^This home is archived/)).toBeOnTheScreen();
});

test('replaces the meter id with the one of rejected readings', async () => {
  await renderScreen('?homeId=home-1&rejectedMeterId=0041250');

  await pressButton('Use 0041250');

  expect(screen.getByLabelText('Meter id')).toHaveDisplayValue('0041250');
});

test('offers the groups in natural order', async () => {
  await renderScreen('', {
    'GET /groups': ['Block 10', 'Block 2'].map((name) => ({ id: name, name, homeCount: 0 })),
  });

  expect(screen.getAllByText(/^Block/).map((name) => name.props.children)).toEqual([
    'Block 2',
    'Block 10',
  ]);
});
