import { useCallback, useMemo, useState, type ComponentType } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type FlatList } from 'react-native';

import {
  Column,
  PagedList,
  Row,
  Skeleton,
  Text,
  type PagedListProps,
  type PagedQuery,
} from '@/components/ui';
import { CONTENT_WIDTH, RADIUS, SPACE } from '@/constants/theme';
import type { Listing } from '@/domain/listing';
import { useScreenWidth } from '@/hooks/useScreenInsets';
import { themedStyles } from '@/hooks/useTheme';

import { gridRows, type GridRow } from './gridRows';
import { StoneCard } from './StoneCard';

const CARD_WIDTH = 210;
const SKELETON_ROWS = 3;

export type StoneList = FlatList<GridRow<Listing>>;

interface StoneGridProps extends Omit<PagedListProps<GridRow<Listing>>, 'query' | 'renderItem'> {
  query: PagedQuery<Listing>;
  /** Gives each run of stones a heading. It must keep its identity between renders. */
  groupOf?(listing: Listing): string;
  Card?: ComponentType<{ listing: Listing }>;
}

/** Two columns of cards on a phone, and more as the room allows. Only rows near the view are mounted. */
export function StoneGrid({
  query,
  groupOf,
  Card = StoneCard,
  width = 'full',
  ...list
}: StoneGridProps) {
  const styles = useStyles();
  const [room, setRoom] = useState(useScreenWidth());
  const used = width === 'full' ? room : Math.min(room, CONTENT_WIDTH[width]);
  const columns = Math.max(2, Math.floor(used / CARD_WIDTH));

  const pages = query.currentData?.pages;
  const currentData = useMemo(() => {
    const stones = pages?.flatMap((page) => page.items);
    return stones && { pages: [{ items: gridRows(stones, columns, groupOf), nextCursor: null }] };
  }, [pages, columns, groupOf]);

  const renderRow = useCallback(
    ({ item: { heading, cells } }: { item: GridRow<Listing> }) => (
      <Column gap={SPACE.small}>
        {!!heading && (
          <Row style={styles.heading}>
            <Text variant="badge" colour="secondary" role="heading" aria-level={2}>
              {heading}
            </Text>
            <View style={styles.rule} />
          </Row>
        )}
        <Row gap={SPACE.between} align="stretch">
          {Array.from({ length: columns }, (_, column) => cells[column]).map((listing, column) => (
            <View key={listing?.id ?? column} style={styles.fill}>
              {listing && <Card listing={listing} />}
            </View>
          ))}
        </Row>
      </Column>
    ),
    [Card, columns, styles],
  );

  return (
    // A screen that is hidden behind another measures zero, which must not reset the list.
    <View
      style={styles.fill}
      onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout.width || room)}
    >
      <PagedList
        query={{ ...query, currentData }}
        renderItem={renderRow}
        width={width}
        windowSize={7}
        initialNumToRender={3}
        skeleton={<GridSkeleton columns={columns} />}
        {...list}
      />
    </View>
  );
}

function GridSkeleton({ columns }: { columns: number }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Column role="progressbar" aria-label={t('common.loading')}>
      {Array.from({ length: SKELETON_ROWS }, (_, row) => (
        <Row key={row} gap={SPACE.between}>
          {Array.from({ length: columns }, (_, column) => (
            <Column key={column} gap={SPACE.small} style={styles.blank}>
              <Skeleton height={168} radius={RADIUS.card} />
              <Skeleton width="75%" />
              <Skeleton width="90%" height={10} />
              <Skeleton width="45%" height={18} />
            </Column>
          ))}
        </Row>
      ))}
    </Column>
  );
}

const useStyles = themedStyles((colours) => ({
  fill: { flex: 1 },
  heading: { marginTop: SPACE.small },
  rule: { flex: 1, height: 1, backgroundColor: colours.border },
  blank: { flex: 1, paddingBottom: SPACE.section },
}));
