import { useTranslation } from 'react-i18next';

import { Banner, Button, showToast, TextField, useForm } from '../../shared/ui';
import { useCreateGroupMutation, useRenameGroupMutation } from './api';
import { validateGroupName } from './groupName';

/**
 * Returns the props of a Sheet that renames `group`, or creates a group when it is undefined.
 * Unlike a component, props can replace the content of a Sheet that is already open.
 */
export function useGroupNameSheet(group, onClose) {
  const { t } = useTranslation('groups');
  const form = useGroupNameForm(group, onClose);
  const action = group ? 'rename' : 'create';

  return {
    title: t(`${action}.title`),
    isDirty: form.isDirty,
    onClose,
    footer: (
      <Button label={t(`${action}.submit`)} loading={form.isSubmitting} onPress={form.submit} />
    ),
    children: (
      <>
        <TextField
          autoFocus
          autoComplete="off"
          label={t('form.name')}
          hint={t('form.hint')}
          {...form.getFieldProps('name')}
        />
        {form.formError ? <Banner tone="danger" message={form.formError} /> : null}
      </>
    ),
  };
}

function useGroupNameForm(group, onSaved) {
  const { t } = useTranslation('groups');
  const [createGroup] = useCreateGroupMutation();
  const [renameGroup] = useRenameGroupMutation();

  async function saveName(name) {
    await (group ? renameGroup({ groupId: group.id, name }) : createGroup({ name })).unwrap();
    showToast({ tone: 'success', message: t(group ? 'rename.done' : 'create.done', { name }) });
    onSaved();
  }

  return useForm({
    initialValues: { name: group?.name ?? '' },
    validate: ({ name }) => ({ name: validateGroupName(name, t) }),
    serverMessages: { name: { duplicate: t('form.duplicate') } },
    onSubmit: ({ name }) => saveName(name.trim()),
  });
}
