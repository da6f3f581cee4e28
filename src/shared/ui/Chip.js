import { ScrollView, View } from 'react-native';

import { createStyles, MIN_TARGET_SIZE, radius, spacing, useIsWide, useTheme } from '../theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

const CHIP_HEIGHT = 34;

/** A toggle when `selected` is a boolean, a plain button when it is undefined. */
export function Chip({
  label,
  selected,
  icon: Icon,
  trailingIcon: TrailingIcon,
  dotColor,
  style,
  ...touchableProps
}) {
  const styles = useStyles();
  const { colors } = useTheme();
  const color = selected ? colors.onButton : colors.text;

  return (
    <Touchable
      // Phones read accessibilityState and browsers read aria-pressed; each ignores the other.
      accessibilityState={{ selected }}
      aria-pressed={selected}
      style={[styles.target, style]}
      {...touchableProps}
    >
      <View style={[styles.chip, selected && styles.selected]}>
        {dotColor ? (
          <View style={[styles.dot, { backgroundColor: selected ? color : dotColor }]} />
        ) : null}
        {Icon ? (
          <Icon aria-hidden size={16} weight="bold" color={color} style={styles.icon} />
        ) : null}
        <Text variant="label" color={color} style={styles.label}>
          {label}
        </Text>
        {TrailingIcon ? (
          <TrailingIcon aria-hidden size={14} weight="bold" color={color} style={styles.icon} />
        ) : null}
      </View>
    </Touchable>
  );
}

export function ChipRow({ children, style }) {
  const styles = useStyles();
  const isWide = useIsWide();

  if (isWide) {
    return <View style={[styles.wrappingRow, style]}>{children}</View>;
  }
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={[styles.scrollingRow, style]}
      contentContainerStyle={styles.scrollingContent}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = createStyles(({ colors }) => ({
  target: {
    justifyContent: 'center',
    maxWidth: '100%',
    paddingVertical: (MIN_TARGET_SIZE - CHIP_HEIGHT) / 2,
    borderRadius: MIN_TARGET_SIZE / 2,
    outlineOffset: -2,
  },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: CHIP_HEIGHT,
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: CHIP_HEIGHT / 2,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.button, backgroundColor: colors.button },
  dot: { width: 8, height: 8, borderRadius: radius.pill },
  icon: { flexShrink: 0 },
  label: { flexShrink: 1 },
  wrappingRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    flexShrink: 1,
    columnGap: spacing.sm,
  },
  scrollingRow: {
    flexGrow: 0,
    flexShrink: 0,
    marginHorizontal: -spacing.lg,
    marginVertical: -spacing.xs,
  },
  scrollingContent: { gap: spacing.sm, paddingHorizontal: spacing.lg },
}));
