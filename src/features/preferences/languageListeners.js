import { getDeviceLanguage } from '../../shared/i18n';
import { sessionApi } from '../auth/sessionApi';
import { selectUser, sessionStarted, userUpdated } from '../auth/sessionSlice';
import { addReplayListener, shouldRetry } from '../connectivity/replayListener';
import {
  languageChosen,
  languageSettled,
  selectChosenLanguage,
  selectUnsentLanguage,
} from './preferencesSlice';

function saveToAccount(changes) {
  return sessionApi.endpoints.updateMe.initiate(changes, { track: false });
}

/** Sends `language` once. Returns false when it needs a later retry. */
async function sendChosenLanguage(language, { dispatch, getState }) {
  const userId = selectUser(getState()).id;
  const { data: user, error } = await dispatch(saveToAccount({ locale: language }));
  if (shouldRetry(error)) return false;

  // A /me response that predates the choice must not overwrite it.
  await dispatch(sessionApi.util.getRunningQueryThunk('getMe'));
  if (user) dispatch(userUpdated(user));
  dispatch(languageSettled({ userId, language }));
  return true;
}

// Until the user chooses a language, mail follows the device of their latest sign-in.
function sendDeviceLanguage({ payload: { user } }, { dispatch, getState }) {
  const locale = getDeviceLanguage();
  if (!selectChosenLanguage(getState()) && user.locale !== locale) {
    dispatch(saveToAccount({ locale, isDeviceLocale: true }));
  }
}

export function addLanguageListeners(startListening) {
  addReplayListener(startListening, {
    queued: languageChosen,
    selectNext: selectUnsentLanguage,
    send: sendChosenLanguage,
  });

  startListening({ actionCreator: sessionStarted, effect: sendDeviceLanguage });
}
