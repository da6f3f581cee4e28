import { useWindowDimensions } from 'react-native';

const WIDE_MIN_WIDTH = 1024;
const EXTRA_WIDE_MIN_WIDTH = 1280;

export function useIsWide() {
  return useWindowDimensions().width >= WIDE_MIN_WIDTH;
}

/** Whether full tables and large totals fit beside the sidebar. */
export function useIsExtraWide() {
  return useWindowDimensions().width >= EXTRA_WIDE_MIN_WIDTH;
}
