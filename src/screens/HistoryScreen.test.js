import { act, fireEvent, screen } from '@testing-library/react-native';

import { preferencesChanged } from '../features/preferences/preferencesSlice';
import { setAppState, setDeviceOnline } from '../testing/device';
import { HOME, TENANT } from '../testing/fixtures';
import { createHistory, ENERGY } from '../testing/historyFixtures';
import { advanceTime, pressButton, renderApp } from '../testing/renderApp';
import { reply } from '../testing/stubServer';

const HISTORY_ROUTE = 'GET /homes/home-1/history';

/** The consumption in kWh is 100 plus the day of the month on which the period starts. */
function respondWithHistory({ params }) {
  const consumptionWh = (100 + Number(params.from.slice(8))) * 1000;
  return createHistory({
    start: `${params.from}T00:00:00+02:00`,
    totals: { energy: { ...ENERGY, consumptionWh } },
  });
}

function renderHistory({ path = 'history', respond = respondWithHistory, user } = {}) {
  return renderApp({ path, user, responses: { [HISTORY_ROUTE]: respond } });
}

async function selectPeriodType(name) {
  fireEvent.press(screen.getByRole('radio', { name }));
  await advanceTime();
}

async function applyTypedRange(from, to) {
  await selectPeriodType('Custom');
  fireEvent.changeText(screen.getByLabelText('Start date'), from);
  fireEvent.changeText(screen.getByLabelText('End date'), to);
  await pressButton('Apply');
}

function getRequestedParams(server) {
  return server.getRequests(HISTORY_ROUTE).map(({ params }) => params);
}

describe('period', () => {
  test('opens on today', async () => {
    await renderHistory();

    expect(screen.getByText('Tuesday 16 June')).toBeOnTheScreen();
  });

  test('stops the next arrow at the current period', async () => {
    await renderHistory();

    expect(screen.getByRole('button', { name: 'Next period' })).toBeDisabled();
  });

  test('requests a year by month', async () => {
    const { server } = await renderHistory();

    await selectPeriodType('Year');

    expect(getRequestedParams(server)).toContainEqual({
      from: '2026-01-01',
      to: '2026-12-31',
      level: 'month',
    });
  });

  test('shows the new day when backgrounded at 23:50 and resumed at 07:00', async () => {
    jest.setSystemTime(Date.parse('2026-06-16T23:50:00+02:00'));
    await renderHistory();
    await setAppState('background');
    jest.setSystemTime(Date.parse('2026-06-17T07:00:00+02:00'));

    await setAppState('active');
    await advanceTime();

    expect(screen.getByText('Wednesday 17 June')).toBeOnTheScreen();
    expect(screen.getByText('117 kWh')).toBeOnTheScreen();
  });

  test('opens the month of a tapped bar', async () => {
    await renderHistory({ path: 'history?period=year' });

    await pressButton(/^January 2026, 101 kWh/);

    expect(screen.getByRole('radio', { name: 'Month' })).toBeChecked();
    expect(screen.getByText('January 2026')).toBeOnTheScreen();
  });

  test('returns to the year on Back after a drill-down', async () => {
    await renderHistory({ path: 'history?period=year' });
    await pressButton(/^January 2026, 101 kWh/);

    await pressButton('Back');

    expect(screen.getByRole('radio', { name: 'Year' })).toBeChecked();
  });
});

describe('custom range', () => {
  test('applies a range picked on the calendar', async () => {
    await renderHistory();

    await selectPeriodType('Custom');
    await pressButton('Wednesday 3 June 2026');
    await pressButton('Friday 12 June 2026');
    await pressButton('Apply');

    expect(screen.getByText('3 Jun – 12 Jun')).toBeOnTheScreen();
  });

  test('refuses four years with a message and no request', async () => {
    const { server } = await renderHistory();
    const requestCount = server.requests.length;

    await applyTypedRange('01/01/2022', '31/12/2025');

    expect(screen.getByText('Choose a range of 3 years or less.')).toBeOnTheScreen();
    expect(server.requests).toHaveLength(requestCount);
  });

  test('reports only the length of a long range that ends in the future', async () => {
    await renderHistory();

    await applyTypedRange('01/01/2024', '31/12/2027');

    expect(screen.getByRole('alert')).toHaveTextContent('Choose a range of 3 years or less.');
  });

  test('shows no error between the two taps that correct a refused range', async () => {
    await renderHistory();
    await applyTypedRange('01/01/2022', '31/12/2025');

    await pressButton(/15 December 2025/);

    expect(screen.queryByRole('alert')).toBeNull();
  });

  test('moves the calendar to the month of a typed date', async () => {
    await renderHistory();
    await selectPeriodType('Custom');

    fireEvent.changeText(screen.getByLabelText('Start date'), '14/02/2025');

    expect(screen.getByText('February 2025')).toBeOnTheScreen();
  });

  test('refuses a date that does not exist', async () => {
    await renderHistory();

    await applyTypedRange('31/02/2026', '10/03/2026');

    expect(screen.getByText('Enter a valid date (DD/MM/YYYY).')).toBeOnTheScreen();
  });
});

