import { useIsFocused } from '@react-navigation/native';

import { useIsForeground } from './useIsForeground';

export function useIsScreenVisible() {
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();

  return isFocused && isForeground;
}
