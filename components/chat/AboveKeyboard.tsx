import type { ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';

import { useScreenInsets } from '@/hooks/useScreenInsets';

/** Shortens a whole screen while the keyboard shows, so that its composer stays in view. */
export function AboveKeyboard({ children }: { children: ReactNode }) {
  // The screen keeps clear of the home bar, which the keyboard then covers.
  const { bottom } = useScreenInsets();
  return (
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-bottom} style={styles.fill}>
      {children}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
