import { useDispatch } from 'react-redux';

import { getErrorMessage } from '../../shared/api/errors';
import { useDeleteMeMutation } from '../auth/api';
import { sessionEnded } from '../auth/sessionSlice';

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
