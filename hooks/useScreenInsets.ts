import { createContext, use } from 'react';
import { useSafeAreaInsets, type EdgeInsets } from 'react-native-safe-area-context';

/** The edge that the tab bar or side rail covers, for screens inside the tabs. */
export const TabEdgeContext = createContext<'bottom' | 'left' | null>(null);

/** The safe area that a screen must keep clear by itself. */
export function useScreenInsets(): EdgeInsets {
  const insets = useSafeAreaInsets();
  const covered = use(TabEdgeContext);
  return covered ? { ...insets, [covered]: 0 } : insets;
}
