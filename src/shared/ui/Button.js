import { ActivityIndicator } from 'react-native';

import { createStyles, radius, spacing, useTheme } from '../theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

const LABEL_COLORS = {
  primary: 'onButton',
  destructive: 'onButton',
  secondary: 'text',
  danger: 'danger',
  link: 'link',
};

export function Button({
  label,
  variant = 'primary',
  size = 'large',
  icon: Icon,
  loading = false,
  disabled = false,
  style,
  ...touchableProps
}) {
  const styles = useStyles();
  const color = useTheme().colors[LABEL_COLORS[variant]];
  const isLarge = size === 'large' && variant !== 'link';

  return (
    <Touchable
      aria-label={label}
      aria-busy={loading}
      disabled={disabled || loading}
      highlight={variant === 'secondary' || variant === 'danger'}
      style={[styles.button, isLarge && styles.large, styles[variant], style]}
      {...touchableProps}
    >
      {loading ? <ActivityIndicator aria-hidden size="small" color={color} /> : null}
      {Icon && !loading ? <Icon aria-hidden size={18} weight="bold" color={color} /> : null}
      <Text
        variant="subheading"
        weight={variant === 'link' ? 'semibold' : 'bold'}
        color={color}
        align="center"
        style={[styles.label, !isLarge && styles.mediumLabel]}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => {
  const outlined = {
    backgroundColor: colors.card,
    borderWidth: 1,
    borderColor: colors.border,
  };

  return {
    button: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.sm,
      paddingHorizontal: spacing.md,
      paddingVertical: spacing.sm,
      borderRadius: radius.button,
    },
    large: { minHeight: 50, paddingHorizontal: spacing.lg },
    primary: { backgroundColor: colors.button },
    destructive: { backgroundColor: colors.dangerButton },
    secondary: outlined,
    danger: outlined,
    link: { paddingHorizontal: spacing.xs },
    label: { flexShrink: 1 },
    mediumLabel: { fontSize: 14, lineHeight: 19 },
  };
});
