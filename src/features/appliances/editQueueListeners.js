import { getErrorMessage, isTransientError } from '../../shared/api/errors';
import { i18n } from '../../shared/i18n';
import { showToast } from '../../shared/ui';
import { isUserRemoval, selectToken, selectUser, sessionStarted } from '../auth/sessionSlice';
import { isRefresh } from '../connectivity/connectivityListeners';
import { appliancesApi } from './api';
import { editQueued, editsDiscarded, editSettled, selectUnsentEdits } from './editQueueSlice';
import { applyEdit } from './edits';

const RETRY_INTERVAL_MS = 15_000;

const { listAppliances, sendApplianceEdit } = appliancesApi.endpoints;
const { getRunningQueryThunk, updateQueryData } = appliancesApi.util;

function isRetryTrigger(action, state, previousState) {
  return (
    editQueued.match(action) ||
    sessionStarted.match(action) ||
    isRefresh(action, state, previousState)
  );
}

function showRefusal({ type, appliance }, error) {
  const message = i18n.t(type === 'delete' ? 'refusedDelete' : 'refusedSave', {
    ns: 'appliances',
    name: appliance.name,
    reason: getErrorMessage(error),
  });
  showToast({ tone: 'error', message });
}

/** Sends `edit` once. Returns false when it stays in the queue and needs a later retry. */
async function sendEdit(edit, { dispatch, getState }) {
  const token = selectToken(getState());
  const userId = selectUser(getState()).id;
  const { data, error } = await dispatch(sendApplianceEdit.initiate(edit, { track: false }));
  if (error && (error.status === 401 || isTransientError(error))) return false;

  // A list response that predates the edit must not overwrite its result.
  await dispatch(getRunningQueryThunk('listAppliances'));
  if (selectToken(getState()) !== token) return true;

  if (error) {
    showRefusal(edit, error);
    dispatch(listAppliances.initiate(undefined, { subscribe: false, forceRefetch: true }));
  } else {
    const savedEdit = { ...edit, appliance: data ?? edit.appliance };
    dispatch(updateQueryData('listAppliances', undefined, (list) => applyEdit(list, savedEdit)));
  }
  dispatch(editSettled({ userId, editId: edit.editId }));
  return true;
}

function hasUnsentEdits(state) {
  return selectUnsentEdits(state).length > 0;
}

async function replayQueue(_, listenerApi) {
  const { condition, getState, subscribe, unsubscribe } = listenerApi;

  // One replay at a time keeps the edits in order.
  unsubscribe();
  try {
    while (hasUnsentEdits(getState())) {
      const canContinue = await sendEdit(selectUnsentEdits(getState())[0], listenerApi);
      if (!canContinue) await condition(isRetryTrigger, RETRY_INTERVAL_MS);
    }
  } finally {
    subscribe();
  }
}

export function addEditQueueListeners(startListening) {
  startListening({ predicate: (_, state) => hasUnsentEdits(state), effect: replayQueue });

  startListening({
    predicate: isUserRemoval,
    effect: (_, { dispatch, getOriginalState }) => {
      dispatch(editsDiscarded({ userId: selectUser(getOriginalState())?.id }));
    },
  });
}
