import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { PagedList, Row, Skeleton, type PagedListProps } from '@/components/ui';
import { RADIUS, SPACE } from '@/constants/theme';
import type { Listing } from '@/domain/listing';

import { StoneCard } from './StoneCard';

const CARD_WIDTH = 210;
const HALF_GAP = SPACE.between / 2;

/** Two columns of cards on a phone, and more as the room allows. */
export function StoneGrid(list: Omit<PagedListProps<Listing>, 'renderItem'>) {
  const { t } = useTranslation();
  const [width, setWidth] = useState(useWindowDimensions().width);
  const columns = Math.max(2, Math.floor(width / CARD_WIDTH));
  const cell = [styles.cell, { width: `${100 / columns}%` } as const];

  return (
    // A screen that is hidden behind another measures zero, which must not reset the list.
    <View
      style={styles.frame}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || width)}
    >
      <PagedList
        key={columns}
        numColumns={columns}
        width="full"
        windowSize={7}
        initialNumToRender={4}
        contentContainerStyle={styles.content}
        renderItem={({ item }) => (
          <View style={cell}>
            <StoneCard listing={item} />
          </View>
        )}
        skeleton={
          <Row
            wrap
            gap={0}
            role="progressbar"
            aria-label={t('common.loading')}
            style={styles.skeleton}
          >
            {Array.from({ length: columns * 3 }, (_, index) => (
              <View key={index} style={cell}>
                <Skeleton height={264} radius={RADIUS.card} />
              </View>
            ))}
          </Row>
        }
        {...list}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
  content: { paddingHorizontal: SPACE.gutter - HALF_GAP, paddingTop: SPACE.tight },
  cell: { paddingHorizontal: HALF_GAP },
  skeleton: { rowGap: SPACE.between },
});
