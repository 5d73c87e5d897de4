import { useScrollToTop } from 'expo-router';
import { memo, useCallback, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useStonesInfiniteQuery } from '@/api/endpoints/search';
import { StoneGrid, type StoneList } from '@/components/stone/StoneGrid';
import type { Listing } from '@/domain/listing';
import { filtersKey } from '@/domain/search/params';

import { NoResults } from './NoResults';
import { isPriceSort, ResultsHeader, type ResultsProps } from './ResultsHeader';

/** Each search has its own place in the cache, so a late reply never replaces a newer one. */
export const Results = memo(function Results({
  onRefresh,
  ...props
}: ResultsProps & { onRefresh(): void }) {
  const { filters, sort, onChange } = props;
  const { t } = useTranslation();
  const list = useRef<StoneList>(null);
  // Coming back to a search starts from its top, so only its first page is fetched again.
  const stones = useStonesInfiniteQuery({ ...filters, sort }, { refetchCachedPages: false });

  // The last search's cards stay, faded, until the next ones come: a skeleton would flash.
  const isStale = !stones.currentData && stones.isFetching && !!stones.data?.pages[0]?.items.length;
  const isEmpty = stones.currentData?.pages[0]?.items.length === 0;

  function refetch() {
    onRefresh();
    return stones.refetch();
  }

  const searchKey = filtersKey(filters);
  useEffect(() => {
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [searchKey, sort, filters.currency]);
  useScrollToTop(list);

  const priceGroup = useCallback(
    ({ priceOnRequest, currency }: Listing) =>
      priceOnRequest
        ? t('discover.chips.priceOnRequest.yes')
        : t('discover.results.pricedIn', { currency }),
    [t],
  );

  return (
    <StoneGrid
      ref={list}
      testID="results"
      query={{ ...stones, refetch, currentData: isStale ? stones.data : stones.currentData }}
      groupOf={isPriceSort(sort) && !isStale ? priceGroup : undefined}
      ListHeaderComponent={isEmpty ? null : <ResultsHeader {...props} />}
      empty={<NoResults filters={filters} sort={sort} onChange={onChange} />}
      aria-busy={isStale}
      contentContainerStyle={styles.content}
      style={isStale && styles.stale}
    />
  );
});

const styles = StyleSheet.create({ content: { paddingTop: 0 }, stale: { opacity: 0.6 } });
