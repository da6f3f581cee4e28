import { configureStore, createListenerMiddleware } from '@reduxjs/toolkit';
import { persistStore } from 'redux-persist';

import { addEditQueueListeners } from '../features/appliances/editQueueListeners';
import { addSessionListeners } from '../features/auth/sessionListeners';
import { selectToken, sessionEnded } from '../features/auth/sessionSlice';
import { addConnectivityListeners } from '../features/connectivity/connectivityListeners';
import { addLanguageListeners } from '../features/preferences/languageListeners';
import { baseApi } from '../shared/api/baseApi';
import { createHttpClient } from '../shared/api/httpClient';
import { createRootReducer } from './rootReducer';
import { tabSyncMiddleware } from './tabSyncMiddleware';

/** `httpAdapter` is an axios adapter; by default, requests go to the network. */
export function createAppStore({ httpAdapter } = {}) {
  const httpClient = createHttpClient({
    adapter: httpAdapter,
    getToken: () => selectToken(store.getState()),
    onUnauthorized: () => store.dispatch(sessionEnded({ reason: 'expired' })),
  });

  const listeners = createListenerMiddleware();
  addSessionListeners(listeners.startListening);
  addConnectivityListeners(listeners.startListening);
  addEditQueueListeners(listeners.startListening);
  addLanguageListeners(listeners.startListening);

  const store = configureStore({
    reducer: createRootReducer(),
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: { httpClient } },
        // These development checks traverse the whole read cache on every action.
        immutableCheck: false,
        serializableCheck: false,
      })
        .prepend(listeners.middleware)
        .concat(baseApi.middleware, tabSyncMiddleware),
  });

  const persistor = persistStore(store);
  // Cache writes are throttled, but a former user's data is erased at once.
  listeners.startListening({
    actionCreator: baseApi.util.resetApiState,
    effect: () => persistor.flush(),
  });

  return { store, persistor };
}
