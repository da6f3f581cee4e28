import { createSlice } from '@reduxjs/toolkit';

import { isUserRemoval } from '../auth/sessionSlice';

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState: {
    /** `en`, `fr`, or null for the device's language. */
    language: null,
    /** `kWh` or `kW`. */
    chartUnit: 'kWh',
    /** `auto`, `light` or `dark`. */
    theme: 'auto',
    /** The appliance of Home Now's indicator, or null for the first one. */
    applianceId: null,
  },
  reducers: {
    preferencesChanged: (preferences, { payload: changes }) => ({ ...preferences, ...changes }),
  },
  extraReducers: (builder) => {
    builder.addMatcher(isUserRemoval, (preferences) => {
      preferences.applianceId = null;
    });
  },
});

export const { preferencesChanged } = preferencesSlice.actions;
export const selectPreferences = preferencesSlice.selectSlice;
