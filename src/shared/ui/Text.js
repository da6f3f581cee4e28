import { Text as NativeText } from 'react-native';

import { fonts, typography, useTheme } from '../theme';

const MAX_FONT_SCALE = 2;

/** `color` is a key of the theme's colors or a color value; `weight` is a key of `fonts`. */
export function Text({ variant = 'body', color = 'text', weight, align, style, ...textProps }) {
  const { colors } = useTheme();

  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        typography[variant],
        { color: colors[color] ?? color },
        weight && { fontFamily: fonts[weight] },
        align && { textAlign: align },
        style,
      ]}
      {...textProps}
    />
  );
}
