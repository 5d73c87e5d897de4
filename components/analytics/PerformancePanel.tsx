import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Column, Row, Skeleton } from '@/components/ui';
import { RADIUS, SPACE } from '@/constants/theme';
import { METRICS, type Metric, type Performance } from '@/domain/analytics';

import { TrendCard } from './chart/TrendCard';
import { FigureTiles } from './FigureTiles';

/** The four figures and the graph of the chosen one, for the whole stock or for one stone. */
export function PerformancePanel({ performance }: { performance: Performance }) {
  const { t } = useTranslation();
  const [metric, setMetric] = useState<Metric>('views');
  return (
    <>
      <FigureTiles performance={performance} chosen={metric} onChoose={setMetric} />
      <TrendCard
        columns={METRICS.map((key) => ({ key, label: t(`analytics.metrics.${key}`) }))}
        series={performance.series}
        previous={performance.previous.series}
        shown={metric}
        describe={(count, date) => t(`analytics.onDay.${metric}`, { count, date })}
      />
    </>
  );
}

export function PerformanceSkeleton() {
  const { t } = useTranslation();
  const tile = <Skeleton height={71} radius={RADIUS.card} style={styles.tile} />;
  const tiles = (
    <Row gap={SPACE.between}>
      {tile}
      {tile}
    </Row>
  );
  return (
    <Column role="progressbar" aria-label={t('common.loading')}>
      {tiles}
      {tiles}
      <Skeleton height={277} radius={RADIUS.feature} />
    </Column>
  );
}

const styles = StyleSheet.create({ tile: { flex: 1 } });
