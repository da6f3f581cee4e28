import { StyleSheet, Text as NativeText } from 'react-native';

import { createStyles, fonts, typography } from '../theme';

const MAX_FONT_SCALE = 2;

/** `color` is a key of the theme's colors or a color value; `weight` is a key of `fonts`. */
export function Text({ variant = 'body', color = 'text', weight, align, style, ...textProps }) {
  const colorStyles = useColorStyles();

  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        variantStyles[variant],
        colorStyles[color] ?? { color },
        weight && weightStyles[weight],
        align && { textAlign: align },
        style,
      ]}
      {...textProps}
    />
  );
}

function mapToStyles(values, propertyName) {
  return Object.fromEntries(
    Object.entries(values)
      .filter(([, value]) => typeof value === 'string')
      .map(([key, value]) => [key, { [propertyName]: value }]),
  );
}

// react-native-web compiles a registered style once, and an inline style on every render.
const variantStyles = StyleSheet.create(typography);
const weightStyles = StyleSheet.create(mapToStyles(fonts, 'fontFamily'));
const useColorStyles = createStyles(({ colors }) => mapToStyles(colors, 'color'));
