import { fireEvent, screen } from '@testing-library/react-native';

import { setWindowWidth } from '../testing/device';
import { createHistory } from '../testing/historyFixtures';
import { createHome } from '../testing/homes';
import { advanceTime, pressButton } from '../testing/renderApp';
import { createSchemeHome, renderScheme } from '../testing/scheme';

function renderHome(rowOverrides, label = '12 rue des Lilas') {
  return renderScheme('homes/home-1', {
    'GET /homes/home-1': createHome({ label }),
    'GET /homes/home-1/history': createHistory({ start: '2026-06-15T00:00:00+02:00' }),
    'GET /scheme/homes': [createSchemeHome(label, { id: 'home-1', ...rowOverrides })],
  });
}

test('shows direct and indirect self-consumption', async () => {
  await renderHome();

  expect(screen.getByRole('listitem', { name: /^Direct self/ })).toHaveTextContent(/5\.2 kWh/);
  expect(screen.getByRole('listitem', { name: /^Indirect/ })).toHaveTextContent(/0\.80 kWh/);
});

test('shows markup in a label as text', async () => {
  await renderHome({}, "<b>O'Neil</b>");

  expect(screen.getByRole('heading', { name: "<b>O'Neil</b>" })).toBeOnTheScreen();
});

test.each([
  [
    'low_yield',
    { yieldRatio: 0.34 },
    'This roof produced 34 % of what similar roofs did over the last 3 days.',
  ],
  [
    'low_self_consumption',
    { hasStorage: true, totals: { selfConsumptionRate: 0.12 }, peerSelfConsumptionRate: 0.58 },
    'Over this period the home used 12 % of its solar, against 58 % for a typical home with storage.',
  ],
  [
    'no_data',
    { lastReadingAt: '2026-06-12T08:15:00+02:00' },
    'Nothing has arrived from this home since 12 Jun, 08:15.',
  ],
  ['no_data', { lastReadingAt: null }, 'This home has never sent a reading.'],
  [
    'missing_intervals',
    { lastIntervalAt: '2026-06-13T00:00:00+02:00' },
    'Live power still arrives, but no quarter-hour reading has arrived since 13 Jun, 00:00.',
  ],
])('explains %s with %j', async (flag, figures, expectedSentence) => {
  await renderHome({ flags: [flag], ...figures });

  expect(screen.getByText(expectedSentence)).toBeOnTheScreen();
});

test('does not explain a flag that the home lacks', async () => {
  await renderHome({ flags: ['no_data'] });

  expect(screen.queryByText('Low yield')).toBeNull();
});

test('updates the last reading on a screen that stays open', async () => {
  const { server } = await renderHome();
  const home = createHome({ lastReadingAt: '2026-06-16T13:46:00+02:00' });
  server.respond({ 'GET /homes/home-1': home });

  await advanceTime(5 * 60_000);

  expect(screen.getByText('1 min ago')).toBeOnTheScreen();
});

test('keeps a typed invitation after a rotation to the wide layout', async () => {
  await renderHome();
  await pressButton('Invite a tenant');
  fireEvent.changeText(screen.getByLabelText('Tenant’s e-mail'), 'tenant@example.org');

  await setWindowWidth(1180);

  expect(screen.getByLabelText('Tenant’s e-mail')).toHaveDisplayValue('tenant@example.org');
});

test('omits the battery from the subtitle on a small screen', async () => {
  await setWindowWidth(320);
  const home = createHome({ groupName: 'North', peakKWp: 3.2, batteryCapacityKWh: 5 });

  await renderScheme('homes/home-1', { 'GET /homes/home-1': home });

  expect(screen.getByText('North · 3.2 kWp')).toBeOnTheScreen();
});

test('shows Not found for an unknown home', async () => {
  await renderScheme('homes/unknown');

  expect(screen.getByRole('heading', { name: 'Not found' })).toBeOnTheScreen();
});
