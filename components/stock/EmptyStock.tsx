import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import type { StockQuery } from '@/api/endpoints/listings';
import { Button, EmptyState, type IconName } from '@/components/ui';
import { LISTING_STATUSES, type ListingStatus, type StockCounts } from '@/domain/listing';
import { useVocabulary } from '@/hooks/useVocabulary';

const ICONS: Record<ListingStatus, IconName> = {
  draft: 'document-text-outline',
  active: 'diamond-outline',
  paused: 'pause-circle-outline',
  sold: 'pricetag-outline',
};

interface EmptyStockProps extends Required<StockQuery> {
  counts?: StockCounts;
  onClearSearch(): void;
}

export function EmptyStock({ status, q, counts, onClearSearch }: EmptyStockProps) {
  const { t } = useTranslation();
  const { term } = useVocabulary();
  const elsewhere = LISTING_STATUSES.filter((other) => other !== status && counts?.[other]).map(
    (other) => (
      <Button
        key={other}
        compact
        variant="plain"
        label={t('stock.empty.elsewhere', {
          total: counts?.[other],
          status: term('listingStatus', other),
        })}
        onPress={() => router.setParams({ status: other })}
      />
    ),
  );

  if (q) {
    return (
      <EmptyState
        icon="search-outline"
        title={t('stock.empty.search.title')}
        help={t('stock.empty.search.help')}
        action={{ label: t('stock.clearSearch'), variant: 'outlined', onPress: onClearSearch }}
      >
        {elsewhere}
      </EmptyState>
    );
  }
  return (
    <EmptyState
      icon={ICONS[status]}
      title={t(`stock.empty.${status}.title`)}
      help={t(`stock.empty.${status}.help`)}
      action={{
        label: t('stock.add.one'),
        icon: 'add',
        onPress: () => router.push('/seller/edit/new'),
      }}
    >
      {elsewhere.length > 0 ? (
        elsewhere
      ) : (
        <Button
          compact
          variant="plain"
          label={t('stock.add.import')}
          onPress={() => router.push('/seller/import')}
        />
      )}
    </EmptyState>
  );
}
