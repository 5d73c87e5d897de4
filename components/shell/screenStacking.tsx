import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';
import { Platform, StyleSheet, View, type ViewStyle } from 'react-native';

const isWeb = Platform.OS === 'web';

// In a browser a stack takes covered screens out of the layout, so their lists measure every row
// as zero and lose their place. Under a transparent screen they stay, and `Covered` hides them.
export const STACK_OPTIONS = {
  headerShown: false,
  presentation: isWeb ? 'transparentModal' : 'card',
} as const;

// React Native's types lack this, since only a browser has it.
const UNSEEN = { visibility: 'hidden' } as ViewStyle;

function Covered({ children }: { children: ReactNode }) {
  const isFocused = useIsFocused();
  return <View style={[styles.fill, isWeb && !isFocused && UNSEEN]}>{children}</View>;
}

/** Keeps the screens behind out of sight, and out of the keyboard's reach. */
export const hiddenWhenCovered = ({ children }: { children: ReactNode }) => (
  <Covered>{children}</Covered>
);

const styles = StyleSheet.create({ fill: { flex: 1 } });
