import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Chip,
  Column,
  Field,
  MultiOptionField,
  OptionField,
  Row,
  TextField,
} from '@/components/ui';
import { SPACE } from '@/constants/theme';
import { COMPANY_TYPES, type CompanyType } from '@/domain/member';
import { formatPhone, readPhone } from '@/domain/phone';
import { SPECIES, type Species } from '@/domain/vocabulary';
import { useVocabulary } from '@/hooks/useVocabulary';

/** What `form.field(name)` gives. */
interface Bound<Value> {
  value: Value;
  error?: string;
  onChange(value: Value): void;
}

function useCountryOptions() {
  const { countryOptions } = useVocabulary();
  return useMemo(() => countryOptions(), [countryOptions]);
}

export function DisplayNameField(field: Bound<string>) {
  const { t } = useTranslation();
  return (
    <TextField
      label={t('joining.fields.displayName')}
      icon="person-outline"
      autoComplete="name"
      autoCapitalize="words"
      {...field}
    />
  );
}

export function CompanyNameField(field: Bound<string>) {
  const { t } = useTranslation();
  return (
    <TextField
      label={t('joining.fields.companyName')}
      hint={t('joining.fields.companyNameHint')}
      icon="business-outline"
      autoComplete="organization"
      autoCapitalize="words"
      autoCorrect={false}
      {...field}
    />
  );
}

export function CompanyTypeField({ value, error, onChange }: Bound<CompanyType | null>) {
  const { t } = useTranslation();
  const { term } = useVocabulary();
  const label = t('joining.fields.companyType');
  return (
    <Field label={label} error={error}>
      <Row wrap role="radiogroup" aria-label={label}>
        {COMPANY_TYPES.map((type) => (
          <Chip
            key={type}
            role="radio"
            look="outlined"
            label={term('companyType', type)}
            selected={type === value}
            onPress={() => onChange(type)}
          />
        ))}
      </Row>
    </Field>
  );
}

export function CountryField(field: Bound<string | null>) {
  const { t } = useTranslation();
  return (
    <OptionField label={t('joining.fields.country')} options={useCountryOptions()} {...field} />
  );
}

/** Echoes the number that it understood. */
export function PhoneField({ country, ...field }: Bound<string> & { country: string | null }) {
  const { t } = useTranslation();
  const number = readPhone(field.value, country);
  const phone = number && formatPhone(number);
  return (
    <TextField
      label={t('joining.fields.phone')}
      hint={
        phone && phone !== field.value
          ? t('joining.fields.phoneReadAs', { phone })
          : t('joining.fields.phoneHint')
      }
      icon="call-outline"
      inputMode="tel"
      autoComplete="tel"
      {...field}
    />
  );
}

interface ChoicesProps<Value extends string> extends Bound<Value[]> {
  label: string;
  hint: string;
  placeholder?: string;
  options: { value: Value; label: string }[];
}

/** The closed field shows two lines at most, so every choice is also a chip that removes it. */
function Choices<Value extends string>(field: ChoicesProps<Value>) {
  const { t } = useTranslation();
  const chosen = field.options.filter((option) => field.value.includes(option.value));
  return (
    <Column gap={SPACE.tight}>
      <MultiOptionField {...field} />
      <Row wrap>
        {chosen.map(({ value, label }) => (
          <Chip
            key={value}
            look="tinted"
            label={label}
            trailingIcon="close"
            aria-label={t('common.remove', { name: label })}
            onPress={() => field.onChange(field.value.filter((one) => one !== value))}
          />
        ))}
      </Row>
    </Column>
  );
}

export function SpecialtiesField(field: Bound<Species[]>) {
  const { t } = useTranslation();
  return (
    <Choices
      label={t('joining.fields.specialties')}
      hint={t('joining.fields.specialtiesHint')}
      options={useVocabulary().options('species', SPECIES)}
      {...field}
    />
  );
}

export function MarketsField(field: Bound<string[]>) {
  const { t } = useTranslation();
  return (
    <Choices
      label={t('joining.fields.markets')}
      hint={t('joining.fields.marketsHint')}
      placeholder={t('joining.fields.worldwide')}
      options={useCountryOptions()}
      {...field}
    />
  );
}
