import { createDateFormatters } from '../../../shared/format/dates';
import { createNumberFormatters } from '../../../shared/format/numbers';
import { addLocalDays } from '../../../shared/time';
import { getAxisMaximum, getTimeTicks, getValueTicks } from './axes';

const format = { ...createDateFormatters('en'), ...createNumberFormatters('en') };

function createDayHistory(from, dayCount) {
  const dates = Array.from({ length: dayCount }, (_, index) => addLocalDays(from, index));
  const buckets = dates.map((date) => ({ start: `${date}T00:00:00+02:00` }));
  return { level: 'day', from, to: dates.at(-1), buckets };
}

test.each([
  [0, 1000],
  [6, 10],
  [2000, 2000],
  [2001, 2400],
  [8_100_000, 10_000_000],
])('rounds a largest total of %i up to an axis maximum of %i', (total, expected) => {
  expect(getAxisMaximum([{ total: null }, { total }])).toBe(expected);
});

test.each([
  [10, ['0', '0.005', '0.01']],
  [8_000_000, ['0', '4,000', '8,000']],
  [160_000_000, ['0', '80k', '160k']],
])('labels a value axis of %i Wh as %p', (axisMaximum, expected) => {
  expect(getValueTicks(axisMaximum, format).map(({ label }) => label)).toEqual(expected);
});

test('labels every seventh day of a month', () => {
  const ticks = getTimeTicks(createDayHistory('2026-05-01', 31), 290, format);

  expect(ticks.map(({ label }) => label)).toEqual(['1', '8', '15', '22', '29']);
});

test('labels only as many days of a custom range as fit', () => {
  const ticks = getTimeTicks(createDayHistory('2026-04-10', 60), 220, format);

  expect(ticks.map(({ label }) => label)).toEqual(['22 Apr', '9 May', '26 May']);
});

test('centers the labels of a custom range on the plot', () => {
  const ticks = getTimeTicks(createDayHistory('2026-04-01', 37), 222, format);

  expect(ticks.map(({ index }) => index)).toEqual([7, 18, 29]);
});

test('puts no label on the last bucket when labels are two buckets wide', () => {
  const ticks = getTimeTicks(createDayHistory('2026-04-10', 12), 440, format);

  expect(ticks.at(-1).label).toBe('19 Apr');
});
