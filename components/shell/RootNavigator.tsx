import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';

import { SessionGuard } from '@/components/access/SessionGuard';
import { EntitlementSync } from '@/components/billing/EntitlementSync';
import { LiveConnection } from '@/components/chat/LiveConnection';
import { HeavyPartsPrefetch } from '@/components/deferred/HeavyPartsPrefetch';
import { NoticeListener } from '@/components/notices/NoticeListener';
import { Toaster } from '@/components/ui';
import { useIsSignedIn } from '@/hooks/useMe';
import { useColours, useScheme } from '@/hooks/useTheme';

import { BesideRail } from './BesideRail';
import { hiddenWhenCovered, STACK_OPTIONS } from './screenStacking';

export function RootNavigator() {
  const isDark = useScheme() === 'dark';
  const base = isDark ? DarkTheme : DefaultTheme;
  const isSignedIn = useIsSignedIn();
  const { page } = useColours();
  return (
    <ThemeProvider value={{ ...base, colors: { ...base.colors, background: page } }}>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      <Stack
        screenOptions={STACK_OPTIONS}
        screenLayout={({ route, children }) =>
          hiddenWhenCovered({
            children: (
              <SessionGuard forGuests={route.name.startsWith('(auth)')}>
                <BesideRail routeName={route.name}>{children}</BesideRail>
              </SessionGuard>
            ),
          })
        }
      />
      {isSignedIn && <LiveConnection />}
      {isSignedIn && <NoticeListener />}
      {isSignedIn && <EntitlementSync />}
      {isSignedIn && <HeavyPartsPrefetch />}
      <Toaster />
    </ThemeProvider>
  );
}
