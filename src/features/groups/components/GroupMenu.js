import { DotsThreeIcon } from 'phosphor-react-native/src/icons/DotsThree';
import { ListChecksIcon } from 'phosphor-react-native/src/icons/ListChecks';
import { PencilSimpleIcon } from 'phosphor-react-native/src/icons/PencilSimple';
import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ConfirmSheet, Divider, IconButton, ListRow, Sheet, showToast } from '../../../shared/ui';
import { useRenameGroupMutation } from '../api';
import { useGroupDeletion } from '../hooks';
import { AssignHomesSheet } from './AssignHomesSheet';
import { GroupNameSheet } from './GroupNameSheet';

/** A button that opens the actions of `group`: assign homes, rename and delete. */
export function GroupMenu({ group, onDeleted, ...buttonProps }) {
  const { t } = useTranslation('groups');
  const [openSheet, setOpenSheet] = useState(null);
  const close = () => setOpenSheet(null);

  function handleDeleted() {
    close();
    onDeleted?.();
  }

  return (
    <>
      <IconButton
        icon={DotsThreeIcon}
        label={t('menu', { name: group.name })}
        onPress={() => setOpenSheet('menu')}
        {...buttonProps}
      />
      <Sheet visible={openSheet !== null} title={group.name} onClose={close}>
        <View>
          <ListRow
            icon={ListChecksIcon}
            title={t('assign.action')}
            onPress={() => setOpenSheet('assign')}
          />
          <Divider />
          <ListRow
            icon={PencilSimpleIcon}
            title={t('rename.action')}
            onPress={() => setOpenSheet('rename')}
          />
          <Divider />
          <ListRow
            icon={TrashIcon}
            title={t('delete.action')}
            onPress={() => setOpenSheet('delete')}
          />
          {/* Nested in the menu, because iOS cannot swap two sibling modals. */}
          {openSheet === 'assign' ? <AssignHomesSheet group={group} onClose={close} /> : null}
          {openSheet === 'rename' ? <RenameSheet group={group} onClose={close} /> : null}
          {openSheet === 'delete' ? (
            <DeleteSheet group={group} onDeleted={handleDeleted} onClose={close} />
          ) : null}
        </View>
      </Sheet>
    </>
  );
}

function RenameSheet({ group, onClose }) {
  const { t } = useTranslation('groups');
  const [renameGroup] = useRenameGroupMutation();

  async function saveName(name) {
    await renameGroup({ groupId: group.id, name }).unwrap();
    showToast({ tone: 'success', message: t('rename.done', { name }) });
    onClose();
  }

  return (
    <GroupNameSheet
      title={t('rename.title')}
      submitLabel={t('rename.submit')}
      initialName={group.name}
      onSave={saveName}
      onClose={onClose}
    />
  );
}

function DeleteSheet({ group, onDeleted, onClose }) {
  const { t } = useTranslation('groups');
  const { confirmDeletion, isDeleting, errorMessage } = useGroupDeletion(group, onDeleted);

  return (
    <ConfirmSheet
      visible
      destructive
      title={t('delete.title', { name: group.name })}
      message={t('delete.message', { count: group.homeCount })}
      confirmLabel={t('delete.confirm')}
      loading={isDeleting}
      error={errorMessage}
      onConfirm={confirmDeletion}
      onClose={onClose}
    />
  );
}
