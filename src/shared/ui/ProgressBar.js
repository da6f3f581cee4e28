import { View } from 'react-native';

import { createStyles, radius, useTheme } from '../theme';

/** `value` is a ratio from 0 to 1, or null. Without `label` the bar is decorative. */
export function ProgressBar({ value, color, height = 10, label, style }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const percent = Math.round(Math.min(Math.max(value ?? 0, 0), 1) * 100);
  const accessibilityProps = label && {
    accessible: true,
    role: 'progressbar',
    'aria-label': label,
    'aria-valuemin': 0,
    'aria-valuemax': 100,
    'aria-valuenow': percent,
  };

  return (
    <View style={[styles.track, { height }, style]} {...accessibilityProps}>
      <View
        style={[
          styles.fill,
          {
            width: `${percent}%`,
            backgroundColor: color ?? colors.series.solar,
          },
        ]}
      />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  track: {
    overflow: 'hidden',
    borderRadius: radius.pill,
    backgroundColor: colors.track,
  },
  fill: { height: '100%', borderRadius: radius.pill },
}));
