import { useTranslation } from 'react-i18next';

import { useFormat } from '../../shared/format';
import { showToast, useDiscardGuard, useForm } from '../../shared/ui';
import { useCreateGroupMutation } from '../groups/api';
import { useGroups } from '../groups/hooks';
import { useCreateHomeMutation, useUpdateHomeMutation } from './api';
import { NEW_GROUP_ID, toFormValues, toHomeInput, validateHomeForm } from './homeForm';

/** The form that edits `home`. Without `home` it creates one, prefilled with `rejectedMeterId`. */
export function useHomeForm(home, rejectedMeterId) {
  const { t } = useTranslation('homes');
  const { formatNumber } = useFormat();
  // Until the list is loaded, the home's own group is the only one known.
  const ownGroups = home?.groupId ? [{ id: home.groupId, name: home.groupName }] : [];
  const groups = useGroups().data ?? ownGroups;
  const [createGroup] = useCreateGroupMutation();
  const [createHome] = useCreateHomeMutation();
  const [updateHome] = useUpdateHomeMutation();

  const form = useForm({
    initialValues: toFormValues(home ?? { meterId: rejectedMeterId }, formatNumber),
    validate: (values) => validateHomeForm(values, t),
    serverMessages: { meterId: { duplicate: t('form.duplicateMeterId') } },
    onSubmit: saveHome,
  });
  const discardGuard = useDiscardGuard(form.isDirty);

  async function findOrCreateGroup(name) {
    const existingGroup = groups.find((group) => group.name.toLowerCase() === name.toLowerCase());
    const group = existingGroup ?? (await createGroup({ name }).unwrap());
    // Selecting the group keeps a second submit, after a refused home, from creating it again.
    form.setValues({ groupId: group.id, newGroupName: '' });
    return group;
  }

  async function saveHome(values) {
    const input = toHomeInput(values);
    if (input.groupId === NEW_GROUP_ID) {
      input.groupId = (await findOrCreateGroup(values.newGroupName.trim())).id;
    }
    await (home ? updateHome({ homeId: home.id, ...input }) : createHome(input)).unwrap();
    showToast({
      tone: 'success',
      message: t(home ? 'form.updated' : 'form.created', { label: input.label }),
    });
    discardGuard.leaveScreen();
  }

  return { form, groups, discardGuard };
}
