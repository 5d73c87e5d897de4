import { useTranslation } from 'react-i18next';

import { OptionField, type TextFieldProps } from '@/components/ui';
import { CURRENCIES } from '@/domain/money';

const CURRENCY_OPTIONS = CURRENCIES.map((code) => ({ value: code, label: code }));

export function CurrencyField({
  value,
  error,
  onChange,
}: Pick<TextFieldProps, 'value' | 'error' | 'onChange'>) {
  const { t } = useTranslation();
  return (
    <OptionField
      label={t('stone.fields.currency')}
      options={CURRENCY_OPTIONS}
      onChange={(chosen) => onChange(chosen ?? value)}
      {...{ value, error }}
    />
  );
}
