import { useCallback } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { getDeviceLanguage } from '../../shared/i18n';
import { preferencesChanged, selectPreferences } from './preferencesSlice';

export function usePreferences() {
  const dispatch = useDispatch();
  const { language, chartUnit, theme, applianceId } = useSelector(selectPreferences);
  const setPreferences = useCallback(
    (changes) => dispatch(preferencesChanged(changes)),
    [dispatch],
  );

  return {
    language: language ?? getDeviceLanguage(),
    chartUnit,
    theme,
    applianceId,
    setPreferences,
  };
}
