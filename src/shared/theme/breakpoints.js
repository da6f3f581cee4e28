import { useWindowDimensions } from 'react-native';

const REGULAR_MIN_WIDTH = 360;
const WIDE_MIN_WIDTH = 1024;
const EXTRA_WIDE_MIN_WIDTH = 1280;

/** Whether the window, measured at the user's text size, is narrower than `minWidth`. */
export function useIsCompact(minWidth = REGULAR_MIN_WIDTH) {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < minWidth;
}

export function useIsWide() {
  return useWindowDimensions().width >= WIDE_MIN_WIDTH;
}

/** Whether full tables and large totals fit beside the sidebar. */
export function useIsExtraWide() {
  return useWindowDimensions().width >= EXTRA_WIDE_MIN_WIDTH;
}
