import { useFonts } from 'expo-font';
import { Fragment, useEffect, useState, type ReactNode } from 'react';
import { Provider } from 'react-redux';
import { PersistGate } from 'redux-persist/integration/react';

import type { Services } from '@/api/services';
import { bundledParts } from '@/components/deferred/useHeavyParts';
import { FONT_ASSETS } from '@/constants/fontAssets';
import { OutboxContext } from '@/hooks/useOutbox';
import { ServicesContext } from '@/hooks/useServices';
import { createAppStore } from '@/store';
import { watchConnection } from '@/store/watchConnection';

import { PreferencesProvider } from './PreferencesProvider';

// Only phones need a root for gestures.
const GestureRoot = bundledParts?.GestureHandlerRootView ?? Fragment;

export function AppProviders({ services, children }: { services: Services; children: ReactNode }) {
  const [{ store, outbox, persistor, readOfflineCopies }] = useState(() =>
    createAppStore(services),
  );
  const [fontsLoaded, fontError] = useFonts(FONT_ASSETS);
  useEffect(() => watchConnection(store, services, outbox), [store, services, outbox]);
  return (
    <GestureRoot>
      <ServicesContext value={services}>
        <Provider store={store}>
          <PersistGate persistor={persistor} onBeforeLift={readOfflineCopies}>
            <OutboxContext value={outbox}>
              <PreferencesProvider>{(fontsLoaded || !!fontError) && children}</PreferencesProvider>
            </OutboxContext>
          </PersistGate>
        </Provider>
      </ServicesContext>
    </GestureRoot>
  );
}
