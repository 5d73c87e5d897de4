import AsyncStorage from '@react-native-async-storage/async-storage';
import { configureStore, type Middleware } from '@reduxjs/toolkit';
import { persistStore } from 'redux-persist';

import { api } from '@/api/client';
import type { Services } from '@/api/services';

import { messageDrafts } from './chat/drafts';
import { createOutbox, type Outbox } from './chat/outbox';
import { photoShelf } from './chat/photoShelf';
import { compare } from './compare';
import { connection } from './connection';
import { offlineCache } from './offlineCache';
import { createOfflineCopies, type OfflineCopies } from './offlineCopies';
import { preferences } from './preferences';
import { recentSearches } from './recentSearches';
import { session, sessionEnded, signedIn, signedOut } from './session';

/** Keeps one account's data from the next. Unsent messages outlast all but a deliberate sign-out. */
const followSession =
  (copies: OfflineCopies, outbox: Outbox): Middleware =>
  (store) =>
  (next) =>
  (action) => {
    const result = next(action);
    if (signedIn.match(action)) void copies.open(action.payload.token);
    if (signedOut.match(action)) void outbox.empty();
    if (sessionEnded(action)) {
      void copies.open(null);
      store.dispatch(api.util.resetApiState());
    }
    return result;
  };

export function createAppStore(services: Services) {
  const copies = createOfflineCopies(AsyncStorage);
  const outbox = createOutbox(AsyncStorage, photoShelf);
  const store = configureStore({
    reducer: {
      session,
      preferences,
      connection,
      compare,
      recentSearches,
      messageDrafts,
      api: api.reducer,
    },
    middleware: (defaults) =>
      // Both checks walk the whole cache on every action, and redux-persist's own actions fail one.
      defaults({
        thunk: { extraArgument: services },
        serializableCheck: false,
        immutableCheck: false,
      }).concat(followSession(copies, outbox), api.middleware, offlineCache(copies)),
  });
  return {
    store,
    outbox,
    persistor: persistStore(store),
    /** To be awaited once the session is read and before the first screen asks for anything. */
    readOfflineCopies: () => copies.open(store.getState().session.token),
  };
}

export type AppStore = ReturnType<typeof createAppStore>['store'];
export type AppState = ReturnType<AppStore['getState']>;
export type AppDispatch = AppStore['dispatch'];
