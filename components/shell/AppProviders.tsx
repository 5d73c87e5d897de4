import { useFonts } from 'expo-font';
import { useState, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Provider } from 'react-redux';
import { PersistGate } from 'redux-persist/integration/react';

import type { Services } from '@/api/services';
import { FONT_ASSETS } from '@/constants/fontAssets';
import { ServicesContext } from '@/hooks/useServices';
import { createAppStore } from '@/store';

import { PreferencesProvider } from './PreferencesProvider';

export function AppProviders({ services, children }: { services: Services; children: ReactNode }) {
  const [{ store, persistor }] = useState(() => createAppStore(services));
  const [fontsLoaded, fontError] = useFonts(FONT_ASSETS);
  return (
    <GestureHandlerRootView>
      <ServicesContext value={services}>
        <Provider store={store}>
          <PersistGate persistor={persistor}>
            <PreferencesProvider>{(fontsLoaded || !!fontError) && children}</PreferencesProvider>
          </PersistGate>
        </Provider>
      </ServicesContext>
    </GestureHandlerRootView>
  );
}
