import { useFocusEffect } from 'expo-router';
import { useCallback, useRef, useState, type ReactNode } from 'react';
import { RefreshControl, ScrollView, StyleSheet } from 'react-native';

import { api } from '@/api/client';
import { centred } from '@/components/ui';
import { SPACE } from '@/constants/theme';
import { useAppDispatch } from '@/hooks/useStore';
import { useColours } from '@/hooks/useTheme';

/**
 * A scrolling page whose figures are read again when it is pulled down or returned to. Buyers
 * change them at any time, and a screen stays mounted behind the other tabs.
 */
export function RefreshingPage({ children }: { children: ReactNode }) {
  const dispatch = useAppDispatch();
  const { brand } = useColours();
  const [isPulled, setIsPulled] = useState(false);
  const hasLeft = useRef(false);
  const refresh = useCallback(() => dispatch(api.util.invalidateTags(['Analytics'])), [dispatch]);

  useFocusEffect(
    useCallback(() => {
      if (hasLeft.current) refresh();
      return () => {
        hasLeft.current = true;
      };
    }, [refresh]),
  );

  async function pull() {
    setIsPulled(true);
    refresh();
    await Promise.all(dispatch(api.util.getRunningQueriesThunk()));
    setIsPulled(false);
  }

  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      refreshControl={
        <RefreshControl refreshing={isPulled} onRefresh={pull} tintColor={brand} colors={[brand]} />
      }
      contentContainerStyle={[styles.content, centred('wide')]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: SPACE.between, padding: SPACE.gutter, paddingBottom: SPACE.section },
});
