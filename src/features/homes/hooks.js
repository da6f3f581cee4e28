import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '../../shared/api/errors';
import { showToast, useMutationAction } from '../../shared/ui';
import { useRead } from '../connectivity/hooks';
import {
  useArchiveHomeMutation,
  useGetHomeQuery,
  useListHomesQuery,
  useRestoreHomeMutation,
  useRevokeTenantMutation,
} from './api';

/** Every home, archived ones included. */
export function useHomes() {
  return useRead(useListHomesQuery());
}

export function useHome(homeId) {
  return useRead(useGetHomeQuery(homeId, { skip: !homeId }));
}

export function useArchiveHome(home, onArchived) {
  const { t } = useTranslation('homes');

  return useMutationAction(useArchiveHomeMutation(), {
    argument: home.id,
    successMessage: t('archive.done', { label: home.label }),
    onSuccess: onArchived,
  });
}

export function useRevokeTenant(home, onRevoked) {
  const { t } = useTranslation('homes');

  return useMutationAction(useRevokeTenantMutation(), {
    argument: home.id,
    successMessage: t(`revoke.${home.tenantAccess.status}.done`),
    onSuccess: onRevoked,
  });
}

/** Restoring has no sheet in which to show a failure, so a toast reports it. */
export function useRestoreHome(home) {
  const { t } = useTranslation('homes');
  const [mutate, { isLoading }] = useRestoreHomeMutation();

  const run = async () => {
    const { error } = await mutate(home.id);
    showToast(
      error
        ? { tone: 'error', message: getErrorMessage(error) }
        : { tone: 'success', message: t('restore.done', { label: home.label }) },
    );
  };

  return { run, isLoading };
}
