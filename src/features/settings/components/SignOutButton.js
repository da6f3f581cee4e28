import { SignOutIcon } from 'phosphor-react-native/src/icons/SignOut';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ConfirmSheet } from '../../../shared/ui';
import { useUnsentEditCount } from '../../appliances/hooks';
import { useSignOut } from '../../auth/sessionHooks';

export function SignOutButton() {
  const { t } = useTranslation('settings', { keyPrefix: 'signOut' });
  const unsentEditCount = useUnsentEditCount();
  const signOut = useSignOut();
  const [step, setStep] = useState('idle');

  function startSignOut() {
    setStep('signingOut');
    signOut();
  }

  return (
    <>
      <Button
        variant="danger"
        icon={SignOutIcon}
        label={t('action')}
        loading={step === 'signingOut'}
        onPress={unsentEditCount > 0 ? () => setStep('confirming') : startSignOut}
      />
      <ConfirmSheet
        destructive
        visible={step === 'confirming'}
        title={t('title')}
        message={t('unsent', { count: unsentEditCount })}
        confirmLabel={t('confirm')}
        onConfirm={startSignOut}
        onClose={() => setStep('idle')}
      />
    </>
  );
}
