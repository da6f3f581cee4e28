import { INTERVAL_MS } from '../../entities/energy';

const MAX_ALLOCATION_DELAY_MS = 2 * 24 * 60 * 60_000;

/**
 * Returns 'none', 'late' or 'current'. `latestAllocationAt` is the start of the newest allocated
 * interval, which is late once it has been over for more than 2 days.
 */
export function getAllocationStatus(latestAllocationAt, now) {
  if (latestAllocationAt === null) {
    return 'none';
  }
  const delayMs = now - (Date.parse(latestAllocationAt) + INTERVAL_MS);
  return delayMs > MAX_ALLOCATION_DELAY_MS ? 'late' : 'current';
}
