import { fireEvent, screen } from '@testing-library/react-native';

import {
  createBucket,
  createHistory,
  ENERGY,
  NO_READINGS,
  PENDING_ENERGY,
  ZERO_ENERGY,
} from '../../../testing/historyFixtures';
import { renderWithProviders } from '../../../testing/renderWithProviders';
import { HistoryReport } from './HistoryReport';

const DAY = { scope: 'home', from: '2026-06-16', to: '2026-06-16', level: 'hour' };
const PENDING_TOTALS = { energy: PENDING_ENERGY, pendingIntervalCount: 4 };
const HIDDEN = { includeHiddenElements: true };

function renderReport(historyOverrides, audience = 'tenant') {
  const read = { status: 'ready', data: { ...DAY, ...createHistory(historyOverrides) } };
  return renderWithProviders(
    <HistoryReport read={read} audience={audience} onDrillDown={jest.fn()} />,
  );
}

function getRow(name) {
  return screen.getByRole('listitem', { name });
}

function fireChartLayout() {
  for (const chart of screen.getAllByLabelText(/^(Consumption|Production) chart$/)) {
    fireEvent(chart, 'layout', { nativeEvent: { layout: { width: 332 } } });
  }
}

describe('totals', () => {
  test('shows the self-consumption rate', async () => {
    await renderReport();

    expect(screen.getByRole('button', { name: /^Self-consumption 60 %/ })).toBeOnTheScreen();
  });

  test('lists a series with its energy and its percentage', async () => {
    await renderReport();

    expect(getRow('Grid')).toHaveTextContent('Grid2.0 kWh25 %');
  });

  test('shows no battery for a home without storage', async () => {
    await renderReport({ hasStorage: false });

    expect(screen.queryByText('Battery')).toBeNull();
  });

  test('shows the scheme surplus on the battery card', async () => {
    await renderReport();

    expect(getRow('Exported, not used by the scheme')).toHaveTextContent(/1\.5 kWh/);
  });

  test('includes the battery in the direct self-consumption shown to an operator', async () => {
    await renderReport({}, 'operator');

    expect(getRow('Direct self-consumption')).toHaveTextContent(/5\.2 kWh/);
  });

  test('compares each chart with the previous period', async () => {
    await renderReport({
      from: '2026-05-01',
      to: '2026-05-31',
      level: 'day',
      comparison: { ...ENERGY, productionWh: 8000 },
    });

    expect(screen.getByText('▲ 25 % on April')).toBeOnTheScreen();
  });

  test('gives the comparison a spoken label without the arrow', async () => {
    await renderReport({ comparison: { ...ENERGY, consumptionWh: 10_000 } });

    expect(screen.getByLabelText(/^Down 20\s% on the day before$/)).toBeOnTheScreen();
  });

  test('makes no comparison with a previous total of zero', async () => {
    await renderReport({ comparison: ZERO_ENERGY });

    expect(screen.queryByText(/the day before/)).toBeNull();
  });
});

describe('allocation', () => {
  test('shows a pending scheme share without an amount', async () => {
    await renderReport({ totals: PENDING_TOTALS });

    expect(getRow('Scheme share')).toHaveTextContent('Scheme sharepending');
  });

  test('lists the whole export while its split is pending', async () => {
    await renderReport({ totals: PENDING_TOTALS });

    expect(getRow('Exported, split pending')).toHaveTextContent(/4\.0 kWh40 %/);
  });

  test('lists no pending export when the pending intervals exported nothing', async () => {
    await renderReport({ totals: { pendingIntervalCount: 1 } });

    expect(screen.queryByText('Exported, split pending')).toBeNull();
  });

  test('shows the allocated amount of a partly pending share', async () => {
    await renderReport({ totals: { pendingIntervalCount: 1 } });

    expect(getRow('Scheme share')).toHaveTextContent(/partly pending0\.80 kWh/);
  });

  test('marks self-sufficiency as provisional while an allocation is due', async () => {
    await renderReport({ totals: { pendingIntervalCount: 1 } });

    expect(
      screen.getByRole('button', { name: /^Self-sufficiency.*provisional$/ }),
    ).toBeOnTheScreen();
  });
});

describe('missing readings', () => {
  test('counts the missing intervals in a footnote', async () => {
    await renderReport({ totals: { readingCount: 88, missingIntervalCount: 8 } });

    expect(
      screen.getByText('8 of 96 quarter-hours are missing from these totals.'),
    ).toBeOnTheScreen();
  });

  test('shows an empty state for a period without readings', async () => {
    await renderReport({ totals: { ...NO_READINGS, missingIntervalCount: 96 } });

    expect(screen.getByText(/^Your meter sent nothing/)).toBeOnTheScreen();
  });

  test('shows no footnote on totals when there are no totals', async () => {
    await renderReport({ totals: { ...NO_READINGS, missingIntervalCount: 96 } });

    expect(screen.queryByText(/missing from these totals/)).toBeNull();
  });

  test('charts a period of zeros', async () => {
    await renderReport({ totals: { energy: ZERO_ENERGY } });

    expect(screen.getAllByRole('button', { name: /^12:00–13:00, 0\.0 kWh/ })).toHaveLength(2);
  });
});

