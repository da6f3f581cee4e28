import { LinearGradient } from 'expo-linear-gradient';

import { useTheme } from '../theme';

// The darker stops span the upper part, so that white text there keeps its contrast.
const DAY_LOCATIONS = [0, 0.66, 1];

/** @param {{gradient: 'day' | 'night' | 'card'}} props */
export function Sky({ gradient, ...viewProps }) {
  const { colors } = useTheme();

  return (
    <LinearGradient
      colors={colors.gradients[gradient]}
      locations={gradient === 'day' ? DAY_LOCATIONS : undefined}
      {...viewProps}
    />
  );
}
