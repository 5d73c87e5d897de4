import { router } from 'expo-router';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { StoneRow } from '@/components/stone/StoneRow';
import { Badge, Card, Column, Divider, Icon, Row, Text } from '@/components/ui';
import { SPACE } from '@/constants/theme';
import { METRICS, type RankedStone } from '@/domain/analytics';
import { useFormat } from '@/hooks/useFormat';
import { useIsWide } from '@/hooks/useTheme';
import { useVocabulary } from '@/hooks/useVocabulary';

import { Sparkline } from './chart/Sparkline';
import { METRIC_ICONS } from './metrics';

export const RankedStoneCard = memo(function RankedStoneCard({ stone }: { stone: RankedStone }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { term } = useVocabulary();
  const { listing, totals, dailyViews } = stone;

  const trailing = (
    <Column gap={2} style={styles.trailing}>
      <Sparkline values={dailyViews} width={useIsWide() ? 220 : 72} height={32} />
      {listing.status === 'active' ? (
        <Text variant="caption" colour="secondary" numberOfLines={1} style={styles.stockNumber}>
          {listing.stockNumber}
        </Text>
      ) : (
        <Badge label={term('listingStatus', listing.status)} style={styles.status} />
      )}
    </Column>
  );

  return (
    <Card
      onPress={() => router.push(`/seller/analytics/${listing.id}?days=${dailyViews.length}`)}
      style={styles.card}
    >
      <StoneRow stone={listing} trailing={trailing} />
      <Divider />
      <Row>
        {METRICS.map((metric) => {
          const value = format.number(totals[metric]);
          const label = t(`analytics.metrics.${metric}`);
          const isIdle = totals[metric] === 0;
          return (
            <Row
              key={metric}
              gap={6}
              role="img"
              aria-label={t('common.labelled', { label, value })}
              style={styles.figure}
            >
              <Icon name={METRIC_ICONS[metric]} size={17} colour={isIdle ? 'faint' : 'brand'} />
              <Text variant="label" colour={isIdle ? 'secondary' : 'text'}>
                {value}
              </Text>
            </Row>
          );
        })}
      </Row>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { gap: 10, padding: SPACE.between, paddingBottom: 10 },
  trailing: { alignItems: 'flex-end' },
  stockNumber: { maxWidth: 72 },
  status: { alignSelf: 'flex-end' },
  figure: { flex: 1, justifyContent: 'center' },
});
