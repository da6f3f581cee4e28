import { addLocalDays, addLocalMonths, countLocalDays, isLocalDate } from './localDate';

test.each([
  ['2026-03-30', -1, '2026-03-29'],
  ['2026-03-29', -1, '2026-03-28'],
  ['2026-03-08', 1, '2026-03-09'],
  ['2026-10-25', 1, '2026-10-26'],
  ['2024-02-28', 1, '2024-02-29'],
])('moves %s by %i day to %s', (localDate, dayCount, expected) => {
  expect(addLocalDays(localDate, dayCount)).toBe(expected);
});

test('stops at the end of a shorter month', () => {
  expect(addLocalMonths('2026-01-31', 1)).toBe('2026-02-28');
});

test('counts both ends of a range that contains a DST change', () => {
  expect(countLocalDays('2026-03-01', '2026-03-31')).toBe(31);
});

test.each(['2026-02-29', '2026-13-01', '2026-6-1', '0026-06-01', '', undefined])(
  'rejects %p as a local date',
  (text) => {
    expect(isLocalDate(text)).toBe(false);
  },
);
