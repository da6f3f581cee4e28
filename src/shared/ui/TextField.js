import { EyeIcon } from 'phosphor-react-native/src/icons/Eye';
import { EyeSlashIcon } from 'phosphor-react-native/src/icons/EyeSlash';
import { useId, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing, useTheme } from '../theme';
import { FieldMessage } from './FieldMessage';
import { IconButton } from './IconButton';
import { InputBox } from './InputBox';
import { Text } from './Text';

const SECURE_INPUT_PROPS = { autoCapitalize: 'none', autoCorrect: false };

export function TextField({ label, error, hint, unit, secure = false, style, ...inputProps }) {
  const { t } = useTranslation('ui');
  const { colors } = useTheme();
  const messageId = useId();
  const [isRevealed, setIsRevealed] = useState(false);
  const message = error || hint;

  const trailing = (
    <>
      {unit ? (
        <Text variant="caption" color="textSecondary" style={styles.unit}>
          {unit}
        </Text>
      ) : null}
      {secure ? (
        <IconButton
          variant="plain"
          icon={isRevealed ? EyeSlashIcon : EyeIcon}
          color={colors.textSecondary}
          label={t(isRevealed ? 'hidePassword' : 'showPassword')}
          onPress={() => setIsRevealed(!isRevealed)}
        />
      ) : null}
    </>
  );

  return (
    <View style={[styles.field, style]}>
      <Text variant="label">{label}</Text>
      <InputBox
        aria-label={label}
        aria-describedby={message ? messageId : undefined}
        accessibilityHint={message || unit}
        invalid={Boolean(error)}
        secureTextEntry={secure && !isRevealed}
        trailing={trailing}
        {...(secure && SECURE_INPUT_PROPS)}
        {...inputProps}
      />
      <FieldMessage id={messageId} error={error} hint={hint} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
  unit: { paddingRight: spacing.md },
});
