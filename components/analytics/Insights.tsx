import { useTranslation } from 'react-i18next';

import { useAwaitingOffersQuery, useStoneInsightsQuery } from '@/api/endpoints/analytics';
import { QueryView, RowCard, RowsSkeleton, type IconName } from '@/components/ui';
import { INSIGHT_RULES, STONE_INSIGHTS, type StoneInsight } from '@/domain/analytics';
import { useFormat } from '@/hooks/useFormat';

import { openWanted } from './links';

export const INSIGHT_ICONS: Record<StoneInsight, IconName> = {
  unasked: 'chatbubble-ellipses-outline',
  overpriced: 'pricetag-outline',
  unseen: 'eye-off-outline',
};

/** A card for each rule that picks out some of the seller's stones. */
export function StoneInsightCards({ onOpen }: { onOpen(insight: StoneInsight): void }) {
  const { t } = useTranslation();
  const query = useStoneInsightsQuery();
  return (
    <QueryView query={query} skeleton={<RowsSkeleton rows={2} />}>
      {(counts) => {
        const raised = STONE_INSIGHTS.filter((insight) => counts[insight] > 0);
        if (raised.length === 0) {
          return (
            <RowCard
              icon="checkmark"
              tone="green"
              title={t('analytics.insights.none.title')}
              detail={t('analytics.insights.none.help')}
            />
          );
        }
        return raised.map((insight) => (
          <RowCard
            key={insight}
            icon={INSIGHT_ICONS[insight]}
            title={t(`analytics.insights.${insight}.title`, {
              ...INSIGHT_RULES,
              count: counts[insight],
            })}
            detail={t(`analytics.insights.${insight}.rule`, INSIGHT_RULES)}
            onPress={() => onOpen(insight)}
          />
        ));
      }}
    </QueryView>
  );
}

/** The words and the link for matching requirements that have had no offer, if there are any. */
export function useAwaitingInsight() {
  const { t } = useTranslation();
  const format = useFormat();
  const awaiting = useAwaitingOffersQuery().currentData;
  if (!awaiting?.firstDeadline) return null;
  return {
    icon: 'locate-outline' as const,
    title: t('analytics.insights.awaiting.title', { count: awaiting.count }),
    detail: t('analytics.insights.awaiting.first', {
      count: awaiting.count,
      date: format.date(awaiting.firstDeadline, 'short'),
    }),
    onPress: () => openWanted({ only: 'awaiting' }),
  };
}
