import { useFormat } from '../../shared/format';
import { useNow } from '../../shared/time';
import { getAllocationStatus } from './allocationStatus';

const TONES = { none: 'neutral', late: 'warning', current: 'success' };

/** Returns the `status` of `latestAllocationAt`, which may be null, its `tone` and its `date`. */
export function useAllocationStatus(latestAllocationAt) {
  const { formatInstantDate } = useFormat();
  const now = useNow();
  const status = getAllocationStatus(latestAllocationAt, now);

  return {
    status,
    tone: TONES[status],
    date: latestAllocationAt && formatInstantDate(latestAllocationAt, now),
  };
}
