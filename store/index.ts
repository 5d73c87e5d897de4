import { configureStore, type Middleware } from '@reduxjs/toolkit';
import { persistStore } from 'redux-persist';

import { api } from '@/api/client';
import type { Services } from '@/api/services';

import { compare } from './compare';
import { connection } from './connection';
import { preferences } from './preferences';
import { recentSearches } from './recentSearches';
import { session, sessionEnded } from './session';

const forgetServerData: Middleware = (store) => (next) => (action) => {
  const result = next(action);
  if (sessionEnded(action)) store.dispatch(api.util.resetApiState());
  return result;
};

export function createAppStore(services: Services) {
  const store = configureStore({
    reducer: { session, preferences, connection, compare, recentSearches, api: api.reducer },
    middleware: (defaults) =>
      // Both checks walk the whole cache on every action, and redux-persist's own actions fail one.
      defaults({
        thunk: { extraArgument: services },
        serializableCheck: false,
        immutableCheck: false,
      }).concat(forgetServerData, api.middleware),
  });
  return { store, persistor: persistStore(store) };
}

export type AppStore = ReturnType<typeof createAppStore>['store'];
export type AppState = ReturnType<AppStore['getState']>;
export type AppDispatch = AppStore['dispatch'];
