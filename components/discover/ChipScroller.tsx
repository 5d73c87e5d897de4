import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { SPACE } from '@/constants/theme';

/** One line of chips that scrolls sideways, or as many lines as they need. */
export function ChipScroller({ wrap, children }: { wrap?: boolean; children: ReactNode }) {
  if (wrap) return <View style={[styles.chips, styles.wrapped]}>{children}</View>;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.chips}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, flexShrink: 0 },
  chips: { flexDirection: 'row', columnGap: SPACE.small, paddingHorizontal: SPACE.gutter },
  wrapped: { flexWrap: 'wrap' },
});
