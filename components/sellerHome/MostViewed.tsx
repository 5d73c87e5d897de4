import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useRankedStonesInfiniteQuery } from '@/api/endpoints/analytics';
import { RankedStoneCard } from '@/components/analytics/RankedStoneCard';
import { Button, Section } from '@/components/ui';

const TOP_OF_WEEK = { days: 7, sort: 'views', limit: 3 } as const;

/** The week's most viewed stones. With none viewed, nothing is drawn. */
export function MostViewed() {
  const { t } = useTranslation();
  const page = useRankedStonesInfiniteQuery(TOP_OF_WEEK).currentData?.pages[0];
  const viewed = page?.items.filter(({ totals }) => totals.views > 0);
  if (!page || !viewed?.length) return null;
  return (
    <Section
      title={t('analytics.home.mostViewed')}
      action={
        <Button
          compact
          variant="plain"
          label={t('analytics.showAll', { total: page.total })}
          onPress={() => router.push(`/seller/analytics?tab=listings&days=${TOP_OF_WEEK.days}`)}
        />
      }
    >
      {viewed.map((stone) => (
        <RankedStoneCard key={stone.listing.id} stone={stone} />
      ))}
    </Section>
  );
}
