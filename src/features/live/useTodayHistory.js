import { getPeriod, getPeriodLevel } from '../../entities/period';
import { useIsWide } from '../../shared/theme';
import { useToday } from '../../shared/time';
import { useRead } from '../connectivity/hooks';
import { useGetHistoryQuery } from '../history/api';
import { useIsScreenVisible } from './hooks';

const POLLING_INTERVAL_MS = 5 * 60_000;

/** Shares its cache entry with History's Day view, so either screen makes the other work offline. */
export function useTodayHistory(homeId) {
  const today = useToday();
  const level = getPeriodLevel(getPeriod('day', today), useIsWide());
  const pollingInterval = useIsScreenVisible() ? POLLING_INTERVAL_MS : 0;

  const read = useRead(
    useGetHistoryQuery(
      { scope: 'home', id: homeId, from: today, to: today, level },
      { pollingInterval },
    ),
  );
  // After midnight, the previous data is yesterday's.
  return read.status === 'previous' ? { ...read, status: 'loading', data: undefined } : read;
}
