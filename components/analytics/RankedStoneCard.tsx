import { router } from 'expo-router';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { StatusBadge } from '@/components/stock/ListingStatus';
import { StoneRow } from '@/components/stone/StoneRow';
import { Card, Divider, Icon, Row, Text } from '@/components/ui';
import { SPACE } from '@/constants/theme';
import { METRICS, type Metric, type RankedStone } from '@/domain/analytics';
import { useFormat } from '@/hooks/useFormat';
import { useIsCramped, useIsWide } from '@/hooks/useTheme';

import { Sparkline } from './chart/Sparkline';
import { METRIC_ICONS } from './metrics';

export const RankedStoneCard = memo(function RankedStoneCard({ stone }: { stone: RankedStone }) {
  const isWide = useIsWide();
  const isCramped = useIsCramped();
  const { listing, totals, dailyViews } = stone;

  return (
    <Card
      onPress={() => router.push(`/seller/analytics/${listing.id}?days=${dailyViews.length}`)}
      style={isWide ? styles.line : styles.card}
    >
      <View style={isWide && styles.fill}>
        <StoneRow stone={listing}>
          <Row wrap>
            {listing.status !== 'active' && <StatusBadge status={listing.status} />}
            <Text variant="caption" colour="secondary">
              {listing.stockNumber}
            </Text>
          </Row>
        </StoneRow>
      </View>
      {!isWide && <Divider />}
      <Row gap={SPACE.tight} style={isWide && styles.columns}>
        <Sparkline values={dailyViews} width={isWide ? 140 : 64} height={isWide ? 40 : 28} />
        {METRICS.map((metric) => (
          <Figure key={metric} metric={metric} count={totals[metric]} named={!isCramped} />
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
      <Row gap={SPACE.tight}>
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
  columns: { width: '55%' },
  figure: { flexGrow: 1, minWidth: '16%', alignItems: 'center' },
});
