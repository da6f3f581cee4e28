import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { useTheme } from '../theme';

export function Logo() {
  const { colors } = useTheme();

  return (
    <Svg width={34} height={34} viewBox="0 0 64 64" aria-hidden>
      <Rect width={64} height={64} rx={15} fill={colors.button} />
      <Circle cx={32} cy={26} r={13} fill={colors.sun} />
      <G stroke={colors.button} strokeWidth={2.5} strokeLinejoin="round">
        <Path d="M10 40l11-10l11 10v12H10z" fill={colors.onButton} />
        <Path d="M32 40l11-10l11 10v12H32z" fill={colors.logoAccent} />
      </G>
    </Svg>
  );
}
