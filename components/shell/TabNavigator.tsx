import { Tabs, type BottomTabBarProps } from 'expo-router/js-tabs';

import { TabEdgeContext } from '@/hooks/useScreenInsets';
import { useIsWide } from '@/hooks/useTheme';

import { hiddenWhenCovered } from './screenStacking';
import { TabBar } from './TabBar';

function OwnTabBar({ state, navigation }: BottomTabBarProps) {
  const current = state.routes[state.index];

  function open(name: string) {
    const route = state.routes.find((one) => one.name === name);
    if (!route) return;
    navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    if (route !== current) navigation.navigate(route.name, route.params);
  }

  return <TabBar current={current?.name} onOpen={open} />;
}

export function TabNavigator() {
  const edge = useIsWide() ? 'left' : 'bottom';
  return (
    <TabEdgeContext value={edge}>
      <Tabs
        backBehavior="history"
        screenLayout={hiddenWhenCovered}
        tabBar={(props) => <OwnTabBar {...props} />}
        screenOptions={{ headerShown: false, tabBarPosition: edge }}
      >
        <Tabs.Screen name="discover" />
      </Tabs>
    </TabEdgeContext>
  );
}
