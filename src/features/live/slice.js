import { createSlice } from '@reduxjs/toolkit';

import { sessionEnded, sessionStarted } from '../auth/sessionSlice';

const initialState = { streamedSnapshot: null };

/** Not persisted: snapshots arrive every few seconds, and each would rewrite the stored cache. */
const liveSlice = createSlice({
  name: 'live',
  initialState,
  reducers: {
    snapshotReceived(state, { payload }) {
      state.streamedSnapshot = payload;
    },
  },
  extraReducers: (builder) =>
    builder.addCase(sessionStarted, () => initialState).addCase(sessionEnded, () => initialState),
  selectors: {
    selectStreamedSnapshot: (state) => state.streamedSnapshot,
  },
});

export const liveReducer = liveSlice.reducer;
export const { snapshotReceived } = liveSlice.actions;
export const { selectStreamedSnapshot } = liveSlice.selectors;
