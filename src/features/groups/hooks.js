import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast, useForm, useMutationAction } from '../../shared/ui';
import { useRead } from '../connectivity/hooks';
import { useHistory } from '../history/hooks';
import { useHomes } from '../homes/hooks';
import { filterGroupHomes, filterHomes } from '../scheme/homeFilters';
import { combineReads, useSchemeHomes } from '../scheme/hooks';
import {
  useAssignGroupHomesMutation,
  useCreateGroupMutation,
  useDeleteGroupMutation,
  useListGroupsQuery,
  useListGroupTotalsQuery,
  useRenameGroupMutation,
} from './api';
import { getAssignment, listCandidates } from './assignment';
import { validateGroupName } from './groupName';

export function useGroups() {
  return useRead(useListGroupsQuery());
}

export function useGroupTotals({ from, to }, { skip = false } = {}) {
  return useRead(useListGroupTotalsQuery({ from, to }, { skip }));
}

/** The API has no route for one group, so this read finds it in the list. */
function useGroup(groupId) {
  const query = useListGroupsQuery();
  const read = useRead(query);
  const group = read.data?.find(({ id }) => id === groupId);

  if (read.data && !group) {
    return { ...read, data: undefined, status: query.isFetching ? 'loading' : 'notFound' };
  }
  return { ...read, data: group };
}

/** `storage` filters both the history and the homes. */
export function useGroupDetail(groupId, storage, period) {
  const groupRead = useGroup(groupId);
  const homesRead = useSchemeHomes(period);
  const homes = useMemo(
    () => homesRead.data && filterGroupHomes(homesRead.data, groupId, storage),
    [homesRead.data, groupId, storage],
  );

  return combineReads({
    groupRead,
    historyRead: useHistory({ scope: 'group', id: groupId, storage }, period),
    homesRead: { ...homesRead, data: homes },
  });
}

/** Returns "41 homes", or "14 of 41 homes" under a storage filter. */
export function useGroupSummary(group, storage, homes) {
  const { t } = useTranslation('groups');

  if (!group) {
    return undefined;
  }
  const count = group.homeCount;
  return storage === 'all' || !homes
    ? t('homeCount', { count })
    : t('filteredHomeCount', { count, filteredCount: filterHomes(homes, 'all').length });
}

/** Returns a function that leaves every screen of a deleted group for the list of groups. */
export function useReturnToGroups() {
  const navigation = useNavigation();

  return () => {
    if (navigation.getState().routes.some((route) => route.name === 'Groups')) {
      navigation.popTo('Groups', undefined, { merge: true });
    } else {
      navigation.popTo('Overview', { tab: 'groups' }, { merge: true });
    }
  };
}

/** Renames `group`, or creates a group when it is undefined. */
export function useGroupNameForm(group, onSaved) {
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

export function useGroupDeletion(group, onDeleted) {
  const { t } = useTranslation('groups');

  return useMutationAction(useDeleteGroupMutation(), {
    argument: group.id,
    successMessage: t('delete.done', { name: group.name }),
    onSuccess: onDeleted,
  });
}

/** The selection is stored as overrides, so a refetch neither loses it nor leaves it stale. */
export function useHomeAssignment(group, onSaved) {
  const { t } = useTranslation('groups');
  const read = useHomes();
  const [overrides, setOverrides] = useState({});
  const candidates = useMemo(
    () => listCandidates(read.data ?? [], group.id),
    [read.data, group.id],
  );
  const assignment = getAssignment(candidates, group.id, overrides);

  function setSelected(homes, isSelected) {
    const changes = Object.fromEntries(homes.map((home) => [home.id, isSelected]));
    setOverrides((current) => ({ ...current, ...changes }));
  }

  const saveAction = useMutationAction(useAssignGroupHomesMutation(), {
    argument: { groupId: group.id, homeIds: [...assignment.selectedIds] },
    successMessage: t('assign.done', { name: group.name, count: assignment.selectedIds.size }),
    onSuccess: onSaved,
  });

  return { ...assignment, read, candidates, setSelected, saveAction };
}
