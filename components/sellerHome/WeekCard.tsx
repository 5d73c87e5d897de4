import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { usePerformanceQuery } from '@/api/endpoints/analytics';
import { Change } from '@/components/analytics/Change';
import { Sparkline } from '@/components/analytics/chart/Sparkline';
import { Card, Divider, Icon, QueryView, Row, Skeleton, Text } from '@/components/ui';
import { RADIUS, SPACE } from '@/constants/theme';
import { METRICS, type Performance } from '@/domain/analytics';
import { useFormat } from '@/hooks/useFormat';

const WEEK = { days: 7 } as const;
const TREND_HEIGHT = 56;

export function WeekCard() {
  const query = usePerformanceQuery(WEEK);
  return (
    <QueryView query={query} skeleton={<Skeleton height={192} radius={RADIUS.feature} />}>
      {(performance) => <WeekFigures {...performance} />}
    </QueryView>
  );
}

function WeekFigures({ totals, series, previous }: Performance) {
  const { t } = useTranslation();
  const format = useFormat();
  const [trendWidth, setTrendWidth] = useState(0);
  return (
    <Card onPress={() => router.push(`/seller/analytics?days=${WEEK.days}`)} style={styles.card}>
      <Row>
        <Text variant="row" weight="bold">
          {t('analytics.period.last', WEEK)}
        </Text>
        <Text variant="caption" colour="secondary" align="right" style={styles.fill}>
          {t('analytics.home.against')}
        </Text>
        <Icon name="chevron-forward" size={18} colour="secondary" />
      </Row>
      <Row gap={SPACE.section}>
        <View>
          <Row align="baseline">
            <Text variant="hero" colour="brand">
              {format.number(totals.views)}
            </Text>
            <Change from={previous.totals.views} to={totals.views} />
          </Row>
          <Text variant="caption" colour="secondary">
            {t('analytics.metrics.views')}
          </Text>
        </View>
        <View
          onLayout={({ nativeEvent }) => setTrendWidth(nativeEvent.layout.width)}
          style={styles.trend}
        >
          {trendWidth > 0 && (
            <Sparkline
              values={series.map(({ views }) => views)}
              width={trendWidth}
              height={TREND_HEIGHT}
            />
          )}
        </View>
      </Row>
      <Divider />
      <Row align="flex-start">
        {METRICS.filter((metric) => metric !== 'views').map((metric) => (
          <View key={metric} style={styles.fill}>
            <Row wrap gap={6} align="baseline">
              <Text variant="title">{format.number(totals[metric])}</Text>
              <Change from={previous.totals[metric]} to={totals[metric]} />
            </Row>
            <Text variant="caption" colour="secondary" numberOfLines={1}>
              {t(`analytics.metrics.${metric}`)}
            </Text>
          </View>
        ))}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADIUS.feature },
  fill: { flex: 1 },
  trend: { flex: 1, height: TREND_HEIGHT },
});