describe('loading', () => {
  /** Delays the response for the period that starts on `from` until `release` is called. */
  function delayResponse(from) {
    let release;
    const released = new Promise((resolve) => {
      release = resolve;
    });
    async function respond(request) {
      if (request.params.from === from) await released;
      return respondWithHistory(request);
    }
    return { respond, release };
  }

  test('keeps the old figures while the next period loads', async () => {
    await renderHistory({ respond: delayResponse('2026-06-01').respond });

    await selectPeriodType('Month');

    expect(screen.getByText('116 kWh')).toBeOnTheScreen();
  });

  test('never replaces the current period with a slow earlier reply', async () => {
    const { respond, release } = delayResponse('2026-06-01');
    await renderHistory({ respond });
    await selectPeriodType('Month');
    await selectPeriodType('Week');

    release();
    await advanceTime();

    expect(screen.getByText('115 kWh')).toBeOnTheScreen();
  });

  test('offers Retry after a server error', async () => {
    const { server } = await renderHistory({ respond: reply(500, { code: 'internal' }) });
    server.respond({ [HISTORY_ROUTE]: respondWithHistory });

    fireEvent.press(screen.getAllByRole('button', { name: 'Retry' })[0]);
    await advanceTime();

    expect(screen.getByText('116 kWh')).toBeOnTheScreen();
  });
});

describe('polling', () => {
  const POLLING_INTERVAL_MS = 5 * 60_000;

  test('shows readings that arrive while today is on screen', async () => {
    const { server } = await renderHistory();
    server.respond({ [HISTORY_ROUTE]: createHistory() });

    await advanceTime(POLLING_INTERVAL_MS);

    expect(screen.getByText('8.0 kWh')).toBeOnTheScreen();
  });

  test('does not poll a past period', async () => {
    const { server } = await renderHistory({ path: 'history?period=day&from=2026-06-10' });
    const requestCount = getRequestedParams(server).length;

    await advanceTime(POLLING_INTERVAL_MS);

    expect(getRequestedParams(server)).toHaveLength(requestCount);
  });

  test('does not poll in the background', async () => {
    const { server } = await renderHistory();
    await setAppState('background');
    const requestCount = getRequestedParams(server).length;

    await advanceTime(POLLING_INTERVAL_MS);

    expect(getRequestedParams(server)).toHaveLength(requestCount);
  });
});

describe('offline', () => {
  test('shows the prefetched previous period', async () => {
    await renderHistory();
    await setDeviceOnline(false);

    await pressButton('Previous period');

    expect(screen.getByText('115 kWh')).toBeOnTheScreen();
  });

  test("says that a period is not cached, without another period's figures", async () => {
    await renderHistory();
    await setDeviceOnline(false);

    await selectPeriodType('Year');

    expect(screen.getByText(/^This period is not saved on this device/)).toBeOnTheScreen();
    expect(screen.queryByText('116 kWh')).toBeNull();
  });

  test('keeps an opened period in the offline cache ahead of later prefetches', async () => {
    const app = await renderHistory();
    await pressButton('Previous period');
    // With their prefetches, these 11 periods add 22 reads to a cache that keeps 20.
    for (let year = 2015; year <= 2025; year += 1) {
      await applyTypedRange(`10/06/${year}`, `10/06/${year}`);
    }
    await setDeviceOnline(false);

    await app.restart('history?period=day&from=2026-06-15');

    expect(screen.getByText('115 kWh')).toBeOnTheScreen();
  });

  test('shows the last history under a banner after a cold start', async () => {
    const app = await renderHistory();
    await setDeviceOnline(false);

    await app.restart();

    expect(screen.getByText('Offline, data from 13:42')).toBeOnTheScreen();
    expect(screen.getByText('116 kWh')).toBeOnTheScreen();
  });
});

describe('tenancy', () => {
  const user = { ...TENANT, home: { ...HOME, historyFrom: '2026-06-10' } };

  test('names the day on which the history starts', async () => {
    await renderHistory({ path: 'history?period=month', user });

    expect(screen.getByText('Your history starts on 10 June 2026.')).toBeOnTheScreen();
  });

  test('stops the previous arrow at the start of the tenancy', async () => {
    await renderHistory({ path: 'history?period=month', user });

    expect(screen.getByRole('button', { name: 'Previous period' })).toBeDisabled();
  });

  test('disables the calendar days before the tenancy', async () => {
    await renderHistory({ user });

    await selectPeriodType('Custom');

    expect(screen.getByRole('button', { name: 'Tuesday 9 June 2026' })).toBeDisabled();
  });

  test('tells a tenant without a home that it is not linked', async () => {
    await renderHistory({ user: { ...TENANT, homeId: null, home: null } });

    expect(screen.getByText(/Your home is not linked yet/)).toBeOnTheScreen();
  });
});

test('reads the bars in average kW when that is the chart unit', async () => {
  const { store } = await renderHistory();

  act(() => store.dispatch(preferencesChanged({ chartUnit: 'kW' })));

  expect(screen.getByRole('button', { name: /^00:00–01:00, 116 kW average/ })).toBeOnTheScreen();
});
