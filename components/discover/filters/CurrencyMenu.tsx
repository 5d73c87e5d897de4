import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip, CURRENCY_OPTIONS, OptionSheet } from '@/components/ui';
import { DEFAULT_CURRENCY } from '@/domain/search/filters';

import type { FilterControl } from './control';

export function CurrencyMenu({ control: { filters, onChange } }: { control: FilterControl }) {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const label = t('discover.filters.currency');
  const value = filters.currency ?? DEFAULT_CURRENCY;
  return (
    <>
      <Chip
        look="outlined"
        label={value}
        trailingIcon="chevron-down"
        aria-label={t('common.labelled', { label, value })}
        onPress={() => setOpen(true)}
      />
      <OptionSheet
        visible={open}
        title={label}
        options={CURRENCY_OPTIONS}
        selected={[value]}
        onChange={([currency]) => onChange({ ...filters, currency })}
        onClose={() => setOpen(false)}
      />
    </>
  );
}
