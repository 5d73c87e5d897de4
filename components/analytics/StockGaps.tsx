import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, Chip, IconCircle, Row, Text } from '@/components/ui';
import { RADIUS, SPACE } from '@/constants/theme';
import type { StockGap } from '@/domain/analytics';
import { useFormat } from '@/hooks/useFormat';

import { openWanted } from './links';
import { useDemandText } from './useDemandText';

/** What to buy next: the kinds of stone that buyers ask for and the seller does not list. */
export function StockGaps({ gaps, market }: { gaps: StockGap[]; market: string }) {
  const { t } = useTranslation();
  const format = useFormat();
  const text = useDemandText();
  if (gaps.length === 0) return null;
  return (
    <Card style={styles.card}>
      <Row gap={SPACE.between}>
        <IconCircle name="trending-up" />
        <View style={styles.words}>
          <Text variant="row" weight="bold" role="heading" aria-level={2}>
            {t('analytics.demand.gaps.title')}
          </Text>
          <Text variant="caption" colour="secondary">
            {t('analytics.demand.gaps.help')}
          </Text>
        </View>
      </Row>
      <Row wrap gap={6}>
        {gaps.map(({ requirements, ...kind }) => (
          <Chip
            key={text.kind(kind)}
            label={text.kind(kind)}
            note={format.number(requirements)}
            onPress={() => openWanted({ ...kind, market, only: 'unmatched' })}
          />
        ))}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACE.small, paddingVertical: SPACE.between, borderRadius: RADIUS.feature },
  words: { flex: 1 },
});
