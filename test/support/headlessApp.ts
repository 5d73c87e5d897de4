import { configureStore } from '@reduxjs/toolkit';

import { api } from '@/api/client';
import { connection } from '@/store/connection';

/** The app's cache of server data, signed in, without React or a device. */
export function headlessStore(backend, token, middleware = []) {
  return configureStore({
    reducer: { api: api.reducer, connection, session: () => ({ token }) },
    middleware: (defaults) =>
      defaults({
        thunk: { extraArgument: { backend } },
        serializableCheck: false,
        immutableCheck: false,
      }).concat(api.middleware, ...middleware),
  });
}
