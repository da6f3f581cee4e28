import { useLinkProps, useNavigation, useRoute } from '@react-navigation/native';
import { useCallback, useEffect } from 'react';

import { toPeriodParams } from '../../entities/period';

/**
 * State in the route parameter `name`, restricted to `values`. The first value is the default,
 * which the URL omits.
 */
export function useRouteChoice(name, values) {
  const navigation = useNavigation();
  const value = useRoute().params?.[name];

  const setValue = useCallback(
    (nextValue) =>
      navigation.setParams({ [name]: nextValue === values[0] ? undefined : nextValue }),
    [navigation, name, values],
  );

  return [values.includes(value) ? value : values[0], setValue];
}

/** Link props that open `screen` at `period`. */
export function usePeriodLink(screen, params, { period, today }) {
  return useLinkProps({ screen, params: { ...params, ...toPeriodParams(period, today) } });
}

/** Sets the title of the browser tab, once `title` is defined. */
export function usePageTitle(title) {
  const navigation = useNavigation();

  useEffect(() => {
    if (title) navigation.setOptions({ title });
  }, [navigation, title]);
}
