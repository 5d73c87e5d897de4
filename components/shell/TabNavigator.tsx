import { Tabs } from 'expo-router/js-tabs';
import { Platform } from 'react-native';
import { enableScreens } from 'react-native-screens';

import { TabEdgeContext } from '@/hooks/useScreenInsets';
import { useIsWide } from '@/hooks/useTheme';

import { TabBar } from './TabBar';

// Off by default in browsers, where the tabs behind would stay within the keyboard's reach.
if (Platform.OS === 'web') enableScreens();

export function TabNavigator() {
  const edge = useIsWide() ? 'left' : 'bottom';
  return (
    <TabEdgeContext value={edge}>
      <Tabs
        backBehavior="history"
        tabBar={(props) => <TabBar {...props} />}
        screenOptions={{ headerShown: false, tabBarPosition: edge }}
      >
        <Tabs.Screen name="discover" />
      </Tabs>
    </TabEdgeContext>
  );
}
