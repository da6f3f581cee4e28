import { ShieldCheckIcon } from 'phosphor-react-native/src/icons/ShieldCheck';
import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet, ListCard, ListRow, SectionHeader } from '../../../shared/ui';
import { useDeleteAccount } from '../hooks';

export function AccountSettings({ onOpenPrivacy }) {
  const { t } = useTranslation('settings');
  const { deleteAccount, isDeleting, errorMessage, clearError } = useDeleteAccount();
  const [isConfirming, setIsConfirming] = useState(false);

  function openConfirmation() {
    clearError();
    setIsConfirming(true);
  }

  return (
    <>
      <SectionHeader title={t('account')} />
      <ListCard>
        <ListRow
          showChevron
          icon={ShieldCheckIcon}
          title={t('navigation:Privacy')}
          onPress={onOpenPrivacy}
        />
        <ListRow
          destructive
          icon={TrashIcon}
          title={t('deleteAccount.action')}
          onPress={openConfirmation}
        />
      </ListCard>
      <ConfirmSheet
        destructive
        visible={isConfirming}
        title={t('deleteAccount.title')}
        message={t('deleteAccount.message')}
        confirmLabel={t('deleteAccount.confirm')}
        loading={isDeleting}
        error={errorMessage}
        onConfirm={deleteAccount}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
