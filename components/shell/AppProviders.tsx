import { useFonts } from 'expo-font';
import { useEffect, useState, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Provider } from 'react-redux';
import { PersistGate } from 'redux-persist/integration/react';

import type { Services } from '@/api/services';
import { FONT_ASSETS } from '@/constants/fontAssets';
import { OutboxContext } from '@/hooks/useOutbox';
import { ServicesContext } from '@/hooks/useServices';
import { createAppStore } from '@/store';
import { watchConnection } from '@/store/watchConnection';

import { PreferencesProvider } from './PreferencesProvider';

export function AppProviders({ services, children }: { services: Services; children: ReactNode }) {
  const [{ store, outbox, persistor, readOfflineCopies }] = useState(() =>
    createAppStore(services),
  );
  const [fontsLoaded, fontError] = useFonts(FONT_ASSETS);
  useEffect(() => watchConnection(store, services, outbox), [store, services, outbox]);
  return (
    <GestureHandlerRootView>
      <ServicesContext value={services}>
        <Provider store={store}>
          <PersistGate persistor={persistor} onBeforeLift={readOfflineCopies}>
            <OutboxContext value={outbox}>
              <PreferencesProvider>{(fontsLoaded || !!fontError) && children}</PreferencesProvider>
            </OutboxContext>
          </PersistGate>
        </Provider>
      </ServicesContext>
    </GestureHandlerRootView>
  );
}
