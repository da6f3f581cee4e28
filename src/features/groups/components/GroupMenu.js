import { DotsThreeIcon } from 'phosphor-react-native/src/icons/DotsThree';
import { ListChecksIcon } from 'phosphor-react-native/src/icons/ListChecks';
import { PencilSimpleIcon } from 'phosphor-react-native/src/icons/PencilSimple';
import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ConfirmSheet, Divider, IconButton, ListRow, Sheet } from '../../../shared/ui';
import { useDeleteGroup } from '../hooks';
import { useGroupNameSheet } from '../useGroupNameSheet';
import { AssignHomesSheet } from './AssignHomesSheet';

/** A button that opens the actions of `group`: assign homes, rename and delete. */
export function GroupMenu({ group, onDeleted, ...buttonProps }) {
  const { t } = useTranslation('groups');
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <IconButton
        icon={DotsThreeIcon}
        label={t('menu', { name: group.name })}
        onPress={() => setIsOpen(true)}
        {...buttonProps}
      />
      {isOpen ? (
        <ActionSheet group={group} onDeleted={onDeleted} onClose={() => setIsOpen(false)} />
      ) : null}
    </>
  );
}

// iOS cannot swap two sibling modals, so an action replaces this sheet's content or nests in it.
function ActionSheet({ group, onDeleted, onClose }) {
  const { t } = useTranslation('groups');
  const [action, setAction] = useState(null);
  const renameSheetProps = useGroupNameSheet(group, onClose);

  function handleDeleted() {
    onClose();
    onDeleted?.();
  }

  if (action === 'rename') {
    return <Sheet visible {...renameSheetProps} />;
  }
  return (
    <Sheet visible title={group.name} onClose={onClose}>
      <View>
        <ListRow
          icon={ListChecksIcon}
          title={t('assign.action')}
          onPress={() => setAction('assign')}
        />
        <Divider />
        <ListRow
          icon={PencilSimpleIcon}
          title={t('rename.action')}
          onPress={() => setAction('rename')}
        />
        <Divider />
        <ListRow
          destructive
          icon={TrashIcon}
          title={t('delete.action')}
          onPress={() => setAction('delete')}
        />
        {action === 'assign' ? <AssignHomesSheet group={group} onClose={onClose} /> : null}
        {action === 'delete' ? (
          <DeleteSheet group={group} onDeleted={handleDeleted} onClose={onClose} />
        ) : null}
      </View>
    </Sheet>
  );
}

function DeleteSheet({ group, onDeleted, onClose }) {
  const { t } = useTranslation('groups');
  const deletion = useDeleteGroup(group, onDeleted);

  return (
    <ConfirmSheet
      visible
      destructive
      title={t('delete.title', { name: group.name })}
      message={t('delete.message', { count: group.homeCount })}
      confirmLabel={t('delete.confirm')}
      loading={deletion.isLoading}
      error={deletion.errorMessage}
      onConfirm={deletion.run}
      onClose={onClose}
    />
  );
}
