import { StyleSheet, View } from 'react-native';

import { radius, spacing, useTheme } from '../theme';
import { Text } from './Text';

export function Badge({ label, tone = 'neutral', icon: Icon, style }) {
  const { background, text } = useTheme().colors.tones[tone];

  return (
    <View style={[styles.badge, { backgroundColor: background }, style]}>
      {Icon ? <Icon aria-hidden size={13} weight="bold" color={text} /> : null}
      <Text variant="small" weight="bold" color={text} align="center" style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radius.button,
  },
  label: { flexShrink: 1 },
});
