import { getParisDate, getParisMidnight, getParisMinuteOfDay } from './paris';

test.each([
  ['2026-05-31T21:59:59Z', '2026-05-31'],
  ['2026-05-31T22:00:00Z', '2026-06-01'],
  ['2025-12-31T23:00:00Z', '2026-01-01'],
])('dates %s as %s in Paris', (instant, expected) => {
  expect(getParisDate(instant)).toBe(expected);
});

test.each([
  ['midnight', '2026-05-31T22:00:00Z', 0],
  ['the minute before summer time', '2026-03-29T00:59:00Z', 119],
  ['the first minute of summer time', '2026-03-29T01:00:00Z', 180],
  ['the first 02:30 in autumn', '2026-10-25T00:30:00Z', 150],
  ['the second 02:30 in autumn', '2026-10-25T01:30:00Z', 150],
  ['a clock time that Los Angeles skips', '2026-03-08T01:30:00Z', 150],
])('returns the Paris minute of day at %s', (_, instant, expected) => {
  expect(getParisMinuteOfDay(instant)).toBe(expected);
});

test.each([
  ['2026-03-29', '2026-03-28T23:00:00Z'],
  ['2026-03-30', '2026-03-29T22:00:00Z'],
  ['2026-10-25', '2026-10-24T22:00:00Z'],
  ['2026-10-26', '2026-10-25T23:00:00Z'],
])('starts %s at %s', (localDate, expected) => {
  expect(getParisMidnight(localDate)).toBe(Date.parse(expected));
});
