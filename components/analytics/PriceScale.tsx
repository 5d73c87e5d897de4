import { useTranslation } from 'react-i18next';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { Row, Text } from '@/components/ui';
import { RADIUS, SPACE } from '@/constants/theme';
import type { PriceSpread } from '@/domain/analytics';
import { useFormat } from '@/hooks/useFormat';
import { themedStyles } from '@/hooks/useTheme';

const MARKER = 18;

const percent = (fraction: number) => `${100 * fraction}%` as const;

interface PriceScaleProps {
  spread: PriceSpread;
  own: number | null;
  currency: string;
}

/** Like stones' prices per carat as a band, darker over the middle half, with the stone's own. */
export function PriceScale({ spread, own, currency }: PriceScaleProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const format = useFormat();
  const low = Math.min(spread.lowest, own ?? Infinity);
  const high = Math.max(spread.highest, own ?? 0);
  const along = (price: number) => (high === low ? 0.5 : (price - low) / (high - low));
  const between = (from: number, to: number) => ({
    left: percent(along(from)),
    right: percent(1 - along(to)),
  });

  const keyRow = (
    name: 'median' | 'middleHalf' | 'range',
    look: StyleProp<ViewStyle>,
    ...prices: number[]
  ) => (
    <Row wrap style={styles.keyRow}>
      <View style={styles.key}>
        <View style={look} />
      </View>
      <Text variant="small" colour="secondary">
        {t(`analytics.price.${name}`)}
      </Text>
      <Text variant="label" style={styles.prices}>
        {prices.map((price) => format.money(price, currency)).join(' – ')}
      </Text>
    </Row>
  );

  return (
    <View style={styles.scale}>
      {own !== null && (
        // The spacers slide the tag towards its marker, and never past either edge.
        <Row gap={0}>
          <View style={{ flexGrow: along(own) }} />
          <Text variant="caption" weight="semibold" colour="onBrand" style={styles.tag}>
            {t('analytics.price.yours', { price: format.perCarat(own, currency) })}
          </Text>
          <View style={{ flexGrow: 1 - along(own) }} />
        </Row>
      )}
      <View aria-hidden style={styles.track}>
        <View style={[styles.band, styles.everyPrice, between(spread.lowest, spread.highest)]} />
        <View style={[styles.band, between(spread.lowerQuartile, spread.upperQuartile)]} />
        <View style={[styles.median, { left: percent(along(spread.median)) }]} />
        {own !== null && <View style={[styles.marker, { left: percent(along(own)) }]} />}
      </View>
      <View>
        {keyRow('median', styles.median, spread.median)}
        {keyRow(
          'middleHalf',
          [styles.band, styles.swatch],
          spread.lowerQuartile,
          spread.upperQuartile,
        )}
        {keyRow(
          'range',
          [styles.band, styles.everyPrice, styles.swatch],
          spread.lowest,
          spread.highest,
        )}
      </View>
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  scale: { gap: 10 },
  tag: {
    paddingHorizontal: SPACE.small,
    paddingVertical: 3,
    borderRadius: RADIUS.badge,
    overflow: 'hidden',
    backgroundColor: colours.brand,
  },
  track: {
    height: 10,
    justifyContent: 'center',
    marginHorizontal: MARKER / 2,
    borderRadius: RADIUS.round,
    backgroundColor: colours.inset,
  },
  band: {
    position: 'absolute',
    height: '100%',
    borderRadius: RADIUS.round,
    opacity: 0.5,
    backgroundColor: colours.chart,
  },
  everyPrice: { opacity: 0.22 },
  median: {
    position: 'absolute',
    width: 2,
    height: MARKER,
    marginLeft: -1,
    backgroundColor: colours.text,
  },
  marker: {
    position: 'absolute',
    width: MARKER,
    height: MARKER,
    marginLeft: -MARKER / 2,
    borderWidth: 2,
    borderRadius: RADIUS.round,
    borderColor: colours.card,
    backgroundColor: colours.brand,
  },
  keyRow: { paddingVertical: 3 },
  key: { width: MARKER, height: 10, alignItems: 'center', justifyContent: 'center' },
  swatch: { width: '100%' },
  prices: { marginLeft: 'auto' },
}));
