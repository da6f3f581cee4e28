import { useTranslation } from 'react-i18next';

import { Button } from '../../../shared/ui';
import { useRestoreHome } from '../hooks';

export function RestoreButton({ home, ...buttonProps }) {
  const { t } = useTranslation('homes');
  const restore = useRestoreHome(home);

  return (
    <Button
      variant="secondary"
      size="medium"
      label={t('restore.action')}
      aria-label={t('restore.namedAction', { label: home.label })}
      loading={restore.isLoading}
      onPress={restore.run}
      {...buttonProps}
    />
  );
}
