import { createSlice } from '@reduxjs/toolkit';

const initialState = { token: null, user: null, endReason: null };

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    sessionStarted: (_, { payload: { token, user } }) => ({ token, user, endReason: null }),
    /** `reason` is `signedOut`, `expired`, `accountDeleted` or `passwordReset`. */
    sessionEnded: (_, { payload: { reason } }) => ({ ...initialState, endReason: reason }),
    userUpdated: (session, { payload: user }) => {
      if (session.user?.id === user.id) session.user = user;
    },
  },
  selectors: {
    selectToken: (session) => session.token,
    selectUser: (session) => session.user,
    selectEndReason: (session) => session.endReason,
  },
});

export const { sessionStarted, sessionEnded, userUpdated } = sessionSlice.actions;
export const { selectToken, selectUser, selectEndReason } = sessionSlice.selectors;

/** Matches a session end after which the device keeps nothing of its user. */
export function isUserRemoval(action) {
  return (
    sessionEnded.match(action) && ['signedOut', 'accountDeleted'].includes(action.payload.reason)
  );
}
