import { useTranslation } from 'react-i18next';

import { usePerformanceQuery } from '@/api/endpoints/analytics';
import { Banner, Column, RowCard } from '@/components/ui';
import { INSIGHT_RULES } from '@/domain/analytics';

import { AudiencePanel } from './AudiencePanel';
import { FunnelPanel } from './FunnelPanel';
import { StoneInsightCards, useAwaitingInsight } from './Insights';
import { NoStonesYet } from './NoStonesYet';
import { SideBySide } from './Panel';
import { PerformancePanel, PerformanceSkeleton } from './PerformancePanel';
import { PeriodPicker } from './PeriodPicker';
import { SteadyView } from './SteadyView';
import { useAnalyticsParams } from './useAnalyticsParams';
import { useIsNewSeller } from './useIsNewSeller';

export function OverviewTab() {
  const { t } = useTranslation();
  const { days, change } = useAnalyticsParams();
  const query = usePerformanceQuery({ days });
  const awaiting = useAwaitingInsight();
  // An accepted offer is a thread even for a seller who has listed nothing.
  if (useIsNewSeller() && !query.data?.totals.threads) return <NoStonesYet />;

  return (
    <>
      <PeriodPicker />
      <SteadyView query={query} skeleton={<PerformanceSkeleton />}>
        {(performance) => {
          const isViewed = performance.totals.views > 0;
          return (
            <>
              <PerformancePanel performance={performance} />
              {!isViewed && <Banner message={t('analytics.noViews')} />}
              <SideBySide>
                <Column>
                  {awaiting && <RowCard {...awaiting} />}
                  <StoneInsightCards
                    onOpen={(insight) =>
                      change({ tab: 'listings', insight, days: INSIGHT_RULES.recentDays })
                    }
                  />
                </Column>
                {isViewed && <FunnelPanel totals={performance.totals} />}
                {isViewed && <AudiencePanel days={days} />}
              </SideBySide>
            </>
          );
        }}
      </SteadyView>
    </>
  );
}
