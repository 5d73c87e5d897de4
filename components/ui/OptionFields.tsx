import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormat } from '@/hooks/useFormat';
import type { Option } from '@/hooks/useVocabulary';

import { ChoiceBox, Field, type FieldProps } from './Field';
import { OptionSheet } from './OptionSheet';
import { Touchable } from './Touchable';

interface ListFieldProps<Value extends string, Held> extends FieldProps {
  options: Option<Value>[];
  value: Held;
  onChange(value: Held): void;
  placeholder?: string;
  large?: boolean;
}

function ListField<Value extends string>({
  options,
  value,
  onChange,
  placeholder,
  large,
  multiple,
  ...field
}: ListFieldProps<Value, Value[]> & { multiple?: boolean }) {
  const { t } = useTranslation();
  const format = useFormat();
  const [open, setOpen] = useState(false);
  const blank = placeholder ?? t('common.choose');
  const shown = format.list(
    options.filter((option) => value.includes(option.value)).map(({ label }) => label),
  );
  return (
    <Field {...field}>
      <Touchable
        aria-label={t('common.labelled', { label: field.label, value: shown || blank })}
        onPress={() => setOpen(true)}
      >
        <ChoiceBox
          shown={shown}
          placeholder={blank}
          error={field.error}
          large={large}
          focused={open}
        />
      </Touchable>
      <OptionSheet
        visible={open}
        title={field.label}
        selected={value}
        onClose={() => setOpen(false)}
        {...{ options, onChange, multiple }}
      />
    </Field>
  );
}

/** Any number of choices from a list. */
export function MultiOptionField<Value extends string>(props: ListFieldProps<Value, Value[]>) {
  return <ListField multiple {...props} />;
}

/** One choice from a list long enough to search, such as a country. If optional, it can be cleared. */
export function OptionField<Value extends string>({
  options,
  value,
  onChange,
  ...field
}: ListFieldProps<Value, Value | null>) {
  const { t } = useTranslation();
  const none: Option<''>[] =
    field.optional && value ? [{ value: '', label: field.placeholder ?? t('common.clear') }] : [];
  return (
    <ListField<Value | ''>
      options={[...none, ...options]}
      value={value ? [value] : []}
      onChange={([chosen]) => onChange(chosen || null)}
      {...field}
    />
  );
}
