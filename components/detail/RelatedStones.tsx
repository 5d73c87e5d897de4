import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useSimilarStonesQuery } from '@/api/endpoints/listings';
import { useStonesInfiniteQuery } from '@/api/endpoints/search';
import { StoneCard } from '@/components/stone/StoneCard';
import { Button, Row, Section } from '@/components/ui';
import { CONTENT_WIDTH, SPACE } from '@/constants/theme';
import type { Listing } from '@/domain/listing';
import { useScreenWidth } from '@/hooks/useScreenInsets';
import { useIsWide } from '@/hooks/useTheme';

const FROM_SELLER = 8;
const WIDTH_PER_CARD = 200;
const HALF_GAP = SPACE.between / 2;

interface StoneRailProps {
  title: string;
  stones?: Listing[];
  action?: ReactNode;
}

/** Cards to swipe through. A mouse cannot swipe, so a wide window gets one still row. */
function StoneRail({ stones = [], ...section }: StoneRailProps) {
  const isWide = useIsWide();
  const columns = Math.floor(useScreenWidth(CONTENT_WIDTH.wide) / WIDTH_PER_CARD);
  if (stones.length === 0) return null;
  const cards = stones.map((stone) => (
    <View key={stone.id} style={[styles.cell, isWide && { width: `${100 / columns}%` }]}>
      <StoneCard listing={stone} />
    </View>
  ));
  return (
    <Section {...section}>
      {isWide ? (
        <Row gap={0} align="stretch" style={styles.wideRow}>
          {cards.slice(0, columns)}
        </Row>
      ) : (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          style={styles.rail}
          contentContainerStyle={styles.railContent}
        >
          {cards}
        </ScrollView>
      )}
    </Section>
  );
}

export function SimilarStones({ id }: { id: string }) {
  const { t } = useTranslation();
  const { currentData } = useSimilarStonesQuery(id);
  return <StoneRail title={t('stone.detail.similar')} stones={currentData?.items} />;
}

export function SellersOtherStones({ stone: { id, sellerId, labGrown } }: { stone: Listing }) {
  const { t } = useTranslation();
  const { currentData } = useStonesInfiniteQuery({ sellerId, labGrown, limit: FROM_SELLER });
  return (
    <StoneRail
      title={t('stone.detail.fromSeller')}
      stones={currentData?.pages[0]?.items.filter((other) => other.id !== id)}
      action={
        <Button
          compact
          variant="plain"
          label={t('stone.detail.seeAll')}
          onPress={() => router.push(`/company/${sellerId}`)}
          style={styles.action}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  // The rail runs to the screen's edges, with room above and below for the cards' shadows.
  rail: { flexGrow: 0, marginHorizontal: -SPACE.gutter, marginVertical: -SPACE.small },
  railContent: { paddingHorizontal: SPACE.gutter - HALF_GAP, paddingVertical: SPACE.small },
  cell: { width: 180, paddingHorizontal: HALF_GAP },
  wideRow: { marginHorizontal: -HALF_GAP },
  action: { marginVertical: -SPACE.small },
});
