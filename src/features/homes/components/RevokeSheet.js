import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '../../../shared/ui';
import { useRevokeTenant } from '../hooks';

export function RevokeSheet({ home, onClose }) {
  const { t } = useTranslation('homes');
  const revoke = useRevokeTenant(home);
  const { status, email } = home.tenantAccess;

  const confirmRevoke = async () => {
    if (await revoke.run()) {
      onClose();
    }
  };

  return (
    <ConfirmSheet
      visible
      destructive
      title={t(`revoke.${status}.title`)}
      message={t(`revoke.${status}.message`, { email })}
      confirmLabel={t(`revoke.${status}.confirm`)}
      loading={revoke.isLoading}
      error={revoke.errorMessage}
      onConfirm={confirmRevoke}
      onClose={onClose}
    />
  );
}
