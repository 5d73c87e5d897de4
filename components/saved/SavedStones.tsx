import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useSavedStonesInfiniteQuery } from '@/api/endpoints/saved';
import { StoneGrid } from '@/components/stone/StoneGrid';
import { EmptyState } from '@/components/ui';

export function SavedStones() {
  const { t } = useTranslation();
  return (
    <StoneGrid
      query={useSavedStonesInfiniteQuery()}
      width="wide"
      empty={
        <EmptyState
          icon="heart-outline"
          title={t('discover.shortlist.noStones')}
          help={t('discover.shortlist.noStonesHelp')}
          action={{
            label: t('discover.shortlist.browse'),
            onPress: () => router.dismissTo('/discover'),
          }}
        />
      }
    />
  );
}
