import { useIsFocused } from '@react-navigation/native';
import { skipToken } from '@reduxjs/toolkit/query';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import {
  DEFAULT_APPLIANCE,
  getRecommendedWindow,
  hasWindowPassed,
  isSnapshotStale,
} from '../../entities/appliance';
import { formatMinuteOfDay, useFormat } from '../../shared/format';
import { useIsForeground } from '../../shared/hooks/useIsForeground';
import { getParisMinuteOfDay, useNow } from '../../shared/time';
import { useCurrentUser } from '../auth/sessionHooks';
import { useRead } from '../connectivity/hooks';
import { useGetInsightsQuery, useGetLiveQuery } from './api';
import { getSky } from './sceneState';
import { selectStreamedSnapshot } from './slice';

const STALE_CHECK_INTERVAL_MS = 10_000;
const INSIGHTS_POLLING_INTERVAL_MS = 2 * 60_000;

export function useIsScreenVisible() {
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();
  return isFocused && isForeground;
}

/** The newest snapshot of the tenant's home. `isCurrent` is false when it is stale or offline. */
export function useLive() {
  const home = useCurrentUser()?.home;
  const query = useGetLiveQuery(home?.id ?? skipToken);
  const read = useRead(query);
  const streamedSnapshot = useSelector(selectStreamedSnapshot);
  const now = useNow(STALE_CHECK_INTERVAL_MS);
  const { formatInstant } = useFormat();

  const snapshot = getNewestSnapshot(home, [read.data?.snapshot, streamedSnapshot]);
  const isStale = snapshot !== null && isSnapshotStale(snapshot, now);
  const isOffline = read.status === 'offline';
  // A snapshot that only aged in the cache says nothing about the meter until the refetch ends.
  const isRevalidating = isStale && query.isFetching && !isSnapshotStale(snapshot, read.updatedAt);
  const sky = getSky(snapshot, now);

  return {
    read,
    snapshot,
    now,
    sky,
    shouldWarnOfStaleData: isStale && !isOffline && !isRevalidating,
    isCurrent: snapshot !== null && !isStale && !isOffline,
    isDaylight: sky !== 'night',
    readingTime: snapshot && formatInstant(snapshot.at, now),
  };
}

export function useInsights() {
  const homeId = useCurrentUser()?.homeId;
  const pollingInterval = useIsScreenVisible() ? INSIGHTS_POLLING_INTERVAL_MS : 0;
  return useRead(useGetInsightsQuery(homeId ?? skipToken, { pollingInterval }));
}

/** Returns the translated `{label, range}` of the appliance's usual best window, or null. */
export function useRecommendedWindow(appliance) {
  const { t } = useTranslation('live');
  const insights = useInsights();
  const now = useNow();

  const bestWindow = getRecommendedWindow(
    insights.data?.surplusProfileW,
    appliance ?? DEFAULT_APPLIANCE,
  );
  if (!bestWindow) {
    return null;
  }
  const hasPassed = hasWindowPassed(bestWindow, getParisMinuteOfDay(now));
  return {
    label: t(hasPassed ? 'window.tomorrow' : 'window.today'),
    range: [bestWindow.startMinute, bestWindow.endMinute]
      .map(formatMinuteOfDay)
      .join('\u00a0–\u00a0'),
  };
}

function getNewestSnapshot(home, candidates) {
  const [newest] = candidates
    .filter((candidate) => candidate && candidate.homeId === home?.id)
    .sort((first, second) => Date.parse(second.at) - Date.parse(first.at));
  if (!newest) {
    return null;
  }
  return home.hasStorage ? newest : { ...newest, socPct: null };
}
