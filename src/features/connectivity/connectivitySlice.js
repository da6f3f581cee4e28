import { createSlice, isFulfilled } from '@reduxjs/toolkit';

function restoreConnection(connectivity) {
  if (!connectivity.isOffline) return;
  connectivity.isOffline = false;
  connectivity.refreshCount += 1;
}

export const connectivitySlice = createSlice({
  name: 'connectivity',
  initialState: {
    /** True without a network, and when the server is unreachable on a working one. */
    isOffline: false,
    /** Each increment refetches the visible reads and retries the queued edits. */
    refreshCount: 0,
  },
  reducers: {
    connectionLost: (connectivity) => {
      connectivity.isOffline = true;
    },
    connectionRestored: restoreConnection,
    refreshRequested: (connectivity) => {
      connectivity.refreshCount += 1;
    },
  },
  extraReducers: (builder) => {
    // A successful request proves the connection before the next health check does.
    builder.addMatcher(isFulfilled, restoreConnection);
  },
  selectors: {
    selectIsOffline: (connectivity) => connectivity.isOffline,
    selectRefreshCount: (connectivity) => connectivity.refreshCount,
  },
});

export const { connectionLost, connectionRestored, refreshRequested } = connectivitySlice.actions;
export const { selectIsOffline, selectRefreshCount } = connectivitySlice.selectors;
