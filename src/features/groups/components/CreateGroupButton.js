import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Sheet } from '../../../shared/ui';
import { useGroupNameForm } from '../hooks';
import { GroupNameField } from './GroupNameField';

export function CreateGroupButton(buttonProps) {
  const { t } = useTranslation('groups');
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <Button
        size="medium"
        icon={PlusIcon}
        label={t('create.action')}
        onPress={() => setIsOpen(true)}
        {...buttonProps}
      />
      {isOpen ? <CreateGroupSheet onClose={() => setIsOpen(false)} /> : null}
    </>
  );
}

function CreateGroupSheet({ onClose }) {
  const { t } = useTranslation('groups');
  const form = useGroupNameForm(null, onClose);

  return (
    <Sheet
      visible
      title={t('create.title')}
      isDirty={form.isDirty}
      onClose={onClose}
      footer={
        <Button label={t('create.submit')} loading={form.isSubmitting} onPress={form.submit} />
      }
    >
      <GroupNameField form={form} />
    </Sheet>
  );
}
