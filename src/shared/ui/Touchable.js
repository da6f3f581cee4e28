import { Pressable } from 'react-native';

import { createStyles, MIN_TARGET_SIZE } from '../theme';

// The keys that react-native-web does not map to onPress for these roles.
const PRESS_KEY_BY_ROLE = { checkbox: ' ', radio: ' ', switch: ' ', link: 'Enter' };

/** The base pressable. `highlight` gives feedback through the background instead of the opacity. */
export function Touchable({ role = 'button', highlight, style, onKeyDown, ...pressableProps }) {
  const styles = useStyles();
  const { disabled, onPress } = pressableProps;

  const handleKeyDown = (event) => {
    if (role in PRESS_KEY_BY_ROLE && event.key === PRESS_KEY_BY_ROLE[role] && !disabled) {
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
