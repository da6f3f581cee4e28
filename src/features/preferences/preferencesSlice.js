import { createSlice } from '@reduxjs/toolkit';

import { isUserRemoval, selectUser } from '../auth/sessionSlice';

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState: {
    /** `kWh` or `kW`. */
    chartUnit: 'kWh',
    /** `auto`, `light` or `dark`. */
    theme: 'auto',
    /** The appliance of Home Now's indicator, or null for the first one. */
    applianceId: null,
    /** The language belongs to the account; a choice stays here until the server has saved it. */
    unsentLanguageByUserId: {},
  },
  reducers: {
    preferencesChanged: (preferences, { payload: changes }) => ({ ...preferences, ...changes }),
    languageChosen: ({ unsentLanguageByUserId }, { payload: { userId, language } }) => {
      unsentLanguageByUserId[userId] = language;
    },
    languageSettled: ({ unsentLanguageByUserId }, { payload: { userId, language } }) => {
      // The user may have chosen again while the request ran.
      if (unsentLanguageByUserId[userId] === language) delete unsentLanguageByUserId[userId];
    },
  },
  extraReducers: (builder) => {
    builder.addMatcher(isUserRemoval, (preferences) => {
      preferences.applianceId = null;
    });
  },
});

export const { preferencesChanged, languageChosen, languageSettled } = preferencesSlice.actions;
export const selectPreferences = preferencesSlice.selectSlice;

export function selectUnsentLanguage(state) {
  return selectPreferences(state).unsentLanguageByUserId[selectUser(state)?.id];
}

/** Returns the signed-in user's choice, or null when the device's language applies. */
export function selectChosenLanguage(state) {
  const user = selectUser(state);
  return selectUnsentLanguage(state) ?? (user?.isLocaleChosen ? user.locale : null);
}
