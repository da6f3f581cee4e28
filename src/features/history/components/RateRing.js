import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { useTheme } from '../../../shared/theme';

const SIZE = 44;
const STROKE_WIDTH = 7;
const RADIUS = (SIZE - STROKE_WIDTH) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const CIRCLE = { cx: SIZE / 2, cy: SIZE / 2, r: RADIUS, strokeWidth: STROKE_WIDTH, fill: 'none' };

export function RateRing({ rate, color }) {
  const { colors } = useTheme();

  return (
    <View aria-hidden>
      <Svg width={SIZE} height={SIZE}>
        <Circle {...CIRCLE} stroke={colors.track} />
        {rate > 0 && (
          <Circle
            {...CIRCLE}
            stroke={color}
            strokeLinecap="round"
            strokeDasharray={[rate * CIRCUMFERENCE, CIRCUMFERENCE]}
            transform={`rotate(-90 ${SIZE / 2} ${SIZE / 2})`}
          />
        )}
      </Svg>
    </View>
  );
}
