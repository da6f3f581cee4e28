import { useDispatch } from 'react-redux';

import { getErrorMessage } from '../../shared/api/errors';
import { i18n } from '../../shared/i18n';
import { showToast } from '../../shared/ui';
import { useDeleteMeMutation, useUpdateMeMutation } from '../auth/api';
import { sessionEnded } from '../auth/sessionSlice';
import { usePreferences } from '../preferences/hooks';

/** Returns a function that changes the language at once, then saves it to the account. */
export function useChangeLanguage() {
  const { setPreferences } = usePreferences();
  const [updateMe] = useUpdateMeMutation();

  return async function changeLanguage(language) {
    setPreferences({ language });
    const { error } = await updateMe({ locale: language });
    if (error) {
      showToast({
        tone: 'error',
        message: i18n.t('settings:languageNotSaved', { lng: language }),
        actionLabel: i18n.t('ui:retry', { lng: language }),
        onAction: () => changeLanguage(language),
      });
    }
  };
}

export function useDeleteAccount() {
  const dispatch = useDispatch();
  const [deleteMe, { isLoading, error, reset }] = useDeleteMeMutation();

  async function deleteAccount() {
    const result = await deleteMe();
    if (!result.error) {
      dispatch(sessionEnded({ reason: 'accountDeleted' }));
    }
  }

  return {
    deleteAccount,
    isDeleting: isLoading,
    errorMessage: error && getErrorMessage(error),
    clearError: reset,
  };
}
