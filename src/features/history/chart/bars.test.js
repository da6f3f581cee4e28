import { createBucket, NO_READINGS } from '../../../testing/historyFixtures';
import { getBars } from './bars';

const DAY = {
  scope: 'home',
  from: '2026-06-16',
  hasStorage: true,
  elapsedUntil: Date.parse('2026-06-17T00:00:00+02:00'),
};

test('marks a bucket whose readings are missing as a gap', () => {
  const buckets = [
    createBucket('2026-06-16T03:00:00+02:00', { ...NO_READINGS, missingIntervalCount: 4 }),
  ];

  expect(getBars({ ...DAY, buckets }, 'consumption', 'kWh')[0].isGap).toBe(true);
});

test('does not mark a future bucket as a gap', () => {
  const buckets = [createBucket('2026-06-16T23:00:00+02:00', NO_READINGS)];

  expect(getBars({ ...DAY, buckets }, 'consumption', 'kWh')[0].isGap).toBe(false);
});

test("averages a home's power over the intervals that it reported", () => {
  const buckets = [createBucket('2026-06-16T12:00:00+02:00', { readingCount: 2 })];

  expect(getBars({ ...DAY, buckets }, 'consumption', 'kW')[0].total).toBe(16_000);
});

test("averages a group's power over the 25 hours of the autumn DST day", () => {
  const history = {
    ...DAY,
    scope: 'group',
    from: '2025-10-26',
    buckets: [
      createBucket('2025-10-26T00:00:00+02:00', { readingCount: 4100 }),
      createBucket('2025-10-27T00:00:00+01:00'),
    ],
  };

  expect(getBars(history, 'production', 'kW')[0].total).toBe(400);
});

test("averages a group's unfinished day over its elapsed hours", () => {
  const history = {
    ...DAY,
    scope: 'group',
    elapsedUntil: Date.parse('2026-06-16T10:00:00+02:00'),
    buckets: [
      createBucket('2026-06-16T00:00:00+02:00'),
      createBucket('2026-06-17T00:00:00+02:00', NO_READINGS),
    ],
  };

  expect(getBars(history, 'production', 'kW')[0].total).toBe(1000);
});
