import { isAnyOf, isRejectedWithValue } from '@reduxjs/toolkit';

import { baseApi } from '../../shared/api/baseApi';
import { sessionApi } from './sessionApi';
import { selectUser, sessionEnded, sessionStarted, userUpdated } from './sessionSlice';

const { getMe } = sessionApi.endpoints;

function isSameTenancy(user, otherUser) {
  return (
    user?.homeId === otherUser?.homeId && user?.home?.historyFrom === otherUser?.home?.historyFrom
  );
}

function clearCache(_, { dispatch }) {
  dispatch(baseApi.util.resetApiState());
}

export function addSessionListeners(startListening) {
  startListening({ matcher: isAnyOf(sessionStarted, sessionEnded), effect: clearCache });

  startListening({
    matcher: getMe.matchFulfilled,
    effect: ({ payload: user }, { dispatch }) => dispatch(userUpdated(user)),
  });

  // Cached figures belong to the tenancy under which they were read.
  startListening({
    predicate: (action, state, previousState) =>
      userUpdated.match(action) && !isSameTenancy(selectUser(state), selectUser(previousState)),
    effect: clearCache,
  });

  // A 403 is how a tenant's app learns of a revocation.
  startListening({
    predicate: (action) =>
      isRejectedWithValue(action) && action.payload.status === 403 && !getMe.matchRejected(action),
    effect: (_, { dispatch }) => dispatch(baseApi.util.invalidateTags(['Me'])),
  });
}
