import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, showToast } from '../../../shared/ui';
import { useCreateGroupMutation } from '../api';
import { GroupNameSheet } from './GroupNameSheet';

export function CreateGroupButton(buttonProps) {
  const { t } = useTranslation('groups');
  const [createGroup] = useCreateGroupMutation();
  const [isOpen, setIsOpen] = useState(false);

  async function saveGroup(name) {
    await createGroup({ name }).unwrap();
    showToast({ tone: 'success', message: t('create.done', { name }) });
    setIsOpen(false);
  }

  return (
    <>
      <Button
        size="medium"
        icon={PlusIcon}
        label={t('create.action')}
        onPress={() => setIsOpen(true)}
        {...buttonProps}
      />
      {isOpen ? (
        <GroupNameSheet
          title={t('create.title')}
          submitLabel={t('create.submit')}
          onSave={saveGroup}
          onClose={() => setIsOpen(false)}
        />
      ) : null}
    </>
  );
}
