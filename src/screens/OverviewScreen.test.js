import { fireEvent, screen } from '@testing-library/react-native';

import { setAppState, setDeviceOnline, setWindowWidth } from '../testing/device';
import { createHistory, NO_READINGS, PENDING_ENERGY } from '../testing/historyFixtures';
import { advanceTime, pressControl } from '../testing/renderApp';
import { createSchemeHome, getLinkTexts, HEALTHY_STATUS, renderScheme } from '../testing/scheme';
import { reply } from '../testing/stubServer';

const HOMES = [
  createSchemeHome('12 rue des Lilas', {
    meterId: 'FR-0042',
    totals: { selfConsumptionRate: 0.2 },
  }),
  createSchemeHome('2 rue de l’Église'),
  createSchemeHome('30 rue du Moulin', {
    flags: ['no_data'],
    lastReadingAt: null,
    totals: NO_READINGS,
  }),
  createSchemeHome('4 rue Haute', { status: 'archived' }),
];

const POLLING_INTERVAL_MS = 5 * 60_000;

const renderHomes = (path = 'overview') => renderScheme(path, { 'GET /scheme/homes': HOMES });
const getHomeLabels = () => getLinkTexts(/^\d+ rue/);

async function search(query) {
  fireEvent.changeText(screen.getByPlaceholderText('Search homes or meters'), query);
  await advanceTime();
}

describe('totals', () => {
  test('shows production, direct and indirect self-consumption, surplus and grid supply', async () => {
    await renderScheme('overview');

    expect(screen.getByRole('link', { name: /Solar production/ })).toHaveTextContent(
      'Solar production10.0 kWhDirect self-consumption5.2 kWhIndirect (collective)0.80 kWhSurplus1.5 kWhGrid supply2.0 kWh',
    );
  });

  test('shows pending instead of zero before any allocation', async () => {
    const totals = { energy: PENDING_ENERGY, pendingIntervalCount: 4 };
    await renderScheme('overview', { 'GET /scheme/history': createHistory({ totals }) });

    expect(screen.getByRole('link', { name: /Solar production/ })).toHaveTextContent(
      /Indirect \(collective\)pendingSurpluspending/,
    );
  });

  test('explains the empty totals of a period without readings', async () => {
    await renderScheme('overview', {
      'GET /scheme/history': createHistory({ totals: NO_READINGS }),
    });

    expect(screen.getByText('No readings for this period.')).toBeOnTheScreen();
  });

  test('says that the scheme share is partly pending', async () => {
    const history = createHistory({ totals: { pendingIntervalCount: 1 } });
    await renderScheme('overview', { 'GET /scheme/history': history });

    expect(screen.getByText('The scheme share is partly pending.')).toBeOnTheScreen();
  });

  test.each([390, 1400])('counts the missing readings once at %i px', async (width) => {
    await setWindowWidth(width);
    const history = createHistory({ totals: { missingIntervalCount: 1622 } });
    await renderScheme('overview', { 'GET /scheme/history': history });

    expect(screen.getByText(/1,622/)).toHaveTextContent('1,622 quarter-hour readings are missing.');
  });

  test('opens the charts of the same period', async () => {
    await renderScheme('overview?period=month&from=2026-04-01');

    await pressControl('link', /Solar production/);

    expect(screen.getByText('Consumption')).toBeOnTheScreen();
    expect(screen.getByText('April 2026')).toBeOnTheScreen();
  });
});

