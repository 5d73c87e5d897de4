import { Tabs } from 'expo-router/js-tabs';

import { TabEdgeContext } from '@/hooks/useScreenInsets';
import { useIsWide } from '@/hooks/useTheme';

import { hiddenWhenCovered } from './screenStacking';
import { TabBar } from './TabBar';

export function TabNavigator() {
  const edge = useIsWide() ? 'left' : 'bottom';
  return (
    <TabEdgeContext value={edge}>
      <Tabs
        backBehavior="history"
        screenLayout={hiddenWhenCovered}
        tabBar={(props) => <TabBar {...props} />}
        screenOptions={{ headerShown: false, tabBarPosition: edge }}
      >
        <Tabs.Screen name="discover" />
      </Tabs>
    </TabEdgeContext>
  );
}
