import { isAnyOf } from '@reduxjs/toolkit';

import { editQueued, editSettled } from '../features/appliances/editQueueSlice';
import { sessionEnded, sessionStarted, userUpdated } from '../features/auth/sessionSlice';
import {
  languageChosen,
  languageSettled,
  preferencesChanged,
} from '../features/preferences/preferencesSlice';
import { openTabChannel } from '../shared/storage/browserTabs';

const isSharedAction = isAnyOf(
  sessionStarted,
  sessionEnded,
  userUpdated,
  editQueued,
  editSettled,
  preferencesChanged,
  languageChosen,
  languageSettled,
);

/**
 * Browser tabs persist to the same storage keys. Each tab applies the others' changes to the
 * session, queue and preferences, so that none overwrites them with an older state.
 */
export function tabSyncMiddleware({ dispatch }) {
  const postAction = openTabChannel((action) => dispatch({ ...action, meta: { isRemote: true } }));

  return (next) => (action) => {
    if (isSharedAction(action) && !action.meta?.isRemote) postAction(action);
    return next(action);
  };
}
