import { createSlice } from '@reduxjs/toolkit';

import { sessionStarted } from './sessionSlice';

/** Passes Sign-in's address to the reset form. A route param would enter the browser's history. */
export const typedEmailSlice = createSlice({
  name: 'typedEmail',
  initialState: '',
  reducers: { emailTyped: (_, { payload: email }) => email },
  extraReducers: (builder) => {
    builder.addCase(sessionStarted, () => '');
  },
});

export const { emailTyped } = typedEmailSlice.actions;
export const selectTypedEmail = typedEmailSlice.selectSlice;