describe('list of homes', () => {
  test('is one request', async () => {
    const { server } = await renderHomes();

    expect(server.getRequests('GET /scheme/homes').map(({ params }) => params)).toEqual([
      { from: '2026-06-01', to: '2026-06-30' },
    ]);
  });

  test('counts the active homes and those that report', async () => {
    await renderHomes();

    expect(screen.getByText('3 homes · 2 reporting')).toBeOnTheScreen();
  });

  test('omits the separator when the counts take two lines', async () => {
    await setWindowWidth(320);
    await renderHomes();

    expect(screen.getByText('3 homes 2 reporting')).toBeOnTheScreen();
  });

  test('lists the active homes, flagged ones first, then in natural order', async () => {
    await renderHomes();

    expect(getHomeLabels()).toEqual(['30 rue du Moulin', '2 rue de l’Église', '12 rue des Lilas']);
  });

  test('shows a home’s group, last reading and rate', async () => {
    await renderHomes();

    expect(screen.getByRole('link', { name: /Lilas/ })).toHaveTextContent(
      '12 rue des LilasNorth · 2 min ago20 %',
    );
  });

  test('shows No data for a home that never reported', async () => {
    await renderHomes();

    expect(screen.getByRole('link', { name: /Moulin/ })).toHaveTextContent(
      '30 rue du MoulinNorth · No reading yetNo data—',
    );
  });

  test('speaks an abbreviated badge in full', async () => {
    await setWindowWidth(390);
    const home = createSchemeHome('1 rue Haute', { flags: ['low_self_consumption'] });
    await renderScheme('overview', { 'GET /scheme/homes': [home] });

    expect(screen.getByLabelText('Low self-consumption')).toHaveTextContent('Low self-use');
  });

  test('counts several flags in one badge', async () => {
    await setWindowWidth(390);
    const home = createSchemeHome('1 rue Haute', { flags: ['low_yield', 'missing_intervals'] });
    await renderScheme('overview', { 'GET /scheme/homes': [home] });

    expect(screen.getByLabelText('Missing readings, Low yield')).toHaveTextContent('2 flags');
  });

  test('shows every badge in full on a small screen', async () => {
    await setWindowWidth(320);
    const home = createSchemeHome('1 rue Haute', { flags: ['low_yield', 'missing_intervals'] });
    await renderScheme('overview', { 'GET /scheme/homes': [home] });

    expect(screen.getByRole('link', { name: /Haute/ })).toHaveTextContent(
      /Missing readingsLow yield/,
    );
  });

  test.each([
    ['production', /10\.0 kWh · 2 min ago/],
    ['tenant', /No access · 2 min ago/],
  ])('shows the value of the sort key %s', async (sortKey, expectedText) => {
    await renderHomes(`overview?sort=${sortKey}`);

    expect(screen.getByRole('link', { name: /Lilas/ })).toHaveTextContent(expectedText);
  });

  test('searches labels without case or accents', async () => {
    await renderHomes();

    await search('EGLISE');

    expect(getHomeLabels()).toEqual(['2 rue de l’Église']);
  });

  test('searches meter ids', async () => {
    await renderHomes();

    await search('fr-0042');

    expect(getHomeLabels()).toEqual(['12 rue des Lilas']);
  });

  test('offers to clear a search without results', async () => {
    await renderHomes();
    await search('avenue');

    await pressControl('button', 'Show all homes');

    expect(getHomeLabels()).toHaveLength(3);
  });

  test('filters by flag', async () => {
    await renderHomes();

    await pressControl('button', 'No data for 24 h · 1');

    expect(getHomeLabels()).toEqual(['30 rue du Moulin']);
  });

  test('lists archived homes under their own filter', async () => {
    await renderHomes();

    await pressControl('button', 'Archived · 1');

    expect(getHomeLabels()).toEqual(['4 rue Haute']);
  });

  test('sorts by the key chosen in the sort sheet', async () => {
    await renderHomes();
    await pressControl('button', 'Sort: Flagged first, ascending');

    await pressControl('radio', 'Self-consumption');

    expect(
      screen.getByRole('button', { name: 'Sort: Self-consumption, ascending' }),
    ).toBeOnTheScreen();
  });

  test('takes an order and a key in one opening of the sort sheet', async () => {
    await renderHomes();
    await pressControl('button', 'Sort: Flagged first, ascending');

    await pressControl('radio', 'Descending');
    await pressControl('radio', 'Production');

    expect(screen.getByRole('button', { name: 'Sort: Production, descending' })).toBeOnTheScreen();
  });

  test('reads the sort from the URL', async () => {
    await renderHomes('overview?sort=label&order=descending');

    expect(getHomeLabels()).toEqual(['30 rue du Moulin', '12 rue des Lilas', '2 rue de l’Église']);
  });

  test('puts the filter of the URL right after All', async () => {
    await renderHomes('overview?filter=archived');

    const chips = screen.getAllByRole('button', { name: /^(All \d|No data for|Archived)/ });
    expect(chips[1]).toHaveTextContent('Archived · 1');
  });

  test('ignores an unknown filter in the URL', async () => {
    await renderHomes('overview?filter=unknown');

    expect(getHomeLabels()).toHaveLength(3);
  });
});

