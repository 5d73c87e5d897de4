import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, Row, Text, Touchable } from '@/components/ui';
import { RADIUS, SHADOWS, SPACE } from '@/constants/theme';
import { METRICS, type Metric, type Performance } from '@/domain/analytics';
import { useFormat } from '@/hooks/useFormat';
import { themedStyles, useIsWide } from '@/hooks/useTheme';

import { Change } from './Change';
import { METRIC_ICONS } from './metrics';

interface FigureTilesProps {
  performance: Performance;
  chosen: Metric;
  onChoose(metric: Metric): void;
}

/** The four figures with their change. The chosen one is the one that the graph draws. */
export function FigureTiles({ performance, chosen, onChoose }: FigureTilesProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const format = useFormat();
  const isWide = useIsWide();
  const { totals, previous } = performance;
  return (
    <View role="radiogroup" aria-label={t('analytics.graph.choose')} style={styles.grid}>
      {METRICS.map((metric) => (
        <Touchable
          key={metric}
          role="radio"
          aria-checked={metric === chosen}
          onPress={() => onChoose(metric)}
          style={[styles.tile, isWide && styles.quarter, metric === chosen && styles.chosen]}
        >
          <Row gap={6}>
            <Icon name={METRIC_ICONS[metric]} size={17} colour="brand" />
            <Text variant="small" colour="secondary" numberOfLines={1} style={styles.name}>
              {t(`analytics.metrics.${metric}`)}
            </Text>
          </Row>
          <Row spread wrap align="baseline" gap={SPACE.tight}>
            <Text variant="figure">{format.number(totals[metric])}</Text>
            <Change from={previous.totals[metric]} to={totals[metric]} />
          </Row>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.between },
  tile: {
    flexGrow: 1,
    flexBasis: '40%',
    paddingHorizontal: 11,
    paddingTop: 9,
    paddingBottom: 6,
    borderWidth: 2,
    borderColor: colours.card,
    borderRadius: RADIUS.card,
    backgroundColor: colours.card,
    boxShadow: SHADOWS.card,
  },
  quarter: { flexBasis: '20%' },
  chosen: { borderColor: colours.brand },
  name: { flexShrink: 1 },
}));
