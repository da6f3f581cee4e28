import { createStyles, MIN_TARGET_SIZE, radius, useTheme } from '../theme';
import { Touchable } from './Touchable';

/** `label` is the accessible name; it is not displayed. */
export function IconButton({
  icon: Icon,
  label,
  variant = 'outlined',
  iconWeight = 'bold',
  color,
  style,
  ...touchableProps
}) {
  const styles = useStyles();
  const { colors } = useTheme();
  const isOnSky = variant === 'onSky';

  return (
    <Touchable
      aria-label={label}
      highlight={!isOnSky}
      style={[styles.button, styles[variant], style]}
      {...touchableProps}
    >
      <Icon
        aria-hidden
        size={variant === 'outlined' ? 20 : 22}
        weight={iconWeight}
        color={color ?? (isOnSky ? colors.onSky : colors.text)}
      />
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  button: {
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  outlined: {
    backgroundColor: colors.card,
    borderWidth: 1,
    borderColor: colors.border,
  },
  onSky: { backgroundColor: colors.skyControl },
}));
