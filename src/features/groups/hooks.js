import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useMutationAction } from '../../shared/ui';
import { useRead } from '../connectivity/hooks';
import { useDeleteGroupMutation, useListGroupsQuery, useListGroupTotalsQuery } from './api';

export function useGroups() {
  return useRead(useListGroupsQuery());
}

export function useGroupTotals({ from, to }, { skip = false } = {}) {
  return useRead(useListGroupTotalsQuery({ from, to }, { skip }));
}

export function useDeleteGroup(group, onDeleted) {
  const { t } = useTranslation('groups');

  return useMutationAction(useDeleteGroupMutation(), {
    argument: group.id,
    successMessage: t('delete.done', { name: group.name }),
    onSuccess: onDeleted,
  });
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
