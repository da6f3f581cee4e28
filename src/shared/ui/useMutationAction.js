import { getErrorMessage } from '../api/errors';
import { showToast } from './toastStore';

/**
 * Wraps the result of an RTK Query mutation hook for a button. `run` sends `argument`; a success
 * shows `successMessage` and calls `onSuccess`, and a failure is exposed as `errorMessage`.
 */
export function useMutationAction(mutation, { argument, successMessage, onSuccess }) {
  const [mutate, { isLoading, error }] = mutation;

  async function run() {
    const result = await mutate(argument);
    if (!result.error) {
      showToast({ tone: 'success', message: successMessage });
      onSuccess?.();
    }
  }

  return { run, isLoading, errorMessage: error && getErrorMessage(error) };
}
