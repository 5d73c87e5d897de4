import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SaveSearchButton } from '@/components/saved/SaveSearchButton';
import { Banner, Column, Icon, OptionSheet, Row, Text, Touchable } from '@/components/ui';
import { SPACE, TOUCH_TARGET } from '@/constants/theme';
import { hasPriceRange, SORTS, type Filters, type Sort } from '@/domain/search/filters';
import type { SearchCounts } from '@/domain/search/types';
import { dotted } from '@/hooks/useStoneText';

import { CurrencyMenu } from './filters/CurrencyMenu';

export interface ResultsProps {
  filters: Filters;
  sort: Sort;
  /** They come after the cards, which never wait for them. */
  counts: SearchCounts | undefined;
  fromDamagedLink: boolean;
  onChange(filters: Filters, sort?: Sort): void;
}

export const isPriceSort = (sort: Sort) => sort.startsWith('price');

function SortMenu({ sort, onChange }: { sort: Sort; onChange(sort?: Sort): void }) {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const [label, value] = [t('discover.sort.title'), t(`discover.sort.${sort}`)];
  return (
    <>
      <Touchable
        aria-label={t('common.labelled', { label, value })}
        onPress={() => setOpen(true)}
        style={styles.sort}
      >
        <Icon name="swap-vertical" size={18} colour="brand" />
        <Text variant="label" colour="brand">
          {value}
        </Text>
      </Touchable>
      <OptionSheet
        visible={open}
        title={label}
        options={SORTS.map((one) => ({ value: one, label: t(`discover.sort.${one}`) }))}
        selected={[sort]}
        onChange={([chosen]) => onChange(chosen)}
        onClose={() => setOpen(false)}
      />
    </>
  );
}

function HiddenByPrice({ counts, currency }: { counts: SearchCounts; currency?: string }) {
  const { t } = useTranslation();
  const { otherCurrency, onRequest } = counts.hiddenByPrice;
  const reasons = dotted(
    otherCurrency > 0 && t('discover.results.otherCurrency', { count: otherCurrency, currency }),
    onRequest > 0 && t('discover.results.onRequest', { count: onRequest }),
  );
  return (
    <Banner
      tone="neutral"
      icon="eye-off-outline"
      message={reasons && t('discover.results.hidden', { reasons })}
    />
  );
}

export function ResultsHeader({ filters, sort, counts, fromDamagedLink, onChange }: ResultsProps) {
  const { t } = useTranslation();
  return (
    <Column gap={SPACE.tight} style={styles.header}>
      {fromDamagedLink && <Banner tone="warning" message={t('discover.results.damagedLink')} />}
      {counts && <HiddenByPrice counts={counts} currency={filters.currency} />}
      <Row>
        <Text variant="label" role="status" style={styles.total}>
          {counts && t('common.stones', { count: counts.total })}
        </Text>
        <SaveSearchButton filters={filters} sort={sort} />
        <SortMenu sort={sort} onChange={(chosen) => onChange(filters, chosen)} />
      </Row>
      {isPriceSort(sort) && !hasPriceRange(filters) && (
        <Row>
          <Text variant="caption" colour="secondary" style={styles.note}>
            {t('discover.results.firstCurrency')}
          </Text>
          <CurrencyMenu control={{ filters, counts, onChange }} />
        </Row>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  header: { marginBottom: -SPACE.between },
  total: { flexGrow: 1, flexShrink: 0 },
  note: { flexShrink: 1 },
  sort: { minHeight: TOUCH_TARGET, flexDirection: 'row', alignItems: 'center', gap: SPACE.tight },
});
