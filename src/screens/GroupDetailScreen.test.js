import { fireEvent, screen } from '@testing-library/react-native';

import { advanceTime } from '../testing/renderApp';
import { createSchemeHome, getLinkTexts, NORTH, renderScheme } from '../testing/scheme';
import { reply } from '../testing/stubServer';

const HOMES = [
  createSchemeHome('1 rue Haute', { id: 'storage', hasStorage: true }),
  createSchemeHome('2 rue Haute', { id: 'no-storage' }),
  createSchemeHome('3 rue Basse', { id: 'south', groupId: 'south', groupName: 'South' }),
  createSchemeHome('4 rue Basse', { id: 'ungrouped', groupId: null, groupName: null }),
  createSchemeHome('5 rue Basse', { id: 'archived', status: 'archived' }),
];

function renderGroup(path = 'groups/north', responses = {}) {
  return renderScheme(path, {
    'GET /scheme/homes': HOMES,
    'GET /homes': HOMES,
    'PUT /groups/north/homes': NORTH,
    ...responses,
  });
}

async function press(role, name) {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime();
}

const getHomeLabels = () => getLinkTexts(/^\d rue/);

test('lists the active homes of the group', async () => {
  await renderGroup();

  expect(getHomeLabels()).toEqual(['1 rue Haute', '2 rue Haute']);
});

test('requests the history with the chosen storage filter', async () => {
  const { server } = await renderGroup();

  await press('radio', 'Without storage');

  expect(server.getRequests('GET /groups/north/history').at(-1).params.storage).toBe('without');
});

test('filters the homes by the storage parameter of the URL', async () => {
  await renderGroup('groups/north?storage=with');

  expect(getHomeLabels()).toEqual(['1 rue Haute']);
});

test('counts the homes that match the storage filter', async () => {
  await renderGroup('groups/north?storage=with');

  expect(screen.getByText('1 of 2 homes')).toBeOnTheScreen();
});

test('says when no home matches the storage filter', async () => {
  await renderGroup('groups/north?storage=with', { 'GET /scheme/homes': [HOMES[1]] });

  expect(screen.getByRole('heading', { name: 'No home with storage' })).toBeOnTheScreen();
});

test('offers no filters for a group without homes', async () => {
  await renderGroup('groups/north', {
    'GET /groups': [{ ...NORTH, homeCount: 0 }],
    'GET /scheme/homes': [],
  });

  expect(screen.getByRole('heading', { name: 'No homes in this group' })).toBeOnTheScreen();
  expect(screen.queryByRole('radio')).toBeNull();
});

test('shows Not found for an unknown group', async () => {
  await renderGroup('groups/unknown');

  expect(screen.getByRole('heading', { name: 'Not found' })).toBeOnTheScreen();
});

test('returns to the Groups tab after a deletion', async () => {
  await renderGroup('groups/north', { 'DELETE /groups/north': reply(204) });
  await press('button', 'Actions for North');
  await press('button', 'Delete');

  await press('button', 'Delete group');

  expect(screen.getByRole('radio', { name: 'Groups' })).toBeChecked();
});

describe('assignment', () => {
  async function openAssignment(responses) {
    const app = await renderGroup('groups/north', responses);
    await press('button', 'Assign homes');
    await advanceTime();
    return app;
  }

  const getSavedIds = (server) => server.getRequests('PUT /groups/north/homes')[0].data.homeIds;

  test('does not offer archived homes', async () => {
    await openAssignment();

    expect(screen.getAllByRole('checkbox')).toHaveLength(4);
  });

  test('names the group that a selected home leaves', async () => {
    await openAssignment();

    await press('checkbox', /3 rue Basse/);

    expect(screen.getByText('Leaves South · METER')).toBeOnTheScreen();
  });

  test('counts only the homes that leave another group', async () => {
    await openAssignment();

    await press('button', 'Select all');

    expect(screen.getByText('1 home will leave its current group.')).toBeOnTheScreen();
  });

  test('saves additions and removals', async () => {
    const { server } = await openAssignment();
    await press('checkbox', /2 rue Haute/);
    await press('checkbox', /4 rue Basse/);

    await press('button', 'Save');

    expect(getSavedIds(server)).toEqual(['storage', 'ungrouped']);
  });

  test('keeps the members that a search hides', async () => {
    const { server } = await openAssignment();
    fireEvent.changeText(screen.getAllByPlaceholderText('Search homes or meters').at(0), '3 basse');
    await press('button', 'Select all');

    await press('button', 'Save');

    expect(getSavedIds(server)).toEqual(['storage', 'no-storage', 'south']);
  });

  test('keeps the selection when saving fails', async () => {
    await openAssignment({ 'PUT /groups/north/homes': reply(500, { code: 'internal' }) });
    await press('checkbox', /4 rue Basse/);

    await press('button', 'Save');

    expect(screen.getByText('The server has a problem. Try again in a moment.')).toBeOnTheScreen();
    expect(screen.getByRole('checkbox', { name: /4 rue Basse/ })).toBeChecked();
  });
});
