import { useTranslation } from 'react-i18next';

import { Banner } from './Banner';
import { Button } from './Button';
import { SheetFrame } from './SheetFrame';
import { Text } from './Text';

export function ConfirmSheet({
  visible,
  title,
  message,
  confirmLabel,
  cancelLabel,
  destructive = false,
  loading = false,
  error,
  onConfirm,
  onClose,
  children,
}) {
  const { t } = useTranslation('ui');

  if (!visible) {
    return null;
  }

  const buttons = (
    <>
      <Button
        variant={destructive ? 'destructive' : 'primary'}
        label={confirmLabel}
        loading={loading}
        onPress={() => onConfirm()}
      />
      <Button variant="secondary" label={cancelLabel ?? t('cancel')} onPress={() => onClose()} />
    </>
  );

  return (
    <SheetFrame title={title} onClose={onClose} footer={buttons}>
      <Text color="textOnTrack">{message}</Text>
      {children}
      {error ? <Banner tone="danger" message={error} /> : null}
    </SheetFrame>
  );
}

export function DiscardSheet({ visible, onDiscard, onClose }) {
  const { t } = useTranslation('ui');

  return (
    <ConfirmSheet
      destructive
      visible={visible}
      title={t('discard.title')}
      message={t('discard.message')}
      confirmLabel={t('discard.confirm')}
      cancelLabel={t('discard.cancel')}
      onConfirm={onDiscard}
      onClose={onClose}
    />
  );
}
