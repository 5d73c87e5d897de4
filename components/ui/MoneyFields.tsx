import { useTranslation } from 'react-i18next';

import { CURRENCIES } from '@/domain/money';
import { useFormat } from '@/hooks/useFormat';

import { OptionField } from './OptionFields';
import { TextField, type TextFieldProps } from './TextField';

// prettier-ignore
const OF_THE_TRADE = ['USD', 'EUR', 'THB', 'HKD', 'CNY', 'INR', 'LKR', 'AED', 'CHF', 'GBP', 'JPY'];

export const CURRENCY_OPTIONS = [...new Set([...OF_THE_TRADE, ...CURRENCIES])].map((code) => ({
  value: code,
  label: code,
}));

/** Echoes the amount that it understood, since "12,500" is not the same sum everywhere. */
export function AmountField({ currency, ...field }: TextFieldProps & { currency: string }) {
  const format = useFormat();
  const amount = format.fromField(field.value);
  return (
    <TextField
      inputMode="decimal"
      hint={amount ? format.money(amount, currency) : null}
      {...field}
    />
  );
}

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
