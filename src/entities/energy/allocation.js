/** Returns 'complete', 'partial' or 'pending' when all, some or no readings have an allocation. */
export function getAllocationState({ readingCount, pendingIntervalCount }) {
  if (pendingIntervalCount === 0) {
    return 'complete';
  }
  return pendingIntervalCount < readingCount ? 'partial' : 'pending';
}
