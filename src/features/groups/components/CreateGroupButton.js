import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../shared/ui';
import { GroupNameSheet } from './GroupNameSheet';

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
      {isOpen ? <GroupNameSheet onClose={() => setIsOpen(false)} /> : null}
    </>
  );
}
