import { router } from 'expo-router';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { StatusBadge } from '@/components/stock/ListingStatus';
import { StoneRow } from '@/components/stone/StoneRow';
import { Card, Column, Divider, Icon, Row, Text } from '@/components/ui';
import { SPACE } from '@/constants/theme';
import { METRICS, type Metric, type RankedStone } from '@/domain/analytics';
import { useFormat } from '@/hooks/useFormat';
import { useIsWide } from '@/hooks/useTheme';

import { Sparkline } from './chart/Sparkline';
import { METRIC_ICONS } from './metrics';

export const RankedStoneCard = memo(function RankedStoneCard({ stone }: { stone: RankedStone }) {
  const isWide = useIsWide();
  const { listing, totals, dailyViews } = stone;

  const trailing = (
    <Column gap={2} style={styles.trailing}>
      <Sparkline values={dailyViews} width={isWide ? 160 : 72} height={32} />
      {listing.status === 'active' ? (
        <Text variant="caption" colour="secondary" numberOfLines={1} style={styles.stockNumber}>
          {listing.stockNumber}
        </Text>
      ) : (
        <View>
          <StatusBadge status={listing.status} />
        </View>
      )}
    </Column>
  );

  return (
    <Card
      onPress={() => router.push(`/seller/analytics/${listing.id}?days=${dailyViews.length}`)}
      style={isWide ? styles.line : styles.card}
    >
      <View style={isWide && styles.fill}>
        <StoneRow stone={listing} trailing={trailing} />
      </View>
      {!isWide && <Divider />}
      <Row gap={0} style={isWide && styles.columns}>
        {METRICS.map((metric) => (
          <Figure key={metric} metric={metric} count={totals[metric]} named={isWide} />
        ))}
      </Row>
    </Card>
  );
});

function Figure({ metric, count, named }: { metric: Metric; count: number; named: boolean }) {
  const { t } = useTranslation();
  const value = useFormat().number(count);
  const label = t(`analytics.metrics.${metric}`);
  return (
    <View role="img" aria-label={t('common.labelled', { label, value })} style={styles.figure}>
      <Row gap={6}>
        <Icon name={METRIC_ICONS[metric]} size={17} colour={count > 0 ? 'brand' : 'faint'} />
        <Text variant="label" colour={count > 0 ? 'text' : 'secondary'}>
          {value}
        </Text>
      </Row>
      {named && (
        <Text variant="caption" colour="secondary">
          {label}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10, padding: SPACE.between, paddingBottom: 10 },
  line: { flexDirection: 'row', alignItems: 'center', padding: SPACE.between },
  fill: { flex: 1 },
  columns: { width: '38%' },
  trailing: { alignItems: 'flex-end' },
  stockNumber: { maxWidth: 72 },
  figure: { flex: 1, alignItems: 'center' },
});
