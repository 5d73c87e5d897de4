import { router } from 'expo-router';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { StoneRow } from '@/components/stone/StoneRow';
import { Card, Icon, IconButton, Row, Text, Touchable } from '@/components/ui';
import { SPACE } from '@/constants/theme';
import type { Listing, MoveTarget } from '@/domain/listing';
import { useFormat } from '@/hooks/useFormat';
import { dotted } from '@/hooks/useStoneText';
import { themedStyles, useIsWide } from '@/hooks/useTheme';
import { useVocabulary } from '@/hooks/useVocabulary';

import { StatusNote } from './ListingStatus';
import { MoveButtons } from './MoveButtons';

interface StockRowProps {
  listing: Listing;
  /** Undefined unless the list is selecting. */
  selected?: boolean;
  readOnly: boolean;
  busy?: MoveTarget;
  onToggle(id: string): void;
  onMove(to: MoveTarget, ids: string[]): void;
}

export const StockRow = memo(function StockRow({
  listing,
  selected,
  readOnly,
  busy,
  onToggle,
  onMove,
}: StockRowProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isWide = useIsWide();
  const format = useFormat();
  const { term } = useVocabulary();
  const { id, status, stockNumber, certLab, updatedAt } = listing;
  const selecting = selected !== undefined;
  const toggle = () => onToggle(id);
  const edit = () => router.push(`/seller/edit/${id}`);
  const open = status === 'draft' && !readOnly ? edit : () => router.push(`/stone/${id}`);

  return (
    <Card style={[styles.card, isWide && styles.wideCard, selected && styles.selected]}>
      <Touchable
        role={selecting ? 'checkbox' : 'link'}
        aria-checked={selected}
        onPress={selecting ? toggle : open}
        onLongPress={readOnly ? undefined : toggle}
        style={[styles.stone, isWide && styles.fill]}
      >
        <StoneRow
          stone={listing}
          photoSize={76}
          trailing={
            selecting && (
              <Icon
                name={selected ? 'checkmark-circle' : 'ellipse-outline'}
                size={26}
                colour={selected ? 'brand' : 'placeholder'}
              />
            )
          }
        >
          <Text variant="caption" colour="secondary">
            {dotted(stockNumber, certLab && term('certLab', certLab), format.moment(updatedAt))}
          </Text>
          <StatusNote listing={listing} />
        </StoneRow>
      </Touchable>
      {!selecting && !readOnly && (
        <Row gap={0} style={isWide ? styles.wideActions : styles.actions}>
          <View style={isWide ? styles.wideMoves : styles.fill}>
            <MoveButtons quiet from={listing} busy={busy} onMove={(to) => onMove(to, [id])} />
          </View>
          {status !== 'draft' && (
            <IconButton
              icon="stats-chart-outline"
              size={19}
              colour="secondary"
              label={t('stock.analytics')}
              onPress={() => router.push(`/seller/analytics/${id}`)}
            />
          )}
          <IconButton
            icon="create-outline"
            size={21}
            colour="secondary"
            label={t('stock.edit')}
            onPress={edit}
          />
        </Row>
      )}
    </Card>
  );
});

const useStyles = themedStyles((colours) => ({
  card: { gap: 0, padding: 0, borderWidth: 1, borderColor: colours.card },
  selected: { borderColor: colours.brand, backgroundColor: colours.brandTint },
  stone: { padding: SPACE.between },
  wideCard: { flexDirection: 'row' },
  fill: { flex: 1 },
  wideMoves: { marginRight: SPACE.gutter },
  wideActions: { columnGap: SPACE.tight, paddingRight: SPACE.small },
  actions: {
    paddingLeft: SPACE.small,
    paddingRight: 2,
    borderTopWidth: 1,
    borderTopColor: colours.inset,
  },
}));
