import { Pressable } from 'react-native';

import { createStyles, MIN_TARGET_SIZE } from '../theme';

const CHECKABLE_ROLES = ['checkbox', 'radio', 'switch'];

/** The base pressable. `highlight` gives feedback through the background instead of the opacity. */
export function Touchable({ role = 'button', highlight, style, onKeyDown, ...pressableProps }) {
  const styles = useStyles();
  const { disabled, onPress } = pressableProps;

  // react-native-web maps the Space key to onPress for the button role only.
  const handleKeyDown = (event) => {
    if (event.key === ' ' && CHECKABLE_ROLES.includes(role) && !disabled) {
      event.preventDefault();
      onPress(event);
    }
    onKeyDown?.(event);
  };

  return (
    <Pressable
      role={role}
      onKeyDown={handleKeyDown}
      style={({ pressed, hovered }) => [
        styles.base,
        style,
        hovered && (highlight ? styles.hoveredBackground : styles.hovered),
        pressed && (highlight ? styles.pressedBackground : styles.pressed),
        disabled && styles.disabled,
      ]}
      {...pressableProps}
    />
  );
}

const useStyles = createStyles(({ colors }) => ({
  // No outlineWidth: the browser draws the outline itself, on keyboard focus only.
  base: {
    minHeight: MIN_TARGET_SIZE,
    outlineColor: colors.focusRing,
    outlineOffset: 2,
  },
  hovered: { opacity: 0.92 },
  pressed: { opacity: 0.7 },
  hoveredBackground: { backgroundColor: colors.hover },
  pressedBackground: { backgroundColor: colors.track },
  disabled: { opacity: 0.45 },
}));
