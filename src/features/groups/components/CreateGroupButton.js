import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Sheet } from '../../../shared/ui';
import { useGroupNameSheet } from '../useGroupNameSheet';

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
  const sheetProps = useGroupNameSheet(undefined, onClose);

  return <Sheet visible {...sheetProps} />;
}
