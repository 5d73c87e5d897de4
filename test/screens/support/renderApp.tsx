import { renderRouter } from 'expo-router/testing-library';

import { AppProviders } from '@/components/shell/AppProviders';

/** The whole app, with the services that a test hands in. Timers are Jest's fake ones. */
export function renderApp(services, initialUrl = '/') {
  const wrapper = ({ children }) => <AppProviders services={services}>{children}</AppProviders>;
  return renderRouter('./app', { initialUrl, wrapper });
}
