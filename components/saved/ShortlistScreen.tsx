import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useSavedIdsQuery } from '@/api/endpoints/saved';
import { useSavedSearchesQuery } from '@/api/endpoints/search';
import { CompareLink } from '@/components/compare/CompareLink';
import { Screen, UnderlineTabs } from '@/components/ui';

import { SavedSearches } from './SavedSearches';
import { SavedStones } from './SavedStones';

export function ShortlistScreen() {
  const { t } = useTranslation();
  const showsSearches = useLocalSearchParams().tab === 'searches';
  const { data: stones } = useSavedIdsQuery();
  const searches = useSavedSearchesQuery();
  const title = t('discover.shortlist.title');

  return (
    <Screen
      title={title}
      back="/discover"
      actions={<CompareLink />}
      width="wide"
      scroll={showsSearches}
      subheader={
        <UnderlineTabs
          label={title}
          value={showsSearches ? 'searches' : 'stones'}
          onChange={(tab) => router.setParams({ tab })}
          options={[
            {
              value: 'stones',
              label: t('discover.shortlist.stones'),
              count: stones?.listingIds.length,
            },
            {
              value: 'searches',
              label: t('discover.shortlist.searches'),
              count: searches.data?.length,
            },
          ]}
        />
      }
    >
      {showsSearches ? <SavedSearches query={searches} /> : <SavedStones />}
    </Screen>
  );
}
