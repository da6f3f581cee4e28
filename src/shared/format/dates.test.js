import { i18n } from '../i18n';
import { createDateFormatters, parseTypedDate } from './dates';

const NOW = Date.parse('2026-06-16T13:42:00+02:00');
const english = createDateFormatters('en', i18n.getFixedT('en', 'format'));
const french = createDateFormatters('fr', i18n.getFixedT('fr', 'format'));

test('writes the day before the month in English', () => {
  expect(english.formatDate('2026-06-16', 'weekday')).toBe('Tuesday 16 June');
});

test('writes the first of a month as an ordinal in French', () => {
  expect(french.formatDate('2026-06-01')).toBe('1er juin 2026');
});

test('shows only the clock time of an instant of today', () => {
  expect(english.formatInstant('2026-06-15T22:05:00Z', NOW)).toBe('00:05');
});

test('adds the date to an instant of another day', () => {
  expect(english.formatInstant('2026-06-15T12:05:00Z', NOW)).toBe('15 Jun, 14:05');
});

test.each([
  ['2026-06-16T13:44:00+02:00', 'just now'],
  ['2026-06-16T13:40:00+02:00', '2 min ago'],
  ['2026-06-15T12:42:00+02:00', '25 h ago'],
  ['2026-06-12T13:00:00+02:00', '4 days ago'],
  ['2017-07-31T13:00:00+02:00', '31 Jul 2017'],
])('describes the age of %s as "%s"', (instant, expected) => {
  expect(english.formatAge(instant, NOW)).toBe(expected);
});

test.each(['01/06/2026', '1/6/2026', '1.6.2026', ' 01-06-2026 '])(
  'parses %p with the day first',
  (text) => {
    expect(parseTypedDate(text)).toBe('2026-06-01');
  },
);

test.each(['31/02/2026', '06/16/2026', '16/06/26', ''])('rejects %p as a date', (text) => {
  expect(parseTypedDate(text)).toBeNull();
});
