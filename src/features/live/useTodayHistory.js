import { getPeriod } from '../../entities/period';
import { useToday } from '../../shared/time';
import { useHistoryRead } from '../history/useHistory';

/** Shares its cache entry with History's Day view, so either screen makes the other work offline. */
export function useTodayHistory(homeId) {
  const read = useHistoryRead({ scope: 'home', id: homeId }, getPeriod('day', useToday()));

  // After midnight, the previous data is yesterday's.
  return read.status === 'previous' ? { ...read, status: 'loading', data: undefined } : read;
}
