import { ArchiveIcon } from 'phosphor-react-native/src/icons/Archive';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, Button, ConfirmSheet } from '../../../shared/ui';
import { useArchiveHome } from '../hooks';

export function ArchiveButton({ home, onArchived }) {
  const { t } = useTranslation('homes');
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <Button
        variant="danger"
        icon={ArchiveIcon}
        label={t('archive.action')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming ? (
        <ArchiveSheet home={home} onArchived={onArchived} onClose={() => setIsConfirming(false)} />
      ) : null}
    </>
  );
}

function ArchiveSheet({ home, onArchived, onClose }) {
  const { t } = useTranslation('homes');
  const archive = useArchiveHome(home, () => {
    onClose();
    onArchived();
  });
  const { status, email } = home.tenantAccess;

  return (
    <ConfirmSheet
      visible
      destructive
      title={t('archive.title')}
      message={t('archive.message', { label: home.label })}
      confirmLabel={t('archive.confirm')}
      loading={archive.isLoading}
      error={archive.errorMessage}
      onConfirm={archive.run}
      onClose={onClose}
    >
      {status === 'none' ? null : (
        <Banner tone="warning" message={t(`archive.revokes.${status}`, { email })} />
      )}
    </ConfirmSheet>
  );
}
