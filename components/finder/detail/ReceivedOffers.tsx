import { useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useOffersInfiniteQuery } from '@/api/endpoints/offers';
import { Column, EmptyState, PagedList, Segmented, useConfirm } from '@/components/ui';
import { CONTENT_WIDTH, SPACE } from '@/constants/theme';
import { lowestPerCarat, OFFER_SORTS, sortOffers, type OfferSort } from '@/domain/finder/comparing';
import type { OwnRequirement } from '@/domain/finder/types';
import { useScreenWidth } from '@/hooks/useScreenInsets';
import { useIsWide } from '@/hooks/useTheme';

import { RequirementFacts } from '../RequirementFacts';
import { ReceivedOffer } from './ReceivedOffer';

const CARD_WIDTH = 330;
const HALF_GAP = SPACE.between / 2;
const SIDE_BY_SIDE = {
  width: 'wide',
  columnWrapperStyle: { marginHorizontal: -HALF_GAP },
} as const;

interface ReceivedOffersProps {
  requirement: OwnRequirement;
  stoneCount: number;
  onSeeStones(): void;
}

export function ReceivedOffers({ requirement, stoneCount, onSeeStones }: ReceivedOffersProps) {
  const { t } = useTranslation();
  const { confirm, confirmSheet } = useConfirm();
  const isWide = useIsWide();
  const room = useScreenWidth(CONTENT_WIDTH.wide);
  const columns = isWide ? Math.max(2, Math.floor(room / CARD_WIDTH)) : 1;
  const [sort, setSort] = useState<OfferSort>('newest');
  const query = useOffersInfiniteQuery(requirement.id);
  const { currentData, hasNextPage, isFetching, isError, fetchNextPage } = query;

  // An order by price is true only of all the offers, so every page is fetched.
  useEffect(() => {
    if (hasNextPage && !isFetching && !isError) void fetchNextPage();
  }, [hasNextPage, isFetching, isError, fetchNextPage]);

  const offers = useMemo(
    () =>
      sortOffers(
        currentData?.pages.flatMap((page) => page.items) ?? [],
        sort,
        requirement.currency,
      ),
    [currentData, sort, requirement.currency],
  );
  const lowest = hasNextPage ? undefined : lowestPerCarat(offers);
  const isOpen = requirement.status === 'open';
  const seeStones = {
    label: t('finder.detail.seeStones', { count: stoneCount }),
    onPress: onSeeStones,
  };

  return (
    <PagedList
      key={columns}
      numColumns={columns}
      {...(isWide && SIDE_BY_SIDE)}
      query={{
        ...query,
        currentData: currentData && { pages: [{ items: offers, nextCursor: null }] },
      }}
      ListHeaderComponent={
        <Column>
          <RequirementFacts requirement={requirement} folded={requirement.responseCount > 0} />
          {offers.length > 1 && (
            <Segmented
              label={t('finder.detail.sort.label')}
              options={OFFER_SORTS.map((value) => ({
                value,
                label: t(`finder.detail.sort.${value}`),
              }))}
              value={sort}
              onChange={setSort}
            />
          )}
          {confirmSheet}
        </Column>
      }
      renderItem={({ item }) => (
        <View style={isWide && [styles.cell, { width: `${100 / columns}%` }]}>
          <ReceivedOffer
            offer={item}
            requirement={requirement}
            isLowest={item === lowest}
            confirm={confirm}
          />
        </View>
      )}
      empty={
        <EmptyState
          icon="pricetags-outline"
          title={t(isOpen ? 'finder.detail.waiting' : 'finder.noResponses')}
          help={t(isOpen ? 'finder.detail.waitingHelp' : 'finder.detail.noneCameHelp')}
          action={isOpen && stoneCount > 0 ? seeStones : undefined}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  cell: { paddingHorizontal: HALF_GAP },
});
