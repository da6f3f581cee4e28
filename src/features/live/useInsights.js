import { skipToken } from '@reduxjs/toolkit/query';

import { useCurrentUser } from '../auth/sessionHooks';
import { usePollingInterval, useRead } from '../connectivity/hooks';
import { useGetInsightsQuery } from './api';

const POLLING_INTERVAL_MS = 2 * 60_000;

/** Reads the home's `surplusProfileW` and the scheme's `schemeSurplusW`. */
export function useInsights() {
  const homeId = useCurrentUser()?.homeId;
  const pollingInterval = usePollingInterval(POLLING_INTERVAL_MS);

  return useRead(useGetInsightsQuery(homeId ?? skipToken, { pollingInterval }));
}
