import { Path, Pattern, Rect } from 'react-native-svg';

import { useTheme } from '../../../shared/theme';

/** The fill of energy whose allocation is pending. Goes inside an SVG's `Defs`. */
export function HatchPattern({ id }) {
  const { series } = useTheme().colors;

  return (
    <Pattern id={id} width={6} height={6} patternUnits="userSpaceOnUse">
      <Rect width={6} height={6} fill={series.pendingBackground} />
      <Path d="M-1 1l2-2M0 6l6-6M5 7l2-2" stroke={series.pending} strokeWidth={1.8} />
    </Pattern>
  );
}
