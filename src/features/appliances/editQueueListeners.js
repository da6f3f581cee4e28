import { getErrorMessage } from '../../shared/api/errors';
import { i18n } from '../../shared/i18n';
import { showToast } from '../../shared/ui';
import { isUserRemoval, selectToken, selectUser } from '../auth/sessionSlice';
import { addReplayListener, shouldRetry } from '../connectivity/replayListener';
import { appliancesApi } from './api';
import { editQueued, editsDiscarded, editSettled, selectUnsentEdits } from './editQueueSlice';
import { applyEdit } from './edits';

const { listAppliances, sendApplianceEdit } = appliancesApi.endpoints;
const { getRunningQueryThunk, updateQueryData } = appliancesApi.util;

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
  if (shouldRetry(error)) return false;

  // A list response that predates the edit must not overwrite its result.
  await dispatch(getRunningQueryThunk('listAppliances'));
  if (selectToken(getState()) !== token) return true;

  if (error) showRefusal(edit, error);
  const savedEdit = error ? null : { ...edit, appliance: data ?? edit.appliance };
  dispatch(editSettled({ userId, editId: edit.editId, savedEdit }));
  return true;
}

function updateCachedList({ payload: { savedEdit } }, { dispatch, getState }) {
  if (savedEdit && listAppliances.select()(getState()).data) {
    dispatch(updateQueryData('listAppliances', undefined, (list) => applyEdit(list, savedEdit)));
  } else {
    dispatch(listAppliances.initiate(undefined, { subscribe: false, forceRefetch: true }));
  }
}

export function addEditQueueListeners(startListening) {
  addReplayListener(startListening, {
    queued: editQueued,
    selectNext: (state) => selectUnsentEdits(state)[0],
    send: sendEdit,
  });

  startListening({ actionCreator: editSettled, effect: updateCachedList });

  startListening({
    predicate: isUserRemoval,
    effect: (_, { dispatch, getOriginalState }) => {
      dispatch(editsDiscarded({ userId: selectUser(getOriginalState())?.id }));
    },
  });
}
