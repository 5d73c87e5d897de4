import { skipToken } from '@reduxjs/toolkit/query/react';
import { useTranslation } from 'react-i18next';

import { useSellerCompanyQuery } from '@/api/endpoints/listings';
import { Chip } from '@/components/ui';
import { withoutCriterion, type Criterion } from '@/domain/search/criteria';
import { useFilterLabels } from '@/hooks/useFilterLabels';

import type { FilterControl } from './filters/control';

/** A chip for each thing asked for, which takes it off again. */
export function CriterionChips({
  criteria,
  control,
}: {
  criteria: Criterion[];
  control: FilterControl;
}) {
  const { t } = useTranslation();
  const labels = useFilterLabels();
  const { currentData: seller } = useSellerCompanyQuery(control.filters.sellerId ?? skipToken);
  return criteria.map((criterion) => {
    const name =
      (criterion.kind === 'sellerId' && seller?.companyName) || labels.criterion(criterion);
    return (
      <Chip
        key={JSON.stringify(criterion)}
        look="tinted"
        label={name}
        trailingIcon="close"
        aria-label={t('common.remove', { name })}
        onPress={() => control.onChange(withoutCriterion(control.filters, criterion))}
      />
    );
  });
}
