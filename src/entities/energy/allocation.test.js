import { getAllocationState } from './allocation';

test.each([
  [0, 'complete'],
  [95, 'partial'],
  [96, 'pending'],
])('with %i of 96 readings unallocated, the allocation is %s', (pendingIntervalCount, expected) => {
  expect(getAllocationState({ readingCount: 96, pendingIntervalCount })).toBe(expected);
});
