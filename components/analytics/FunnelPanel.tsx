import { useTranslation } from 'react-i18next';

import { Icon } from '@/components/ui';
import type { Figures } from '@/domain/analytics';

import { Bar, BarList } from './Bars';
import { METRIC_ICONS } from './metrics';
import { Panel } from './Panel';

const STEPS = ['views', 'saves', 'threads'] as const;

export function FunnelPanel({ totals }: { totals: Figures }) {
  const { t } = useTranslation();
  // A rate, not a share: a stone can be saved from its card without being opened.
  const rateOf = (count: number) =>
    t('analytics.funnel.rate', { rate: Math.round((1000 * count) / totals.views) / 10 });
  return (
    <Panel title={t('analytics.funnel.title')} help={t('analytics.funnel.help')}>
      <BarList>
        {STEPS.map((step) => (
          <Bar
            key={step}
            leading={<Icon name={METRIC_ICONS[step]} size={17} colour="brand" />}
            label={t(`analytics.metrics.${step}`)}
            note={step !== 'views' && totals.views > 0 ? rateOf(totals[step]) : undefined}
            value={totals[step]}
            of={Math.max(...STEPS.map((each) => totals[each]))}
          />
        ))}
      </BarList>
    </Panel>
  );
}
