import { useWindowDimensions } from 'react-native';

const EXTRA_WIDE_MIN_WIDTH = 1280;

/** Whether full tables and large totals fit beside the sidebar. */
export function useIsExtraWide() {
  return useWindowDimensions().width >= EXTRA_WIDE_MIN_WIDTH;
}
