import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useMatchingStonesInfiniteQuery } from '@/api/endpoints/finder';
import { StoneRow } from '@/components/stone/StoneRow';
import { Banner, Button, Card, QueryView, RowsSkeleton, Section, Text } from '@/components/ui';
import type { IncomingRequirement } from '@/domain/finder/types';

/** The seller's stones that match, each a press away from being offered. */
export function OwnMatches({ requirement }: { requirement: IncomingRequirement }) {
  const { t } = useTranslation();
  const { id, matchCount: count, isSpecialty } = requirement;
  const query = useMatchingStonesInfiniteQuery(id, { skip: count === 0 });

  if (count === 0) {
    return (
      <Banner
        title={isSpecialty ? t('finder.incoming.specialty') : undefined}
        message={t('finder.incoming.noStones')}
      />
    );
  }
  return (
    <Section title={t('finder.incoming.stonesMatch', { count })}>
      <QueryView query={query} skeleton={<RowsSkeleton rows={Math.min(count, 3)} />}>
        {({ pages }) =>
          pages
            .flatMap((page) => page.items)
            .map((stone) => (
              <Card
                key={stone.id}
                onPress={() => router.push(`/seller/respond/${id}?listingId=${stone.id}`)}
              >
                <StoneRow
                  stone={stone}
                  trailing={
                    <Text variant="label" colour="brand">
                      {t('finder.incoming.offerStone')}
                    </Text>
                  }
                />
              </Card>
            ))
        }
      </QueryView>
      {query.hasNextPage && (
        <Button
          compact
          variant="tinted"
          label={t('finder.incoming.moreStones')}
          busy={query.isFetchingNextPage}
          onPress={query.fetchNextPage}
        />
      )}
    </Section>
  );
}
