import { useMemo, useState, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ActivityIndicator,
  FlatList,
  Platform,
  RefreshControl,
  StyleSheet,
  type FlatListProps,
} from 'react-native';

import { SPACE, type ContentWidth } from '@/constants/theme';
import type { Page } from '@/domain/wire';
import { useColours } from '@/hooks/useTheme';

import { Button } from './Button';
import { centred } from './Layout';
import { QueryView, showableData, type Query } from './QueryView';

const FIRST_SCREENFUL = 6;

export interface PagedQuery<Item> extends Query<{ pages: Page<Item>[] }> {
  hasNextPage: boolean;
  isFetchingNextPage: boolean;
  fetchNextPage(): unknown;
}

export interface PagedListProps<Item> extends Omit<FlatListProps<Item>, 'data'> {
  query: PagedQuery<Item>;
  empty: ReactNode;
  skeleton?: ReactNode;
  width?: ContentWidth;
  ref?: Ref<FlatList<Item>>;
}

/** An endless list with pull to refresh, and its loading, empty and error states. */
export function PagedList<Item>({
  query,
  empty,
  skeleton,
  width = 'form',
  contentContainerStyle,
  ...list
}: PagedListProps<Item>) {
  const { t } = useTranslation();
  const { brand } = useColours();
  const [refreshing, setRefreshing] = useState(false);
  const data = showableData(query);
  const items = useMemo(() => data?.pages.flatMap((page) => page.items) ?? [], [data]);
  const hasMore = items.length > 0 && query.hasNextPage;

  async function refresh() {
    setRefreshing(true);
    await query.refetch();
    setRefreshing(false);
  }

  const more =
    query.error && !query.isFetching ? (
      <Button
        label={t('common.retry')}
        variant="plain"
        icon="refresh"
        onPress={query.fetchNextPage}
      />
    ) : (
      <ActivityIndicator color={brand} aria-label={t('common.loading')} style={styles.more} />
    );

  return (
    <FlatList
      data={items}
      initialNumToRender={FIRST_SCREENFUL}
      keyboardShouldPersistTaps="handled"
      // A browser takes any scroll for a drag, even that of a list shrinking under a search box.
      keyboardDismissMode={Platform.OS === 'web' ? 'none' : 'on-drag'}
      // The list reports each end once, so it is given no one to tell while a request is under way.
      onEndReached={
        hasMore && !query.isFetching && !query.error ? () => query.fetchNextPage() : undefined
      }
      onEndReachedThreshold={2}
      refreshControl={
        <RefreshControl
          refreshing={refreshing}
          onRefresh={refresh}
          tintColor={brand}
          colors={[brand]}
        />
      }
      ListEmptyComponent={
        <QueryView query={query} skeleton={skeleton}>
          {() => empty}
        </QueryView>
      }
      ListFooterComponent={hasMore ? more : null}
      contentContainerStyle={[styles.content, centred(width), contentContainerStyle]}
      {...list}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: SPACE.between, padding: SPACE.gutter },
  more: { padding: SPACE.gutter },
});
