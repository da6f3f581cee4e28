import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '../../shared/api/errors';
import { showToast } from '../../shared/ui';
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

/** `run` resolves to whether the mutation succeeded; a failure is exposed as `errorMessage`. */
function useHomeAction([mutate, { isLoading, error }], homeId, successMessage) {
  const run = async () => {
    const result = await mutate(homeId);
    if (!result.error) {
      showToast({ tone: 'success', message: successMessage });
    }
    return !result.error;
  };

  return { run, isLoading, errorMessage: error && getErrorMessage(error) };
}

export function useArchiveHome(home) {
  const { t } = useTranslation('homes');

  return useHomeAction(useArchiveHomeMutation(), home.id, t('archive.done', { label: home.label }));
}

export function useRevokeTenant(home) {
  const { t } = useTranslation('homes');
  const successMessage = t(`revoke.${home.tenantAccess.status}.done`);

  return useHomeAction(useRevokeTenantMutation(), home.id, successMessage);
}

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
