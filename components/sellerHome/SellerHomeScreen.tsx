import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { StoneInsightCards } from '@/components/analytics/Insights';
import { SideBySide } from '@/components/analytics/Panel';
import { RefreshingPage } from '@/components/analytics/RefreshingPage';
import { useIsNewSeller } from '@/components/analytics/useIsNewSeller';
import { NoticeBell } from '@/components/notices/NoticeBell';
import { Screen, Section } from '@/components/ui';

import { ActionTiles } from './ActionTiles';
import { MostViewed } from './MostViewed';
import { StockTiles } from './StockTiles';
import { ToDos } from './ToDos';
import { WeekCard } from './WeekCard';

export function SellerHomeScreen() {
  const { t } = useTranslation();
  const isNew = useIsNewSeller();
  return (
    <Screen title={t('common.tabs.seller')} width="wide" scroll={false} actions={<NoticeBell />}>
      <RefreshingPage>
        <ToDos />
        <SideBySide>
          <WeekCard />
          <ActionTiles />
        </SideBySide>
        <SideBySide>
          <Section title={t('analytics.home.stock')}>
            <StockTiles />
          </Section>
          {!isNew && (
            <Section title={t('analytics.home.attention')}>
              <StoneInsightCards
                onOpen={(insight) =>
                  router.push(`/seller/analytics?tab=listings&insight=${insight}`)
                }
              />
            </Section>
          )}
        </SideBySide>
        <MostViewed />
      </RefreshingPage>
    </Screen>
  );
}
