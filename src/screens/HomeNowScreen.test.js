import { act, fireEvent, screen } from '@testing-library/react-native';

import { hideToast } from '../shared/ui';
import { setDeviceOnline, setWindowWidth } from '../testing/device';
import { HOME, TENANT, WASHER } from '../testing/fixtures';
import { createHistory } from '../testing/historyFixtures';
import {
  createSnapshot,
  createSurplusProfile,
  createTodayHistory,
  renderHomeNow,
} from '../testing/homeNow';
import { advanceTime, pressButton } from '../testing/renderApp';
import { NETWORK_ERROR, reply } from '../testing/stubServer';

const OVEN = { id: 'appliance-2', name: 'Oven', powerW: 3000, cycleMin: 45 };
const TENANT_WITHOUT_STORAGE = { ...TENANT, home: { ...HOME, hasStorage: false } };
const FRENCH_TENANT = { ...TENANT, locale: 'fr', isLocaleChosen: true };
const SURPLUS_PROFILE_W = createSurplusProfile({ startHour: 12.25, endHour: 13.75 });

/** Hides the toast first, because its own Retry refetches every read. */
async function pressCardRetry() {
  await act(async () => hideToast());
  await pressButton('Retry');
}

describe('header', () => {
  test.each([
    ['2026-06-16T13:40:00+02:00', 'Dernier relevé à 13:40'],
    ['2026-06-13T23:25:00+02:00', 'Dernier relevé le 13 juin, 23:25'],
  ])('words a reading of %s in French as "%s"', async (at, expectedText) => {
    await renderHomeNow({ live: createSnapshot({ at }), user: FRENCH_TENANT });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test.each([
    ['Waiting for a reading', null],
    ['No live data', reply(500)],
    ['Loading…', () => new Promise(() => {})],
  ])('reads "%s" for the matching response without a snapshot', async (expectedText, live) => {
    await renderHomeNow({ live });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});

describe('figures', () => {
  test.each(['Solar 3.0 kW', 'Home 0.8 kW', 'Surplus 2.2 kW'])('shows %s', async (name) => {
    await renderHomeNow();

    expect(screen.getByRole('button', { name })).toBeOnTheScreen();
  });

  test("captions a surplus that includes the battery's 500 W", async () => {
    await renderHomeNow({ live: createSnapshot({ socPct: 95 }) });

    expect(screen.getByText(/^Surplus includes 0.5 kW/)).toBeOnTheScreen();
  });

  test('ignores socPct for a home without storage', async () => {
    await renderHomeNow({ live: createSnapshot({ socPct: 95 }), user: TENANT_WITHOUT_STORAGE });

    expect(screen.getByRole('button', { name: 'Surplus 2.2 kW' })).toBeOnTheScreen();
  });
});

describe('indicator', () => {
  test.each([
    [2800, 'Good'],
    [2799, 'Marginal'],
    [1800, 'Marginal'],
    [1799, 'Wait'],
  ])('rates pvW %i as %s for the default 2,000 W', async (pvW, name) => {
    await renderHomeNow({ live: createSnapshot({ pvW }) });

    expect(screen.getByRole('heading', { name })).toBeOnTheScreen();
  });

  test('gives no production, not night, as the reason for Wait in daylight', async () => {
    await renderHomeNow({ live: createSnapshot({ pvW: 0 }) });

    expect(screen.getByText('Your panels are not producing.')).toBeOnTheScreen();
  });

  test('uses the first appliance until another is picked', async () => {
    await renderHomeNow({ appliances: [OVEN, WASHER] });

    expect(screen.getByText('3.0 kW needed')).toBeOnTheScreen();
  });

  test('remembers the picked appliance after a restart', async () => {
    const app = await renderHomeNow({ appliances: [WASHER, OVEN] });
    await pressButton('Washer');
    fireEvent.press(screen.getByRole('radio', { name: /Oven/ }));

    await app.restart();

    expect(screen.getByRole('button', { name: 'Oven' })).toBeOnTheScreen();
  });

  test('shows the usual window of the appliance', async () => {
    await renderHomeNow({ appliances: [WASHER], insights: { surplusProfileW: SURPLUS_PROFILE_W } });

    expect(screen.getByText('Usually best')).toBeOnTheScreen();
    expect(screen.getByText('12:15 – 13:45')).toBeOnTheScreen();
  });

  test('recommends a window of two hours without an appliance', async () => {
    const surplusProfileW = createSurplusProfile({ startHour: 14, endHour: 16 });

    await renderHomeNow({ insights: { surplusProfileW } });

    expect(screen.getByText('14:00 – 16:00')).toBeOnTheScreen();
  });

  test('says tomorrow once the window has passed', async () => {
    await renderHomeNow({ appliances: [WASHER], insights: { surplusProfileW: SURPLUS_PROFILE_W } });

    await advanceTime(4 * 60_000);

    expect(screen.getByText('Usually best tomorrow')).toBeOnTheScreen();
  });
});

describe('cards', () => {
  test("shows the battery's charge", async () => {
    await renderHomeNow();

    expect(screen.getByRole('progressbar', { name: 'Battery charge' })).toHaveAccessibilityValue({
      now: 50,
    });
  });

  test("shows today's scheme surplus on the battery card", async () => {
    await renderHomeNow();

    expect(screen.getByText('2.3 kWh')).toBeOnTheScreen();
  });

  test('shows no battery for a home without storage', async () => {
    await renderHomeNow({ user: TENANT_WITHOUT_STORAGE });

    expect(screen.getByText('7.2 kWh used')).toBeOnTheScreen();
    expect(screen.queryByText('Battery')).toBeNull();
  });

  test("marks today's scheme share as pending without an allocation", async () => {
    await renderHomeNow({ history: createTodayHistory({ pendingIntervalCount: 54 }) });

    expect(screen.getByRole('button', { name: /Today so far/ })).toHaveTextContent(
      /Scheme share\s*pending/,
    );
  });

  test("shows the scheme's spare power", async () => {
    await renderHomeNow({ insights: { schemeSurplusW: 148_000 } });

    expect(screen.getByText('The scheme has 148 kW to spare')).toBeOnTheScreen();
  });

  test("hides the scheme's spare power offline", async () => {
    await renderHomeNow({ insights: { schemeSurplusW: 148_000 } });

    await setDeviceOnline(false);

    expect(screen.queryByText(/to spare/)).toBeNull();
  });

  test('counts the appliances that can run now', async () => {
    await renderHomeNow({ appliances: [WASHER, OVEN] });

    expect(screen.getByText('1 can run now')).toBeOnTheScreen();
  });
});

describe('a change to the wide layout', () => {
  test.each([
    ['the appliance picker', 'Washer', 'Choose an appliance'],
    ['the explanation of the figures', /^Solar/, 'Your power right now'],
    ["the explanation of today's series", /^Today so far/, /^The electricity used since midnight/],
  ])('keeps %s open', async (_, buttonName, sheetText) => {
    await renderHomeNow({ appliances: [WASHER] });
    await pressButton(buttonName);

    await setWindowWidth(1024);
    await advanceTime();

    expect(screen.getByText(sheetText)).toBeOnTheScreen();
  });

  test("keeps today's figures offline", async () => {
    await renderHomeNow();
    await setDeviceOnline(false);

    await setWindowWidth(1024);
    await advanceTime();

    expect(screen.getByText('7.2 kWh used')).toBeOnTheScreen();
  });
});

describe('states', () => {
  test.each([
    ['2026-06-16T11:22:00Z', 'Stale data: no reading for 20 minutes.'],
    ['2026-06-16T09:42:00Z', 'Stale data: no reading for 2 hours.'],
    ['2026-06-14T11:42:00Z', 'Stale data: no reading for 2 days. Tell your housing operator.'],
  ])('warns of a snapshot of %s with "%s"', async (at, expectedText) => {
    await renderHomeNow({ live: createSnapshot({ at }) });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('shows no stale banner for a snapshot under 15 minutes old', async () => {
    await renderHomeNow({ live: createSnapshot({ at: '2026-06-16T11:27:30Z' }) });

    expect(screen.queryByText(/^Stale data/)).toBeNull();
  });

  test('shows the stale banner on a timer, without a new request', async () => {
    const { server } = await renderHomeNow({
      live: createSnapshot({ at: '2026-06-16T11:27:30Z' }),
    });

    await advanceTime(45_000);

    expect(screen.getByText('Stale data: no reading for 15 minutes.')).toBeOnTheScreen();
    expect(server.getRequests('GET /homes/home-1/live')).toHaveLength(1);
  });

  test('shows no stale banner while an old cached snapshot is refetched', async () => {
    const app = await renderHomeNow();
    app.server.respond({ 'GET /homes/home-1/live': () => new Promise(() => {}) });
    jest.setSystemTime(Date.parse('2026-06-16T15:00:00Z'));

    await app.restart();

    expect(screen.getByText(/^As of 13:42/)).toBeOnTheScreen();
    expect(screen.queryByText(/^Stale data/)).toBeNull();
  });

  test('words a stale state in the past tense', async () => {
    await renderHomeNow({ live: createSnapshot({ at: '2026-06-16T11:22:00Z' }) });

    expect(screen.getByRole('heading', { name: 'Was good' })).toBeOnTheScreen();
    expect(screen.getByText('As of 13:22. Solar covered it.')).toBeOnTheScreen();
  });

  test('opens from the cache after an offline cold start', async () => {
    const app = await renderHomeNow();
    await setDeviceOnline(false);

    await app.restart();

    expect(screen.getByText('Offline, data from 13:42')).toBeOnTheScreen();
    expect(screen.getByText(/^As of 13:42/)).toBeOnTheScreen();
  });

  test("makes History's Day view available offline", async () => {
    await renderHomeNow({ history: createHistory() });
    await setDeviceOnline(false);

    await pressButton(/^History/);

    expect(screen.getByText('10.0 kWh')).toBeOnTheScreen();
  });

  test('shows no zeros without a snapshot', async () => {
    await renderHomeNow({ live: null });

    expect(screen.getByText('No live reading yet')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Solar —' })).toBeOnTheScreen();
  });

  test('recovers from a server error on Retry', async () => {
    const { server } = await renderHomeNow({ live: reply(500, { code: 'internal' }) });
    server.respond({ 'GET /homes/home-1/live': createSnapshot() });

    await pressCardRetry();

    expect(screen.getByRole('heading', { name: 'Good' })).toBeOnTheScreen();
  });

  test("reloads today's figures on the indicator's Retry", async () => {
    const { server } = await renderHomeNow({ live: reply(500), history: reply(500) });
    server.respond({ 'GET /homes/home-1/history': createTodayHistory() });

    await pressCardRetry();

    expect(screen.getByText('7.2 kWh used')).toBeOnTheScreen();
  });

  test("offers Retry when only today's figures failed", async () => {
    const { server } = await renderHomeNow({ history: reply(500) });
    server.respond({ 'GET /homes/home-1/history': createTodayHistory() });

    await pressCardRetry();

    expect(screen.getByText('7.2 kWh used')).toBeOnTheScreen();
  });

  test.each([
    ['a 500', reply(500), 'Today’s figures could not be loaded.'],
    ['a network error', NETWORK_ERROR, /They load once the connection is back/],
  ])("explains today's missing figures after %s", async (_, history, expectedText) => {
    await renderHomeNow({ history });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('tells a tenant without a home whom to contact', async () => {
    await renderHomeNow({ user: { ...TENANT, homeId: null, home: null } });

    expect(
      screen.getByText('Your home is not linked yet, contact your housing operator.'),
    ).toBeOnTheScreen();
  });
});

test('the indicator opens the appliance form when none is saved', async () => {
  await renderHomeNow();

  await pressButton('2,000 W appliance');

  expect(screen.getByRole('heading', { name: 'New appliance' })).toBeOnTheScreen();
});

test('the indicator opens Appliances when the list could not be loaded', async () => {
  await renderHomeNow({ appliances: reply(500) });

  await pressButton('2,000 W appliance');

  expect(screen.getByRole('heading', { name: 'Appliances' })).toBeOnTheScreen();
});
