import { createContext, use } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets, type EdgeInsets } from 'react-native-safe-area-context';

import { RAIL_WIDTH } from '@/constants/theme';

/** The edge that the tab bar or side rail covers, for screens that have one. */
export const TabEdgeContext = createContext<'bottom' | 'left' | null>(null);

/** The safe area that a screen must keep clear by itself. */
export function useScreenInsets(): EdgeInsets {
  const insets = useSafeAreaInsets();
  const covered = use(TabEdgeContext);
  return covered ? { ...insets, [covered]: 0 } : insets;
}

/** The window's width, less the side rail and the safe area, up to `most`. */
export function useScreenWidth(most = Infinity): number {
  const { left, right } = useSafeAreaInsets();
  const rail = use(TabEdgeContext) === 'left' ? RAIL_WIDTH : 0;
  return Math.min(useWindowDimensions().width - left - right - rail, most);
}
