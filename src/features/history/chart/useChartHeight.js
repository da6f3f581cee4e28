import { useWindowDimensions } from 'react-native';

const MIN_TABLET_WIDTH = 600;
const PHONE_HEIGHT = 168;
const SUMMARY_HEIGHT = 196;
const FULL_HEIGHT = 260;

/** Returns the height of a chart with its axes. `isSummary` leaves room for the content below. */
export function useChartHeight(isSummary) {
  const { width } = useWindowDimensions();

  if (width < MIN_TABLET_WIDTH) {
    return PHONE_HEIGHT;
  }
  return isSummary ? SUMMARY_HEIGHT : FULL_HEIGHT;
}
