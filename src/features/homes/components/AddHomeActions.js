import { ClipboardTextIcon } from 'phosphor-react-native/src/icons/ClipboardText';
import { HouseLineIcon } from 'phosphor-react-native/src/icons/HouseLine';
import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import { useTranslation } from 'react-i18next';

import { useIsWide } from '../../../shared/theme';
import { Button, EmptyState, IconButton } from '../../../shared/ui';

export function AddHomeButton({ size, onPress }) {
  const { t } = useTranslation('homes');

  return <Button size={size} icon={PlusIcon} label={t('manage.add')} onPress={onPress} />;
}

export function PasteHomesButton({ onPress }) {
  const { t } = useTranslation('homes');
  const props = { icon: ClipboardTextIcon, label: t('paste.title'), onPress };

  return useIsWide() ? (
    <Button variant="secondary" size="medium" {...props} />
  ) : (
    <IconButton {...props} />
  );
}

export function NoHomesState({ onAdd, onPaste }) {
  const { t } = useTranslation('homes');

  return (
    <EmptyState
      icon={HouseLineIcon}
      title={t('manage.empty.all.title')}
      message={t('manage.empty.all.message')}
      actionLabel={t('manage.add')}
      actionIcon={PlusIcon}
      onAction={onAdd}
    >
      <Button variant="link" icon={ClipboardTextIcon} label={t('paste.title')} onPress={onPaste} />
    </EmptyState>
  );
}
