import AsyncStorage from '@react-native-async-storage/async-storage';
import { combineReducers } from '@reduxjs/toolkit';
import { createTransform, persistReducer } from 'redux-persist';

import { editQueueSlice } from '../features/appliances/editQueueSlice';
import { sessionSlice } from '../features/auth/sessionSlice';
import { typedEmailSlice } from '../features/auth/typedEmailSlice';
import { connectivitySlice } from '../features/connectivity/connectivitySlice';
import { liveReducer } from '../features/live/slice';
import { preferencesSlice } from '../features/preferences/preferencesSlice';
import { baseApi } from '../shared/api/baseApi';
import { secureStorage } from '../shared/storage/secureStorage';
import { selectPersistedReads } from './persistedReads';

// Increment when a response changes shape: reads cached by another version are discarded.
const CACHE_VERSION = 1;
// Serialising the cache takes tens of milliseconds, which must not delay the paint of a period.
const CACHE_WRITE_THROTTLE_MS = 1000;

// A session can expire unseen. The other reasons confirm an action, so they are shown only once.
function selectPersistedEndReason(endReason) {
  return endReason === 'expired' ? endReason : null;
}

function persistSlice({ reducerPath, reducer }, config) {
  const baseConfig = {
    key: reducerPath,
    // expo-secure-store refuses the colon in redux-persist's default prefix.
    keyPrefix: 'voisol.',
    storage: AsyncStorage,
    version: 1,
    // With a timeout, slow storage would be overwritten with the initial state.
    timeout: 0,
  };
  return persistReducer({ ...baseConfig, ...config }, reducer);
}

export function createRootReducer() {
  return combineReducers({
    connectivity: connectivitySlice.reducer,
    editQueue: persistSlice(editQueueSlice),
    live: liveReducer,
    preferences: persistSlice(preferencesSlice),
    session: persistSlice(sessionSlice, {
      storage: secureStorage,
      transforms: [createTransform(selectPersistedEndReason, null, { whitelist: ['endReason'] })],
    }),
    typedEmail: typedEmailSlice.reducer,
    api: persistSlice(baseApi, {
      whitelist: ['queries'],
      transforms: [createTransform(selectPersistedReads, null, { whitelist: ['queries'] })],
      throttle: CACHE_WRITE_THROTTLE_MS,
      version: CACHE_VERSION,
      migrate: async (cache) => (cache?._persist.version === CACHE_VERSION ? cache : undefined),
    }),
  });
}
