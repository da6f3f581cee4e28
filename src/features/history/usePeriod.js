import { useNavigation, useRoute } from '@react-navigation/native';
import { useCallback, useMemo } from 'react';

import { parsePeriodParams, toPeriodParams } from '../../entities/period';
import { useToday } from '../../shared/time';

/** Reads and changes the period in the current route's params. */
export function usePeriod(defaultType) {
  const navigation = useNavigation();
  const { key: routeKey, params } = useRoute();
  const today = useToday();

  const period = useMemo(
    () => parsePeriodParams(params, today, defaultType),
    [params, today, defaultType],
  );

  const setPeriod = useCallback(
    (nextPeriod) => navigation.setParams(toPeriodParams(nextPeriod, today)),
    [navigation, today],
  );

  // A new stack entry, so that Back returns to the previous level on every platform. The
  // params are read on the call, so that a period change does not change this function.
  const drillDown = useCallback(
    (nextPeriod) => {
      const route = navigation.getState().routes.find(({ key }) => key === routeKey);
      navigation.push(route.name, { ...route.params, ...toPeriodParams(nextPeriod) });
    },
    [navigation, routeKey],
  );

  return useMemo(
    () => ({ period, today, setPeriod, drillDown }),
    [period, today, setPeriod, drillDown],
  );
}
