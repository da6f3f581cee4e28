import { useTranslation } from 'react-i18next';

import { TextField } from '../../../shared/ui';

export function EmailField(props) {
  const { t } = useTranslation('auth');

  return (
    <TextField
      label={t('email')}
      inputMode="email"
      autoComplete="username"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}
