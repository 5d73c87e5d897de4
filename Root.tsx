import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import type { ReactNode } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import type { Services } from './api/services';
import { AppProviders } from './components/shell/AppProviders';

const routes = require.context('./app');

/** Starts the app with the services that an entry point chose, and any views that they need. */
export function registerApp(services: Services, serviceViews?: ReactNode): void {
  registerRootComponent(function Root() {
    return (
      <AppProviders services={services}>
        <SafeAreaProvider>
          <ExpoRoot context={routes} />
          {serviceViews}
        </SafeAreaProvider>
      </AppProviders>
    );
  });
}
