import { router, type Href } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAwaitingOffersQuery } from '@/api/endpoints/analytics';
import { useStockCountsQuery } from '@/api/endpoints/listings';
import { Column, Icon, Row, Text, Touchable, type IconName } from '@/components/ui';
import { RADIUS, SHADOWS, SPACE, TONES, type Tone } from '@/constants/theme';
import { useFormat } from '@/hooks/useFormat';
import { themedStyles, useColours, useIsCramped } from '@/hooks/useTheme';

export function ActionTiles() {
  const styles = useStyles();
  const isCramped = useIsCramped();
  const onSale = useStockCountsQuery({}).currentData?.active;
  const awaiting = useAwaitingOffersQuery().currentData?.count;
  return (
    <Column>
      <Row wrap gap={SPACE.between} align="stretch" style={styles.row}>
        <Tile
          name="stock"
          icon="diamond-outline"
          tone="brand"
          href="/seller/stock"
          count={onSale}
          half
        />
        <Tile
          name="incoming"
          icon="file-tray-full-outline"
          tone="green"
          href="/seller/incoming"
          count={awaiting}
          half
        />
      </Row>
      <Row wrap gap={SPACE.between} align="stretch" style={styles.row}>
        <Tile
          name="add"
          icon="add-circle-outline"
          tone="orange"
          href="/seller/edit/new"
          half={isCramped}
        />
        <Tile
          name="import"
          icon="cloud-upload-outline"
          tone="neutral"
          href="/seller/import"
          half={isCramped}
        />
        <Tile name="analytics" icon="stats-chart-outline" tone="brand" href="/seller/analytics" />
      </Row>
    </Column>
  );
}

interface TileProps {
  name: 'add' | 'stock' | 'incoming' | 'analytics' | 'import';
  icon: IconName;
  tone: Tone;
  href: Href;
  count?: number;
  half?: boolean;
}

function Tile({ name, icon, tone, href, count, half }: TileProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const format = useFormat();
  const { fill } = TONES[tone];
  const label = t(`analytics.home.tiles.${name}`);
  return (
    <Touchable
      aria-label={count ? `${label} (${format.number(count)})` : label}
      onPress={() => router.push(href)}
      style={[styles.tile, half && styles.half, { backgroundColor: useColours()[fill] }]}
    >
      <Row spread align="flex-start">
        <Icon name={icon} size={26} colour="onFill" />
        {!!count && (
          <View style={styles.count}>
            <Text variant="caption" weight="bold" colour={fill}>
              {format.number(count)}
            </Text>
          </View>
        )}
      </Row>
      <Text variant="label" colour="onFill">
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = themedStyles((colours) => ({
  row: { rowGap: SPACE.between },
  // Sized by its label, so that a long word moves the tile to the next line instead of breaking.
  tile: {
    flexGrow: 1,
    minWidth: '30%',
    maxWidth: '100%',
    minHeight: 90,
    justifyContent: 'space-between',
    gap: SPACE.tight,
    padding: SPACE.between,
    borderRadius: RADIUS.feature,
    boxShadow: SHADOWS.card,
  },
  half: { flexBasis: '40%' },
  count: {
    paddingHorizontal: SPACE.small,
    paddingVertical: 3,
    borderRadius: RADIUS.round,
    backgroundColor: colours.onFill,
  },
}));
