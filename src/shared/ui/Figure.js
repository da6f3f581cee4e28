import { StyleSheet } from 'react-native';

import { Text } from './Text';

export function Figure({ value, unit, size = 'large', color, unitColor, style, ...textProps }) {
  const defaultUnitColor = color === 'onSky' ? 'onSkySecondary' : 'textOnTrack';

  return (
    <Text weight="extrabold" color={color} style={[styles[size], style]} {...textProps}>
      {value}
      {unit ? (
        <Text
          weight="semibold"
          color={unitColor ?? defaultUnitColor}
          style={[styles[size], size === 'small' ? styles.smallUnit : styles.unit]}
        >
          {` ${unit}`}
        </Text>
      ) : null}
    </Text>
  );
}

const styles = StyleSheet.create({
  small: { fontSize: 20, lineHeight: 26, letterSpacing: -0.4 },
  medium: { fontSize: 24, lineHeight: 30, letterSpacing: -0.5 },
  large: { fontSize: 28, lineHeight: 34, letterSpacing: -0.7 },
  hero: { fontSize: 34, lineHeight: 40, letterSpacing: -0.9 },
  unit: { fontSize: 14, letterSpacing: 0 },
  smallUnit: { fontSize: 12, letterSpacing: 0 },
});
