import { fireEvent, screen } from '@testing-library/react-native';

import { createTotals } from '../testing/historyFixtures';
import { pressButton } from '../testing/renderApp';
import { getLinkTexts, NORTH, renderScheme } from '../testing/scheme';
import { reply } from '../testing/stubServer';

async function createGroup(name) {
  await pressButton('Create a group');
  fireEvent.changeText(screen.getByLabelText('Group name'), name);
  await pressButton('Create group');
}

async function openAction(name) {
  await pressButton('Actions for North');
  await pressButton(name);
}

test('shows each group’s amounts and rates', async () => {
  await renderScheme('groups');

  expect(screen.getByRole('link', { name: /North/ })).toHaveTextContent(
    'North2 homes · 1 with storageProduction10.0 kWhDirect use5.2 kWhIndirect use0.80 kWhSelf-consumption60 %Self-sufficiency75 %',
  );
});

test('shows no figures for a group without homes', async () => {
  const totals = { ...createTotals(), energy: null };
  await renderScheme('groups', {
    'GET /scheme/groups': [{ ...NORTH, homeCount: 0, storageHomeCount: 0, totals }],
  });

  expect(screen.getByRole('link', { name: /North/ })).toHaveTextContent('NorthNo homes yet');
});

test('lists groups in natural order', async () => {
  const groups = ['Block 10', 'Block 2'].map((name) => ({
    ...NORTH,
    id: name,
    name,
    totals: createTotals(),
  }));
  await renderScheme('groups', { 'GET /scheme/groups': groups });

  expect(getLinkTexts(/^Block \d+$/)).toEqual(['Block 2', 'Block 10']);
});

test('explains groups when there is none', async () => {
  await renderScheme('groups', { 'GET /scheme/groups': [] });

  expect(screen.getByRole('heading', { name: 'Compare homes in groups' })).toBeOnTheScreen();
});

test('creates a group with the trimmed name', async () => {
  const { server } = await renderScheme('groups', { 'POST /groups': reply(201, NORTH) });

  await createGroup('  Riverside ');

  expect(server.getRequests('POST /groups').map(({ data }) => data)).toEqual([
    { name: 'Riverside' },
  ]);
});

test.each([
  ['a blank name', '  ', 'Enter a name'],
  ['a name of 61 characters', 'a'.repeat(61), 'Use at most 60 characters'],
])('refuses %s without a request', async (_description, name, expectedMessage) => {
  const { server } = await renderScheme('groups');

  await createGroup(name);

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  expect(server.getRequests('POST /groups')).toEqual([]);
});

test('shows a duplicate name as a field error', async () => {
  const conflict = reply(409, { code: 'conflict', fields: { name: 'duplicate' } });
  await renderScheme('groups', { 'POST /groups': conflict });

  await createGroup('North');

  expect(screen.getByText('Another group already has this name')).toBeOnTheScreen();
});

test('renames a group', async () => {
  const { server } = await renderScheme('groups', { 'PUT /groups/north': NORTH });
  await openAction('Rename');

  fireEvent.changeText(screen.getByLabelText('Group name'), 'North bank');
  await pressButton('Save');

  expect(server.getRequests('PUT /groups/north')[0].data).toEqual({ name: 'North bank' });
});

test('asks for confirmation before deleting a group', async () => {
  const { server } = await renderScheme('groups');

  await openAction('Delete');

  expect(screen.getByText(/Its 2 homes keep their readings/)).toBeOnTheScreen();
  expect(server.getRequests('DELETE /groups/north')).toEqual([]);
});

test('shows a failed deletion in the confirmation', async () => {
  await renderScheme('groups', { 'DELETE /groups/north': reply(500, { code: 'internal' }) });
  await openAction('Delete');

  await pressButton('Delete group');

  expect(screen.getByText('The server has a problem. Try again in a moment.')).toBeOnTheScreen();
});
