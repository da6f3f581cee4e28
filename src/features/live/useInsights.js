import { skipToken } from '@reduxjs/toolkit/query';

import { useIsScreenVisible } from '../../shared/hooks/useIsScreenVisible';
import { useCurrentUser } from '../auth/sessionHooks';
import { useRead } from '../connectivity/hooks';
import { useGetInsightsQuery } from './api';

const POLLING_INTERVAL_MS = 2 * 60_000;

/** Reads the home's `surplusProfileW` and the scheme's `schemeSurplusW`. */
export function useInsights() {
  const homeId = useCurrentUser()?.homeId;
  const pollingInterval = useIsScreenVisible() ? POLLING_INTERVAL_MS : 0;

  return useRead(useGetInsightsQuery(homeId ?? skipToken, { pollingInterval }));
}
