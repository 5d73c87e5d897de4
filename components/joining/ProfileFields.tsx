import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Chip, Field, OptionField, Row, TextField } from '@/components/ui';
import { COMPANY_TYPES, type CompanyType } from '@/domain/member';
import { formatPhone, readPhone } from '@/domain/phone';
import { useIsCramped } from '@/hooks/useTheme';
import { useVocabulary } from '@/hooks/useVocabulary';

/** What `form.field(name)` gives. */
export interface Bound<Value> {
  value: Value;
  error?: string;
  onChange(value: Value): void;
}

type Sized<Value> = Bound<Value> & { large?: boolean };

export function DisplayNameField(field: Sized<string>) {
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

export function CompanyNameField(field: Sized<string>) {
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
  const isCramped = useIsCramped();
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
            style={[styles.choice, !isCramped && styles.half]}
          />
        ))}
      </Row>
    </Field>
  );
}

export function CountryField(field: Sized<string | null>) {
  const { t } = useTranslation();
  return (
    <OptionField
      label={t('joining.fields.country')}
      options={useVocabulary().countryOptions()}
      {...field}
    />
  );
}

/** Echoes the number that it understood. */
export function PhoneField({ country, ...field }: Sized<string> & { country: string | null }) {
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

const styles = StyleSheet.create({
  choice: { flexGrow: 1, minWidth: '35%' },
  half: { flexBasis: '45%' },
});