describe('data status', () => {
  async function openRejection(overrides) {
    const rejection = {
      homeId: null,
      homeLabel: null,
      code: 'unknown_meter',
      count: 96,
      lastAt: '2026-06-16T13:30:00+02:00',
      ...overrides,
    };
    await renderScheme('overview', {
      'GET /scheme/homes': HOMES,
      'GET /scheme/status': { ...HEALTHY_STATUS, rejectedCount: 96, rejections: [rejection] },
    });
    await pressControl('button', /96 records rejected/);
  }

  test('gives the date of the latest allocation', async () => {
    await renderScheme('overview');

    expect(screen.getByText('Allocated up to 15 Jun')).toBeOnTheScreen();
  });

  test('warns when the latest allocation is more than 2 days old', async () => {
    const status = { ...HEALTHY_STATUS, latestAllocationAt: '2026-06-12T23:45:00+02:00' };
    await renderScheme('overview', { 'GET /scheme/status': status });

    expect(screen.getByText('No allocation since 12 Jun')).toBeOnTheScreen();
  });

  test('gives the year of an allocation from an earlier year', async () => {
    const status = { ...HEALTHY_STATUS, latestAllocationAt: '2025-07-31T23:45:00+02:00' };
    await renderScheme('overview', { 'GET /scheme/status': status });

    expect(screen.getByText('No allocation since 31 Jul 2025')).toBeOnTheScreen();
  });

  test('names a late allocation beside rejected records', async () => {
    const status = {
      ...HEALTHY_STATUS,
      latestAllocationAt: '2026-06-12T23:45:00+02:00',
      rejectedCount: 3,
    };
    await renderScheme('overview', { 'GET /scheme/status': status });

    expect(screen.getByRole('button', { name: /^Data status/ })).toHaveTextContent(
      '3 records rejected No allocation since 12 Jun',
    );
  });

  test('lists rejected records by meter and reason', async () => {
    await openRejection({ meterId: 'FR-OO42' });

    expect(screen.getByRole('button', { name: /FR-OO42/ })).toHaveTextContent(
      /96 records.*No home has this meter id/,
    );
  });

  test('suggests the home without data that has a similar meter id', async () => {
    await openRejection({ meterId: 'METRE' });

    expect(screen.getByText('Did you mean 30 rue du Moulin (METER)?')).toBeOnTheScreen();
  });

  test('opens a new home for a meter id that resembles no other', async () => {
    await openRejection({ meterId: 'FR-9999' });

    await pressControl('button', /Add a home with this meter id/);

    expect(screen.getByLabelText('Meter id')).toHaveDisplayValue('FR-9999');
  });

  test('stops calling a meter id unknown once a home has it', async () => {
    await openRejection({ meterId: 'FR-0042', homeId: 'home-1', homeLabel: '12 rue des Lilas' });

    expect(screen.getByText(/This home has the meter id now/)).toBeOnTheScreen();
  });
});

