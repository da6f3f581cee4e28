import { useCallback } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { getDeviceLanguage } from '../../shared/i18n';
import { useCurrentUser } from '../auth/sessionHooks';
import {
  languageChosen,
  preferencesChanged,
  selectChosenLanguage,
  selectPreferences,
} from './preferencesSlice';

/** The preferences that belong to the device. */
export function usePreferences() {
  const dispatch = useDispatch();
  const { chartUnit, theme, applianceId } = useSelector(selectPreferences);
  const setPreferences = useCallback(
    (changes) => dispatch(preferencesChanged(changes)),
    [dispatch],
  );

  return { chartUnit, theme, applianceId, setPreferences };
}

/** `chooseLanguage` applies at once, and reaches the account when the server is reachable. */
export function useLanguage() {
  const dispatch = useDispatch();
  const user = useCurrentUser();

  return {
    language: useSelector(selectChosenLanguage) ?? getDeviceLanguage(),
    chooseLanguage: (language) => dispatch(languageChosen({ userId: user.id, language })),
  };
}
