import { fireEvent, screen } from '@testing-library/react-native';

import { advanceTime, pressButton, pressControl } from '../testing/renderApp';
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

const getHomeLabels = () => getLinkTexts(/^\d rue/);

test('lists the active homes of the group', async () => {
  await renderGroup();

  expect(getHomeLabels()).toEqual(['1 rue Haute', '2 rue Haute']);
});

test('requests the history with the chosen storage filter', async () => {
  const { server } = await renderGroup();

  await pressControl('radio', 'Without storage');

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

test('Show all homes clears a storage filter that matches no home', async () => {
  await renderGroup('groups/north?storage=with', { 'GET /scheme/homes': [HOMES[1]] });

  await pressButton('Show all homes');

  expect(getHomeLabels()).toEqual(['2 rue Haute']);
});

test('offers no filters for a group without homes', async () => {
  await renderGroup('groups/north', {
    'GET /groups': [{ ...NORTH, homeCount: 0 }],
    'GET /scheme/homes': [],
  });

  expect(screen.getByRole('heading', { name: 'No homes in this group' })).toBeOnTheScreen();
  expect(screen.queryByRole('radio')).toBeNull();
});

test('shows one error when the history and the homes both fail', async () => {
  await renderGroup('groups/north', {
    'GET /scheme/homes': reply(500, { code: 'internal' }),
    'GET /groups/north/history': reply(500, { code: 'internal' }),
  });

  expect(screen.getAllByRole('heading', { name: 'This could not be loaded' })).toHaveLength(1);
});

test('shows Not found for an unknown group', async () => {
  await renderGroup('groups/unknown');

  expect(screen.getByRole('heading', { name: 'Not found' })).toBeOnTheScreen();
});

test('returns to the Groups tab after a deletion', async () => {
  await renderGroup('groups/north', { 'DELETE /groups/north': reply(204) });
  await pressButton('Actions for North');
  await pressButton('Delete');

  await pressButton('Delete group');

  expect(screen.getByRole('radio', { name: 'Groups' })).toBeChecked();
});

describe('assignment', () => {
  async function openAssignment(responses) {
    const app = await renderGroup('groups/north', responses);
    await pressButton('Assign homes');
    await advanceTime();
    return app;
  }

  const getSavedIds = (server) => server.getRequests('PUT /groups/north/homes')[0].data.homeIds;

  test('does not offer archived homes', async () => {
    await openAssignment();

    expect(screen.getAllByRole('checkbox')).toHaveLength(4);
  });

  test('leads to Manage homes when the scheme has no home', async () => {
    await openAssignment({ 'GET /homes': [] });

    await pressButton('Manage homes');

    expect(screen.getByRole('heading', { name: 'Add your first home' })).toBeOnTheScreen();
  });

  test('names the group that a selected home leaves', async () => {
    await openAssignment();

    await pressControl('checkbox', /3 rue Basse/);

    expect(screen.getByText('Leaves South · METER')).toBeOnTheScreen();
  });

  test('counts only the homes that leave another group', async () => {
    await openAssignment();

    await pressButton('Select all');

    expect(screen.getByText('1 home will leave its current group.')).toBeOnTheScreen();
  });

  test('saves additions and removals', async () => {
    const { server } = await openAssignment();
    await pressControl('checkbox', /2 rue Haute/);
    await pressControl('checkbox', /4 rue Basse/);

    await pressButton('Save');

    expect(getSavedIds(server)).toEqual(['storage', 'ungrouped']);
  });

  test('keeps the members that a search hides', async () => {
    const { server } = await openAssignment();
    fireEvent.changeText(screen.getAllByPlaceholderText('Search homes or meters').at(0), '3 basse');
    await pressButton('Select all');

    await pressButton('Save');

    expect(getSavedIds(server)).toEqual(['storage', 'no-storage', 'south']);
  });

  test('keeps the selection when saving fails', async () => {
    await openAssignment({ 'PUT /groups/north/homes': reply(500, { code: 'internal' }) });
    await pressControl('checkbox', /4 rue Basse/);

    await pressButton('Save');

    expect(screen.getByText('The server has a problem. Try again in a moment.')).toBeOnTheScreen();
    expect(screen.getByRole('checkbox', { name: /4 rue Basse/ })).toBeChecked();
  });
});
