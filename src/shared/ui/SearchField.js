import { MagnifyingGlassIcon } from 'phosphor-react-native/src/icons/MagnifyingGlass';
import { XCircleIcon } from 'phosphor-react-native/src/icons/XCircle';
import { useTranslation } from 'react-i18next';

import { createStyles, spacing, useTheme } from '../theme';
import { IconButton } from './IconButton';
import { InputBox } from './InputBox';

export function SearchField({ value, onChangeText, placeholder, style, ...inputProps }) {
  const { t } = useTranslation('ui');
  const styles = useStyles();
  const { colors } = useTheme();

  return (
    <InputBox
      role="searchbox"
      aria-label={placeholder}
      placeholder={placeholder}
      value={value}
      onChangeText={onChangeText}
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      enterKeyHint="search"
      leading={
        <MagnifyingGlassIcon
          aria-hidden
          size={18}
          weight="bold"
          color={colors.textSecondary}
          style={styles.icon}
        />
      }
      trailing={
        value ? (
          <IconButton
            variant="plain"
            icon={XCircleIcon}
            iconWeight="fill"
            color={colors.textSecondary}
            label={t('clearSearch')}
            onPress={() => onChangeText('')}
          />
        ) : null
      }
      style={[styles.box, style]}
      {...inputProps}
    />
  );
}

const useStyles = createStyles(({ colors }) => ({
  box: { minHeight: 46, paddingLeft: spacing.md, borderColor: colors.border },
  icon: { marginLeft: -2, marginRight: -spacing.xs },
}));
