import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Column, EmptyState, QueryView, Screen, showableData, Skeleton } from '@/components/ui';
import { RADIUS } from '@/constants/theme';
import { useBackToDiscover } from '@/hooks/useBackToDiscover';

import { SimilarStones } from './RelatedStones';
import { StoneDetail } from './StoneDetail';
import { useStone } from './useStone';

export function StoneScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const browse = useBackToDiscover();
  const query = useStone(id);
  const stone = showableData(query);
  if (stone) return <StoneDetail key={id} stone={stone} />;

  return (
    <Screen plain back="/discover" width="wide" title={t('stone.detail.title')}>
      {query.isGone ? (
        <>
          <EmptyState
            icon="diamond-outline"
            title={t('common.gone')}
            help={t('stone.detail.goneHelp')}
            action={{
              label: t('stone.detail.browse'),
              onPress: browse,
            }}
          />
          <SimilarStones id={id} />
        </>
      ) : (
        <QueryView
          query={query}
          skeleton={
            <Column role="progressbar" aria-label={t('common.loading')}>
              <Skeleton height={300} radius={RADIUS.feature} />
              <Skeleton width="75%" height={24} />
              <Skeleton width="45%" height={28} />
              <Skeleton height={62} radius={RADIUS.card} />
              <Skeleton height={180} radius={RADIUS.card} />
            </Column>
          }
        >
          {() => null}
        </QueryView>
      )}
    </Screen>
  );
}
