import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../shared/ui';
import { AssignHomesSheet } from './AssignHomesSheet';

export function AssignHomesButton({ group, ...buttonProps }) {
  const { t } = useTranslation('groups');
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <Button label={t('assign.action')} onPress={() => setIsOpen(true)} {...buttonProps} />
      {isOpen ? <AssignHomesSheet group={group} onClose={() => setIsOpen(false)} /> : null}
    </>
  );
}
