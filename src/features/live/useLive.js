import { skipToken } from '@reduxjs/toolkit/query';
import { useSelector } from 'react-redux';

import { isSnapshotStale } from '../../entities/appliance';
import { useFormat } from '../../shared/format';
import { getParisDate, useNow } from '../../shared/time';
import { useCurrentUser } from '../auth/sessionHooks';
import { useRead } from '../connectivity/hooks';
import { useGetLiveQuery } from './api';
import { getSky } from './sceneState';
import { selectStreamedSnapshot } from './slice';

const STALE_CHECK_INTERVAL_MS = 10_000;

/**
 * @typedef {object} Live
 * @property {import('../connectivity/readState').Read} read
 * @property {object | null} snapshot The newest one. Its `socPct` is null without storage.
 * @property {number} now Epoch milliseconds.
 * @property {'sunny' | 'cloudy' | 'night'} sky
 * @property {boolean} isCurrent False when the snapshot is absent, stale or offline.
 * @property {boolean} shouldWarnOfStaleData
 * @property {{time: string, context?: 'dated'} | null} readingTimeParams Options for `t`. The
 *   context is `dated` when `time` includes a date, which takes another preposition in French.
 */

/** @returns {Live} The live state of the tenant's home. */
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
  // A snapshot that became stale in the cache is no evidence of a meter fault until it is refetched.
  const isRevalidating = isStale && query.isFetching && !isSnapshotStale(snapshot, read.updatedAt);

  return {
    read,
    snapshot,
    now,
    sky: getSky(snapshot, now),
    isCurrent: snapshot !== null && !isStale && !isOffline,
    shouldWarnOfStaleData: isStale && !isOffline && !isRevalidating,
    readingTimeParams: snapshot && {
      time: formatInstant(snapshot.at, now),
      context: getParisDate(snapshot.at) === getParisDate(now) ? undefined : 'dated',
    },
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
