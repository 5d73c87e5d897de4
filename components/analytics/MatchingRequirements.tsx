import { useTranslation } from 'react-i18next';

import { useWantedInfiniteQuery } from '@/api/endpoints/analytics';
import { RequirementCard } from '@/components/finder/RequirementCard';
import { Column, QueryView, RowCard, RowsSkeleton } from '@/components/ui';
import type { Listing } from '@/domain/listing';

import { openWanted } from './links';

const PREVIEWED = 3;

/** The open requirements that a stone matches now, with the newest few in view. */
export function MatchingRequirements({ listing }: { listing: Listing }) {
  const { t } = useTranslation();
  const query = useWantedInfiniteQuery({ listingId: listing.id, limit: PREVIEWED });
  return (
    <QueryView query={query} skeleton={<RowsSkeleton rows={1} />}>
      {({ pages: [page] }) =>
        page?.total ? (
          <Column>
            <RowCard
              icon="locate-outline"
              title={t('analytics.stone.matching', { count: page.total })}
              detail={t('analytics.stone.matchingHelp')}
              onPress={page.nextCursor ? () => openWanted({ listingId: listing.id }) : undefined}
            />
            {page.items.map((requirement) => (
              <RequirementCard key={requirement.id} requirement={requirement} />
            ))}
          </Column>
        ) : (
          <RowCard
            icon="locate-outline"
            tone="neutral"
            title={t('analytics.stone.unmatched')}
            detail={t(
              listing.status === 'active'
                ? 'analytics.stone.willNotify'
                : 'analytics.stone.offSale',
            )}
          />
        )
      }
    </QueryView>
  );
}
