import { useState } from 'react';
import { TextInput, View } from 'react-native';

import { createStyles, fonts, radius, spacing, useTheme } from '../theme';

/** The bordered input shared by TextField and SearchField. */
export function InputBox({ invalid, leading, trailing, style, onFocus, onBlur, ...inputProps }) {
  const styles = useStyles();
  const { colors, isDark } = useTheme();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View
      style={[
        styles.box,
        style,
        inputProps.readOnly && styles.readOnly,
        isFocused && styles.focused,
        invalid && styles.invalid,
        invalid && isFocused && styles.invalidFocused,
      ]}
    >
      {leading}
      <TextInput
        aria-invalid={invalid}
        maxFontSizeMultiplier={2}
        placeholderTextColor={colors.textSecondary}
        keyboardAppearance={isDark ? 'dark' : 'light'}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[styles.input, inputProps.multiline && styles.multiline]}
        {...inputProps}
      />
      {trailing}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 48,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    borderRadius: radius.field,
    backgroundColor: colors.card,
  },
  readOnly: { borderColor: colors.border, backgroundColor: colors.track },
  focused: {
    borderColor: colors.focusRing,
    boxShadow: `0 0 0 1px ${colors.focusRing}`,
  },
  invalid: { borderColor: colors.tones.danger.accent },
  invalidFocused: { boxShadow: `0 0 0 1px ${colors.tones.danger.accent}` },
  input: {
    flex: 1,
    alignSelf: 'stretch',
    minWidth: 0,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.field,
    fontFamily: fonts.regular,
    fontSize: 16,
    color: colors.text,
    // The box shows the focus ring, so the browser's own outline is removed.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: {
    height: 200,
    paddingVertical: spacing.md,
    textAlignVertical: 'top',
  },
}));
