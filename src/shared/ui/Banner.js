import { CheckCircleIcon } from 'phosphor-react-native/src/icons/CheckCircle';
import { InfoIcon } from 'phosphor-react-native/src/icons/Info';
import { WarningIcon } from 'phosphor-react-native/src/icons/Warning';
import { WarningCircleIcon } from 'phosphor-react-native/src/icons/WarningCircle';
import { StyleSheet, View } from 'react-native';

import { radius, spacing, useTheme } from '../theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

const DEFAULT_ICONS = {
  neutral: InfoIcon,
  info: InfoIcon,
  success: CheckCircleIcon,
  warning: WarningIcon,
  danger: WarningCircleIcon,
};

export function Banner({ message, tone = 'neutral', icon, actionLabel, onAction }) {
  const { background, text } = useTheme().colors.tones[tone];
  const Icon = icon ?? DEFAULT_ICONS[tone];

  return (
    <View style={[styles.banner, { backgroundColor: background }]}>
      <Icon aria-hidden size={18} weight="bold" color={text} />
      <Text
        role={tone === 'danger' ? 'alert' : 'status'}
        aria-live="polite"
        variant="caption"
        weight="medium"
        color={text}
        style={styles.message}
      >
        {message}
      </Text>
      {onAction ? (
        <Touchable onPress={onAction} style={styles.action}>
          <Text variant="label" weight="bold" color={text} style={styles.actionLabel}>
            {actionLabel}
          </Text>
        </Touchable>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: spacing.md,
    borderRadius: radius.button,
  },
  message: { flex: 1, minWidth: 0, paddingVertical: 11 },
  action: {
    justifyContent: 'center',
    maxWidth: '40%',
    paddingHorizontal: spacing.xs,
  },
  actionLabel: { textDecorationLine: 'underline' },
});
