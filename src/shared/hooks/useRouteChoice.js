import { useNavigation, useRoute } from '@react-navigation/native';
import { useCallback } from 'react';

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
