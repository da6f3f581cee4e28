import { CheckIcon } from 'phosphor-react-native/src/icons/Check';
import { View } from 'react-native';

import { createStyles, radius, spacing, useTheme } from '../theme';
import { FieldMessage } from './FieldMessage';
import { Text } from './Text';
import { Touchable } from './Touchable';

function ChoiceRow({ label, description, icon: Icon, leading, trailing, style, ...props }) {
  const styles = useStyles();
  const { colors } = useTheme();

  return (
    <Touchable highlight style={[styles.row, style]} {...props}>
      {leading}
      {Icon ? <Icon aria-hidden size={22} weight="duotone" color={colors.link} /> : null}
      <View style={styles.text}>
        <Text weight="medium">{label}</Text>
        {description ? (
          <Text variant="caption" color="textSecondary">
            {description}
          </Text>
        ) : null}
      </View>
      {trailing}
    </Touchable>
  );
}

export function CheckboxRow({ checked, onChange, ...props }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const checkbox = (
    <View style={[styles.control, styles.checkbox, checked && styles.checked]}>
      {checked ? <CheckIcon aria-hidden size={14} weight="bold" color={colors.onButton} /> : null}
    </View>
  );

  return (
    <ChoiceRow
      role="checkbox"
      aria-checked={checked}
      onPress={() => onChange(!checked)}
      leading={checkbox}
      {...props}
    />
  );
}

export function RadioRow({ checked, ...props }) {
  const styles = useStyles();
  const radio = (
    <View style={[styles.control, checked && styles.checked]}>
      {checked ? <View style={styles.radioDot} /> : null}
    </View>
  );

  return <ChoiceRow role="radio" aria-checked={checked} leading={radio} {...props} />;
}

export function RadioGroup({ label, error, children, ...viewProps }) {
  return (
    <View>
      {label ? <Text variant="label">{label}</Text> : null}
      <View role="radiogroup" aria-label={label} {...viewProps}>
        {children}
      </View>
      <FieldMessage error={error} />
    </View>
  );
}

// The switch is drawn, not a nested Switch, so that the whole row is one accessible control.
export function SwitchRow({ value, onChange, ...props }) {
  const styles = useStyles();
  const toggle = (
    <View style={[styles.switchTrack, value && styles.switchTrackOn]}>
      <View style={styles.switchThumb} />
    </View>
  );

  return (
    <ChoiceRow
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      trailing={toggle}
      {...props}
    />
  );
}

const useStyles = createStyles(({ colors, shadows }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginHorizontal: -spacing.sm,
    padding: spacing.sm,
    borderRadius: radius.field,
    outlineOffset: -2,
  },
  text: { flex: 1 },
  control: {
    width: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderColor: colors.textSecondary,
    borderRadius: radius.pill,
  },
  checkbox: { borderRadius: 6 },
  checked: { borderColor: colors.focusRing, backgroundColor: colors.button },
  radioDot: {
    width: 8,
    height: 8,
    borderRadius: radius.pill,
    backgroundColor: colors.onButton,
  },
  switchTrack: {
    width: 48,
    padding: 3,
    borderRadius: radius.pill,
    backgroundColor: colors.switchOff,
  },
  switchTrackOn: { alignItems: 'flex-end', backgroundColor: colors.button },
  switchThumb: {
    width: 22,
    height: 22,
    borderRadius: radius.pill,
    backgroundColor: colors.onButton,
    ...shadows.thumb,
  },
}));
