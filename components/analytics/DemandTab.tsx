import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useDemandQuery } from '@/api/endpoints/analytics';
import { ShapeIcon } from '@/components/stone/ShapeIcon';
import { EmptyState, Row, Section } from '@/components/ui';
import { SPACE } from '@/constants/theme';
import { WORLD, type Demand, type DemandRow, type WantedQuery } from '@/domain/analytics';

import { Bar, BarList } from './Bars';
import { TrendCard } from './chart/TrendCard';
import { openWanted } from './links';
import { MarketChip } from './MarketChip';
import { OpenCount } from './OpenCount';
import { Panel, SideBySide } from './Panel';
import { PeriodPicker } from './PeriodPicker';
import { SteadyView } from './SteadyView';
import { StockGaps } from './StockGaps';
import { useAnalyticsParams } from './useAnalyticsParams';
import { useDemandText } from './useDemandText';

export function DemandTab() {
  const { t } = useTranslation();
  const { days, market } = useAnalyticsParams();
  const query = useDemandQuery({ days, market });
  const open = query.currentData?.open;
  return (
    <>
      <Row style={styles.heading}>
        <View style={styles.count}>{open !== undefined && <OpenCount count={open} />}</View>
        <MarketChip />
      </Row>
      <SteadyView query={query}>
        {(demand) => (
          <>
            {demand.open > 0 ? <MostWanted {...demand} /> : <NoDemand />}
            <Section title={t('analytics.demand.posted')}>
              <PeriodPicker />
              <TrendCard
                columns={[{ key: 'count', label: t('analytics.demand.posted') }]}
                {...demand.posted}
                shown="count"
                describe={(count, date) => t('analytics.onDay.requirements', { count, date })}
              />
            </Section>
          </>
        )}
      </SteadyView>
    </>
  );
}

function MostWanted({ gaps, species, bands, shapes }: Demand) {
  const { t } = useTranslation();
  const { market } = useAnalyticsParams();
  const text = useDemandText();

  function panelOf<Key extends string>(
    name: 'species' | 'bands' | 'shapes',
    rows: DemandRow<Key>[],
    kindOf: (key: Key) => WantedQuery,
    iconOf?: (key: Key) => ReactNode,
  ) {
    const [mostWanted] = rows;
    if (!mostWanted) return null;
    return (
      <Panel title={t(`analytics.demand.${name}.title`)} help={t(`analytics.demand.${name}.help`)}>
        <BarList>
          {rows.map(({ key, requirements, stock }) => (
            <Bar
              key={key}
              leading={iconOf?.(key)}
              label={text.kind(kindOf(key))}
              note={
                stock ? t('analytics.demand.youList', { stock }) : t('analytics.demand.noStock')
              }
              noteColour={stock ? 'secondary' : 'orange'}
              value={requirements}
              of={mostWanted.requirements}
              onPress={() => openWanted({ ...kindOf(key), market })}
            />
          ))}
        </BarList>
      </Panel>
    );
  }

  return (
    <>
      <StockGaps gaps={gaps} market={market} />
      <SideBySide level>
        {panelOf('species', species, (key) => ({ species: key }))}
        {panelOf('bands', bands, (band) => ({ band }))}
        {panelOf(
          'shapes',
          shapes,
          (shape) => ({ shape }),
          (shape) => (
            <ShapeIcon shape={shape} size={20} />
          ),
        )}
      </SideBySide>
    </>
  );
}

function NoDemand() {
  const { t } = useTranslation();
  const { market, change } = useAnalyticsParams();
  const text = useDemandText();
  const widen = {
    label: t('analytics.demand.none.action'),
    variant: 'outlined' as const,
    onPress: () => change({ market: WORLD }),
  };
  return (
    <EmptyState
      icon="earth-outline"
      title={t('analytics.demand.none.title')}
      help={t('analytics.demand.none.help')}
      action={text.market(market) === text.market(WORLD) ? undefined : widen}
    />
  );
}

const styles = StyleSheet.create({
  heading: { marginVertical: -SPACE.tight },
  count: { flex: 1 },
});