describe('bars', () => {
  const twoHours = [
    createBucket('2026-06-16T12:00:00+02:00'),
    createBucket('2026-06-16T13:00:00+02:00', { ...NO_READINGS, missingIntervalCount: 4 }),
  ];

  test('gives a bar a spoken label with every series', async () => {
    await renderReport();

    const name = '12:00–13:00, 8.0 kWh, Direct solar 4.0, Battery 1.2, Scheme share 0.80, Grid 2.0';
    expect(screen.getByRole('button', { name })).toBeOnTheScreen();
  });

  test('tells the two 02:00 bars of the autumn DST day apart', async () => {
    await renderReport({
      buckets: [
        createBucket('2025-10-26T02:00:00+02:00'),
        createBucket('2025-10-26T02:00:00+01:00'),
      ],
    });

    expect(
      screen.getByRole('button', { name: /^02:00–03:00 \(winter time\), 8\.0/ }),
    ).toBeOnTheScreen();
  });

  test('labels the value axis with its unit and three ticks', async () => {
    await renderReport();

    fireChartLayout();

    const svgTexts = screen.UNSAFE_getAllByType('RNSVGTSpan').map(({ props }) => props.content);
    expect(svgTexts.slice(0, 4)).toEqual(['kWh', '0', '4', '8']);
  });

  test('draws a grid line at each tick of the value axis', async () => {
    await renderReport();

    fireChartLayout();

    expect(screen.UNSAFE_getAllByType('RNSVGLine')).toHaveLength(6);
  });

  test('shows the tooltip of an hour on a tap', async () => {
    await renderReport();

    fireEvent.press(screen.getByRole('button', { name: /^12:00–13:00, 8\.0 kWh/ }));

    expect(screen.getByText('12:00–13:00 · 8.0 kWh', HIDDEN)).toBeOnTheScreen();
  });

  test('hides the tooltip on a second tap', async () => {
    await renderReport();
    const bar = screen.getByRole('button', { name: /^12:00–13:00, 8\.0 kWh/ });
    fireEvent.press(bar);

    fireEvent.press(bar);

    expect(screen.queryByTestId('chart-tooltip', HIDDEN)).toBeNull();
  });

  test('keeps the tooltip when the chart is resized', async () => {
    await renderReport();
    fireEvent.press(screen.getByRole('button', { name: /^12:00–13:00, 8\.0 kWh/ }));

    fireChartLayout();

    expect(screen.getByText('12:00–13:00 · 8.0 kWh', HIDDEN)).toBeOnTheScreen();
  });

  test('moves the tooltip with a finger that holds and slides', async () => {
    await renderReport({ buckets: twoHours });
    fireChartLayout();
    const bar = screen.getByRole('button', { name: /^12:00–13:00, 8\.0 kWh/ });

    fireEvent(bar, 'longPress', { nativeEvent: { pageX: 100 } });
    fireEvent(screen.getByLabelText('Consumption chart'), 'responderMove', {
      nativeEvent: { pageX: 250 },
    });

    expect(screen.getByText('13:00–14:00 · no data', HIDDEN)).toBeOnTheScreen();
  });
});

describe('explanations', () => {
  test('explains a rate on a tap', async () => {
    await renderReport();

    fireEvent.press(screen.getByRole('button', { name: /^Self-sufficiency/ }));

    expect(screen.getByText(/^The part of the electricity used that came from/)).toBeOnTheScreen();
  });

  test('gives the two amounts of a rate in its explanation', async () => {
    await renderReport();

    fireEvent.press(screen.getByRole('button', { name: /^Self-consumption/ }));

    expect(screen.getByText('6.0 kWh used at home, out of 10.0 kWh produced.')).toBeOnTheScreen();
  });

  test('explains why a period without production has no rate', async () => {
    await renderReport({ totals: { energy: ZERO_ENERGY, selfConsumptionRate: null } });

    fireEvent.press(screen.getByRole('button', { name: /^Self-consumption/ }));

    expect(screen.getByText(/^The panels produced nothing/)).toBeOnTheScreen();
  });

  test('explains the series of a chart on a tap', async () => {
    await renderReport();

    fireEvent.press(screen.getByRole('button', { name: 'About the consumption chart' }));

    expect(screen.getByText('Electricity bought from the energy supplier.')).toBeOnTheScreen();
  });
});
