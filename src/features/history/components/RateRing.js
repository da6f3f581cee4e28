import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { useTheme } from '../../../shared/theme';

export const RING_SIZE = 44;
const STROKE_WIDTH = 7;
const RADIUS = (RING_SIZE - STROKE_WIDTH) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
// The first cap, which extends behind the start of the arc, begins at 12 o'clock.
const START_ANGLE = -90 + (360 * STROKE_WIDTH) / 2 / CIRCUMFERENCE;
const MIN_DASH_LENGTH = 0.1;
const CIRCLE = {
  cx: RING_SIZE / 2,
  cy: RING_SIZE / 2,
  r: RADIUS,
  strokeWidth: STROKE_WIDTH,
  fill: 'none',
};

/** The round caps add STROKE_WIDTH to the arc, so without this a rate of 94 % closes the ring. */
function getDashLength(rate) {
  return rate === 1
    ? CIRCUMFERENCE
    : Math.max(MIN_DASH_LENGTH, rate * CIRCUMFERENCE - STROKE_WIDTH);
}

export function RateRing({ rate, color }) {
  const { colors } = useTheme();

  return (
    <View aria-hidden>
      <Svg width={RING_SIZE} height={RING_SIZE}>
        <Circle {...CIRCLE} stroke={colors.track} />
        {rate > 0 && (
          <Circle
            {...CIRCLE}
            stroke={color}
            strokeLinecap="round"
            strokeDasharray={[getDashLength(rate), CIRCUMFERENCE]}
            transform={`rotate(${START_ANGLE} ${RING_SIZE / 2} ${RING_SIZE / 2})`}
          />
        )}
      </Svg>
    </View>
  );
}
