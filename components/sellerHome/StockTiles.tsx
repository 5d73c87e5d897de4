import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { useStockCountsQuery } from '@/api/endpoints/listings';
import { Card, IconCircle, QueryView, RowsSkeleton, Text, type IconName } from '@/components/ui';
import { SPACE, type Tone } from '@/constants/theme';
import type { ListingStatus } from '@/domain/listing';
import { useFormat } from '@/hooks/useFormat';
import { useVocabulary } from '@/hooks/useVocabulary';

const TILES: { status: ListingStatus; icon: IconName; tone: Tone }[] = [
  { status: 'active', icon: 'storefront-outline', tone: 'green' },
  { status: 'draft', icon: 'create-outline', tone: 'neutral' },
  { status: 'paused', icon: 'pause-outline', tone: 'warning' },
  { status: 'sold', icon: 'checkmark-done-outline', tone: 'brand' },
];

/** How many stones have each status. Each tile opens them in My listings. */
export function StockTiles() {
  const format = useFormat();
  const { term } = useVocabulary();
  const query = useStockCountsQuery({});
  return (
    <QueryView query={query} skeleton={<RowsSkeleton rows={2} />}>
      {(counts) => (
        <View style={styles.grid}>
          {TILES.map(({ status, icon, tone }) => (
            <Card
              key={status}
              onPress={() => router.push(`/seller/stock?status=${status}`)}
              style={styles.tile}
            >
              <IconCircle name={icon} tone={tone} />
              <View style={styles.words}>
                <Text variant="title">{format.number(counts[status])}</Text>
                <Text variant="caption" colour="secondary">
                  {term('listingStatus', status)}
                </Text>
              </View>
            </Card>
          ))}
        </View>
      )}
    </QueryView>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.between },
  tile: {
    flexGrow: 1,
    flexBasis: '40%',
    flexDirection: 'row',
    alignItems: 'center',
    padding: SPACE.between,
  },
  words: { flex: 1 },
});
