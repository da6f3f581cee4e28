import { fireEvent, screen } from '@testing-library/react-native';

import { OPERATOR } from '../testing/fixtures';
import { createHome } from '../testing/homes';
import { advanceTime, pressButton, renderApp } from '../testing/renderApp';
import { reply } from '../testing/stubServer';

const HOMES = [
  createHome(),
  createHome({ id: 'home-2', label: '3 allée des Tilleuls', meterId: 'METER-2' }),
  createHome({ id: 'home-3', label: '5 rue du Port', meterId: 'METER-3', status: 'archived' }),
];

function renderScreen(responses) {
  return renderApp({
    path: 'manage-homes',
    user: OPERATOR,
    responses: { 'GET /homes': HOMES, ...responses },
  });
}

function listVisibleLabels() {
  return screen.queryAllByText(/^\d+ (rue|allée)/).map((label) => label.props.children);
}

async function showArchivedHomes() {
  fireEvent.press(screen.getByRole('radio', { name: 'Archived · 1' }));
  await advanceTime();
}

test('lists active homes in natural order', async () => {
  await renderScreen();

  expect(listVisibleLabels()).toEqual(['3 allée des Tilleuls', '12 rue des Lilas']);
});

test('filters homes by the search text', async () => {
  await renderScreen();

  fireEvent.changeText(screen.getByLabelText('Search homes or meters'), 'allee');
  await advanceTime();

  expect(listVisibleLabels()).toEqual(['3 allée des Tilleuls']);
});

test('restores an archived home', async () => {
  const { server } = await renderScreen({ 'POST /homes/home-3/restore': HOMES[2] });
  await showArchivedHomes();

  await pressButton('Restore 5 rue du Port');

  expect(server.getRequests('POST /homes/home-3/restore')).toHaveLength(1);
});

test('reports a failed restore', async () => {
  await renderScreen({ 'POST /homes/home-3/restore': reply(500, { code: 'internal' }) });
  await showArchivedHomes();

  await pressButton('Restore 5 rue du Port');

  expect(screen.getByRole('alert')).toHaveTextContent(/The server has a problem/);
});

test('prompts staff to add a first home', async () => {
  await renderScreen({ 'GET /homes': [] });

  expect(screen.getByRole('heading', { name: 'Add your first home' })).toBeOnTheScreen();
});
