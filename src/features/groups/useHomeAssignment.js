import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useMutationAction } from '../../shared/ui';
import { useHomes } from '../homes/hooks';
import { useAssignGroupHomesMutation } from './api';
import { getAssignment, listCandidates } from './assignment';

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
