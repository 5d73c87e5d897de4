import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';

import type { Services } from './api/services';
import { AppProviders } from './components/shell/AppProviders';

const routes = require.context('./app');

/** Starts the app with the services that an entry point chose. */
export function registerApp(services: Services): void {
  registerRootComponent(function Root() {
    return (
      <AppProviders services={services}>
        <ExpoRoot context={routes} />
      </AppProviders>
    );
  });
}
