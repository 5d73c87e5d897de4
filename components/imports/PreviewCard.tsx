import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { WantedGem } from '@/components/finder/WantedGem';
import { Badge, Card, Column, Icon, Row, Text, type IconName } from '@/components/ui';
import { SPACE, type ColourName } from '@/constants/theme';
import type { PreviewRow, StoneField } from '@/domain/imports';
import { BLANK_LISTING } from '@/domain/listing';
import { pricePerCarat } from '@/domain/money';
import { useFormat } from '@/hooks/useFormat';
import { dotted, useStoneText } from '@/hooks/useStoneText';
import { themedStyles } from '@/hooks/useTheme';

import { useFieldWords } from './useFieldWords';

export const changedFields = ({ before, listing }: PreviewRow) =>
  (Object.keys(before) as StoneField[]).map((field) => ({
    field,
    isCleared: field !== 'currency' && listing[field] === BLANK_LISTING[field],
  }));

function Remark({
  icon,
  colour,
  children,
}: {
  icon: IconName;
  colour: ColourName;
  children: ReactNode;
}) {
  const styles = useStyles();
  return (
    <Row gap={6} align="flex-start">
      <Icon name={icon} size={18} colour={colour} />
      <Text variant="small" colour={colour} style={styles.fill}>
        {children}
      </Text>
    </Row>
  );
}

function Changes({ row }: { row: PreviewRow }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const words = useFieldWords();
  const stored = { ...row.listing, ...row.before };
  return changedFields(row).map(({ field, isCleared }) => {
    const before = words.value(field, stored);
    return (
      <Row key={field} spread align="flex-start" gap={SPACE.between}>
        <Text variant="small" colour="secondary">
          {words.fieldName(field)}
        </Text>
        <Text variant="small" colour="secondary" align="right" style={styles.fill}>
          {before !== null && `${before} → `}
          <Text variant="label" colour={isCleared ? 'orange' : 'text'}>
            {words.value(field, row.listing) ?? t('imports.review.cleared')}
          </Text>
        </Text>
      </Row>
    );
  });
}

const listOf = <Value,>(value: Value | null) => (value ? [value] : []);

/** The stone as the row was understood, so that a dealer can hold it against their own list. */
function Understood({ row: { line, listing, outcome } }: { row: PreviewRow }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const text = useStoneText();
  const words = useFieldWords();
  const { price, carat, currency, species } = listing;
  const stone = {
    ...listing,
    pricePerCarat: price && carat ? pricePerCarat(price, carat, currency) : null,
  };
  const isSound = outcome !== 'faulty';
  const report = [words.value('certLab', listing), listing.certNumber].filter(Boolean).join(' ');
  const looks = {
    species: species ?? 'other',
    varieties: listOf(listing.variety),
    colours: listOf(listing.colour),
    shapes: listOf(listing.shape),
  };
  return (
    <Column gap={SPACE.small}>
      <Row gap={SPACE.between}>
        <WantedGem wanted={looks} size={44} />
        <View style={styles.fill}>
          <Text weight="semibold">{text.title(stone)}</Text>
          <Text variant="caption" colour="secondary">
            {dotted(t('imports.review.line', { line }), listing.stockNumber)}
          </Text>
        </View>
        {isSound && (
          <View style={styles.price}>
            <Text weight="bold" colour="brand" align="right">
              {text.price(stone)}
            </Text>
            <Text variant="caption" colour="secondary" align="right">
              {text.perCarat(stone)}
            </Text>
          </View>
        )}
      </Row>
      {isSound && (
        <Text variant="caption" colour="secondary">
          {dotted(
            text.lot(stone),
            text.look(stone),
            species !== 'diamond' && words.value('clarity', listing),
            text.provenance(stone),
            report,
          )}
        </Text>
      )}
      {listing.labGrown && <Badge tone="orange" label={t('common.labGrown')} />}
    </Column>
  );
}

export const PreviewCard = memo(function PreviewCard({ row }: { row: PreviewRow }) {
  const { t } = useTranslation();
  const format = useFormat();
  const styles = useStyles();
  const words = useFieldWords();
  const { outcome, errors, errorColumns, notices, missing } = row;

  const faults = Object.entries(errors).map(([field, value]) => {
    const label = errorColumns[field];
    return (
      <Remark key={field} icon="alert-circle" colour="danger">
        {label ? t('common.labelled', { label, value }) : value}
      </Remark>
    );
  });

  const remarks = (
    <>
      <Changes row={row} />
      {notices.map((notice) => (
        <Remark key={notice} icon="information-circle" colour="warning">
          {notice}
        </Remark>
      ))}
      {missing.length > 0 && (
        <Remark icon="create-outline" colour="secondary">
          {t('imports.review.missing', {
            fields: format.list(missing.map(words.fieldName)),
          })}
        </Remark>
      )}
    </>
  );

  const hasMore = outcome === 'changed' || faults.length + notices.length + missing.length > 0;
  return (
    <Card style={styles.card}>
      <Understood row={row} />
      {hasMore && <View style={styles.more}>{outcome === 'faulty' ? faults : remarks}</View>}
    </Card>
  );
});

const useStyles = themedStyles((colours) => ({
  card: { padding: SPACE.between },
  fill: { flex: 1 },
  price: { maxWidth: '45%' },
  more: { gap: 6, paddingTop: SPACE.between, borderTopWidth: 1, borderTopColor: colours.border },
}));
