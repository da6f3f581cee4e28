import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '../../../shared/ui';
import { useRevokeTenant } from '../hooks';

export function RevokeSheet({ home, onClose }) {
  const { t } = useTranslation('homes');
  const revoke = useRevokeTenant(home, onClose);
  const { status, email } = home.tenantAccess;

  return (
    <ConfirmSheet
      visible
      destructive
      title={t(`revoke.${status}.title`)}
      message={t(`revoke.${status}.message`, { email })}
      confirmLabel={t(`revoke.${status}.confirm`)}
      loading={revoke.isLoading}
      error={revoke.errorMessage}
      onConfirm={revoke.run}
      onClose={onClose}
    />
  );
}
