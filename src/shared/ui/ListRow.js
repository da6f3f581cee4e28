import { CaretRightIcon } from 'phosphor-react-native/src/icons/CaretRight';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { radius, spacing, useTheme } from '../theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

const MIN_TEXT_WIDTH = 96;

/** A settings row (with `icon`) or a list item (with `leading` or `subtitle`). */
export function ListRow({
  title,
  subtitle,
  icon: Icon,
  leading,
  value,
  showChevron = false,
  destructive = false,
  children,
  style,
  ...props
}) {
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const isListItem = !Icon && Boolean(leading || subtitle);
  const content = (
    <>
      {Icon ? (
        <Icon
          aria-hidden
          size={22}
          weight="duotone"
          color={destructive ? colors.danger : colors.link}
        />
      ) : (
        leading
      )}
      <View style={styles.body}>
        <View style={[styles.text, { flexBasis: MIN_TEXT_WIDTH * fontScale }]}>
          <Text
            variant={isListItem ? 'subheading' : 'body'}
            color={destructive ? 'danger' : 'text'}
          >
            {title}
          </Text>
          {subtitle ? (
            <Text variant="caption" color="textSecondary">
              {subtitle}
            </Text>
          ) : null}
          {children}
        </View>
        {value ? (
          <Text weight="semibold" style={styles.value}>
            {value}
          </Text>
        ) : null}
      </View>
      {showChevron ? (
        <CaretRightIcon aria-hidden size={16} weight="bold" color={colors.textSecondary} />
      ) : null}
    </>
  );

  return props.onPress ? (
    <Touchable highlight style={[styles.row, styles.pressable, style]} {...props}>
      {content}
    </Touchable>
  ) : (
    <View style={[styles.row, style]} {...props}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 52,
    paddingVertical: spacing.md,
  },
  pressable: {
    marginHorizontal: -spacing.sm,
    paddingHorizontal: spacing.sm,
    borderRadius: radius.field,
    outlineOffset: -2,
  },
  body: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
  },
  text: { flexGrow: 1, flexShrink: 1 },
  value: { flexShrink: 1 },
});
