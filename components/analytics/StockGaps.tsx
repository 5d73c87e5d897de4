import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { WantedGem } from '@/components/finder/WantedGem';
import { Row, Text, Touchable } from '@/components/ui';
import { RADIUS, SPACE } from '@/constants/theme';
import type { StockGap } from '@/domain/analytics';
import { themedStyles } from '@/hooks/useTheme';

import { openWanted } from './links';
import { Panel } from './Panel';
import { useDemandText } from './useDemandText';

/** What to buy next: the kinds of stone that buyers ask for and the seller does not list. */
export function StockGaps({ gaps, market }: { gaps: StockGap[]; market: string }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const text = useDemandText();
  if (gaps.length === 0) return null;
  return (
    <Panel title={t('analytics.demand.gaps.title')} help={t('analytics.demand.gaps.help')}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.rail}
        contentContainerStyle={styles.gaps}
      >
        {gaps.map(({ species, band, labGrown, requirements }) => (
          <Touchable
            key={[species, band, labGrown].join()}
            onPress={() => openWanted({ species, band, labGrown, market, only: 'unmatched' })}
            style={styles.gap}
          >
            <Row>
              <WantedGem wanted={{ species, varieties: [], colours: [], shapes: [] }} size={36} />
              <View>
                <Text variant="label">{text.kind({ species, labGrown })}</Text>
                <Text variant="caption" colour="secondary">
                  {text.kind({ band })}
                </Text>
              </View>
            </Row>
            <Text variant="caption" weight="semibold" colour="brand">
              {t('analytics.demand.gaps.count', { count: requirements })}
            </Text>
          </Touchable>
        ))}
      </ScrollView>
    </Panel>
  );
}

const useStyles = themedStyles((colours) => ({
  rail: { marginTop: SPACE.tight, marginHorizontal: -SPACE.gutter },
  gaps: { flexGrow: 1, gap: SPACE.small, paddingHorizontal: SPACE.gutter },
  gap: {
    flexGrow: 1,
    gap: 6,
    padding: 10,
    borderWidth: 1,
    borderColor: colours.border,
    borderRadius: RADIUS.card,
  },
}));
