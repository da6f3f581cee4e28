import {
  changePeriodType,
  clampDate,
  getPeriod,
  getPeriodLevel,
  getRangeErrorCode,
  getRangePeriod,
  shiftPeriod,
} from './period';

const TODAY = '2026-06-16';

test('starts the week of a Sunday on the Monday before it', () => {
  expect(getPeriod('week', '2026-01-04')).toMatchObject({ from: '2025-12-29', to: '2026-01-04' });
});

test('ends February on the 29th in a leap year', () => {
  expect(getPeriod('month', '2024-02-10').to).toBe('2024-02-29');
});

test('steps from March back to the whole of February', () => {
  expect(shiftPeriod(getPeriod('month', '2026-03-31'), -1)).toEqual({
    type: 'month',
    from: '2026-02-01',
    to: '2026-02-28',
  });
});

test('moves a custom range by its own length', () => {
  const period = { type: 'custom', from: '2026-05-01', to: '2026-05-10' };

  expect(shiftPeriod(period, 1)).toEqual({ type: 'custom', from: '2026-05-11', to: '2026-05-20' });
});

test('keeps a three-year range valid when it moves off a leap day', () => {
  const period = { type: 'custom', from: '2024-01-01', to: '2026-12-31' };

  expect(getRangeErrorCode(shiftPeriod(period, -1))).toBeNull();
});

test('stays around today when the type of the current period changes', () => {
  expect(changePeriodType(getPeriod('year', TODAY), 'day', TODAY).from).toBe(TODAY);
});

test('goes to the start of a past period when its type changes', () => {
  expect(changePeriodType(getPeriod('month', '2026-03-20'), 'day', TODAY).from).toBe('2026-03-01');
});

test('goes to minDate when a past period starts before it', () => {
  const year = getPeriod('year', '2025-01-01');

  expect(changePeriodType(year, 'day', TODAY, '2025-04-12').from).toBe('2025-04-12');
});

test.each([
  ['2023-06-16', '2026-06-15', null],
  ['2023-06-16', '2026-06-16', 'tooLong'],
  ['2026-06-16', '2026-06-16', null],
  ['2026-06-16', '2026-06-15', 'reversed'],
])('validates the range %s to %s as %p', (from, to, expected) => {
  expect(getRangeErrorCode({ from, to })).toBe(expected);
});

test.each([
  ['2026-01-01', 'hour'],
  ['2026-01-02', 'day'],
  ['2026-03-03', 'day'],
  ['2026-03-04', 'month'],
])('charts 2026-01-01 to %s by %s', (to, expected) => {
  expect(getPeriodLevel({ type: 'custom', from: '2026-01-01', to })).toBe(expected);
});

test.each([
  ['2026-04-30', '2026-05-01'],
  ['2026-05-18', '2026-05-18'],
  ['2026-06-01', '2026-05-31'],
])('clamps %s to %s within May', (localDate, expected) => {
  expect(clampDate(localDate, '2026-05-01', '2026-05-31')).toBe(expected);
});

test('charts a day by quarter-hour in the wide layout', () => {
  expect(getPeriodLevel(getPeriod('day', TODAY), true)).toBe('interval');
});

test.each([
  ['2026-05-01', '2026-05-31', 'month'],
  ['2026-05-01', '2026-05-30', 'custom'],
])('identifies %s to %s as a %s period', (from, to, expected) => {
  expect(getRangePeriod({ from, to }).type).toBe(expected);
});
