import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useBackToDiscover } from '@/hooks/useBackToDiscover';
import { TabEdgeContext } from '@/hooks/useScreenInsets';
import { useIsWide } from '@/hooks/useTheme';

import { TabBar, type TabName } from './TabBar';

/** By the first part of a route's name. The tabs have their own rail, and joining has none. */
const TAB_OF: Record<string, TabName> = {
  stone: 'discover',
  company: 'discover',
  compare: 'discover',
  shortlist: 'discover',
  finder: 'finder',
  chat: 'messages',
  seller: 'seller',
  account: 'account',
  notices: 'account',
  review: 'account',
};

/** On a phone a screen covers the tabs. A wide window has room to keep them beside it. */
export function BesideRail({ routeName, children }: { routeName: string; children: ReactNode }) {
  const backToDiscover = useBackToDiscover();
  const tab = TAB_OF[routeName.replace(/\/.*/, '')];
  const hasRail = useIsWide() && !!tab;
  const open = (name: TabName) =>
    name === 'discover' ? backToDiscover() : router.dismissTo(`/${name}`);
  return (
    <View style={styles.row}>
      {hasRail && <TabBar current={tab} onOpen={open} />}
      <View style={styles.fill}>
        <TabEdgeContext value={hasRail ? 'left' : null}>{children}</TabEdgeContext>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: 'row' },
  fill: { flex: 1 },
});