describe('polling', () => {
  test('updates the last readings on a screen that stays open', async () => {
    const { server } = await renderScheme('overview?period=month&from=2026-04-01');
    const home = createSchemeHome('1 rue Haute', { lastReadingAt: '2026-06-16T13:46:00+02:00' });
    server.respond({ 'GET /scheme/homes': [home] });

    await advanceTime(POLLING_INTERVAL_MS);

    expect(screen.getByRole('link', { name: /Haute/ })).toHaveTextContent(/1 min ago/);
  });

  test('updates the data status on a screen that stays open', async () => {
    const { server } = await renderHomes();
    server.respond({ 'GET /scheme/status': { ...HEALTHY_STATUS, rejectedCount: 3 } });

    await advanceTime(POLLING_INTERVAL_MS);

    expect(screen.getByText('3 records rejected')).toBeOnTheScreen();
  });

  test('stops in the background', async () => {
    const { server } = await renderHomes();
    await setAppState('background');

    await advanceTime(POLLING_INTERVAL_MS);

    expect(server.getRequests('GET /scheme/homes')).toHaveLength(1);
  });
});

describe('a rotation to the wide layout', () => {
  test('keeps the data status open', async () => {
    await renderHomes();
    await pressControl('button', /^Data status/);

    await setWindowWidth(1180);

    expect(screen.getByText('No record was rejected.')).toBeOnTheScreen();
  });

  test('keeps the sort sheet open', async () => {
    await renderHomes();
    await pressControl('button', 'Sort: Flagged first, ascending');

    await setWindowWidth(1180);

    expect(screen.getByRole('heading', { name: 'Sort homes' })).toBeOnTheScreen();
  });

  test('keeps the search text', async () => {
    await renderHomes();
    await search('lilas');

    await setWindowWidth(1180);

    expect(screen.getByPlaceholderText('Search homes or meters')).toHaveDisplayValue('lilas');
  });

  test('keeps a way back from the Groups tab', async () => {
    await renderHomes('overview?tab=groups');
    await setWindowWidth(1180);

    await pressControl('radio', 'Homes');

    expect(getHomeLabels()).toHaveLength(3);
  });
});

describe('states', () => {
  test('shows skeletons while the homes load', async () => {
    await renderScheme('overview', { 'GET /scheme/homes': () => new Promise(() => {}) });

    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
  });

  test('keeps the rows mounted while another period loads', async () => {
    const { server } = await renderHomes();
    const row = screen.getByRole('link', { name: /Lilas/ });
    server.respond({ 'GET /scheme/homes': () => new Promise(() => {}) });

    await pressControl('radio', 'Year');

    expect(row).toBeOnTheScreen();
  });

  test('guides an empty scheme to its first group and home', async () => {
    await renderScheme('overview', { 'GET /scheme/homes': [], 'GET /groups': [] });

    expect(screen.getByRole('button', { name: 'Create a group' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Add a home' })).toBeOnTheScreen();
  });

  test('reloads the totals and the homes with one Retry', async () => {
    const failure = reply(500, { code: 'internal' });
    const { server } = await renderScheme('overview', {
      'GET /scheme/homes': failure,
      'GET /scheme/history': failure,
    });
    server.respond({ 'GET /scheme/homes': HOMES, 'GET /scheme/history': createHistory() });

    fireEvent.press(screen.getAllByRole('button', { name: 'Retry' })[0]);
    await advanceTime();
    await advanceTime();

    expect(screen.getByText('10.0 kWh')).toBeOnTheScreen();
    expect(getHomeLabels()).toHaveLength(3);
  });

  test('claims no cached data when only the data status is cached', async () => {
    const app = await renderHomes();
    await setDeviceOnline(false);
    await app.restart();

    await pressControl('radio', 'Year');

    expect(screen.queryByText(/^Offline, data from/)).toBeNull();
  });

  test('lists the cached homes after a cold start without a network', async () => {
    const app = await renderHomes();
    await setDeviceOnline(false);

    await app.restart();

    expect(getHomeLabels()).toHaveLength(3);
  });

  test('gives the time of the cached data while offline', async () => {
    await renderHomes();

    await setDeviceOnline(false);

    expect(screen.getByText('Offline, data from 13:42')).toBeOnTheScreen();
  });
});
