import { getAllocationStatus } from './allocationStatus';

const LATEST_ALLOCATION_AT = '2026-06-13T23:45:00+02:00';

test('returns none without an allocation', () => {
  expect(getAllocationStatus(null, Date.parse('2026-06-16T00:00:00+02:00'))).toBe('none');
});

test('returns current exactly 2 days after the allocated interval ended', () => {
  const now = Date.parse('2026-06-16T00:00:00+02:00');

  expect(getAllocationStatus(LATEST_ALLOCATION_AT, now)).toBe('current');
});

test('returns late one minute past 2 days', () => {
  const now = Date.parse('2026-06-16T00:01:00+02:00');

  expect(getAllocationStatus(LATEST_ALLOCATION_AT, now)).toBe('late');
});
