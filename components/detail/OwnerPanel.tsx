import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { StatusBadge, StatusNote } from '@/components/stock/ListingStatus';
import { MoveButtons } from '@/components/stock/MoveButtons';
import { useStockMove } from '@/components/stock/useStockMove';
import { Button, Column, Row, Text } from '@/components/ui';
import { RADIUS, SPACE } from '@/constants/theme';
import type { Listing } from '@/domain/listing';
import { useFormat } from '@/hooks/useFormat';
import { themedStyles } from '@/hooks/useTheme';

/** What a seller sees on their own stone, where a buyer sees the seller. */
export function OwnerPanel({ stone }: { stone: Listing }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const format = useFormat();
  const { move, moving, moveSheets } = useStockMove();
  return (
    <Column gap={SPACE.small} style={styles.panel}>
      <Column gap={2}>
        <Row spread>
          <Text variant="row">{t('stock.own.title')}</Text>
          <StatusBadge status={stone.status} />
        </Row>
        <Text variant="small" colour="secondary">
          {t(stone.status === 'active' ? 'stock.own.shown' : 'stock.own.hidden')}
        </Text>
        {stone.priceOnRequest && !!stone.price && (
          <Text variant="small" colour="secondary">
            {t('stock.own.privatePrice', { price: format.money(stone.price, stone.currency) })}
          </Text>
        )}
        <StatusNote listing={stone} />
      </Column>
      <MoveButtons from={stone} busy={moving?.to} onMove={(to) => move(to, [stone.id])} />
      <Button
        compact
        variant="plain"
        icon="duplicate-outline"
        label={t('stock.duplicate')}
        onPress={() => router.push(`/seller/edit/new?like=${stone.id}`)}
      />
      {moveSheets}
    </Column>
  );
}

const useStyles = themedStyles((colours) => ({
  panel: {
    padding: SPACE.between,
    paddingBottom: SPACE.tight,
    borderWidth: 1,
    borderColor: colours.brand,
    borderRadius: RADIUS.card,
  },
}));
