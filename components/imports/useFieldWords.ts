import { useTranslation } from 'react-i18next';

import {
  WORD_MEANINGS,
  type ColumnField,
  type FileColumn,
  type StoneField,
  type WordField,
} from '@/domain/imports';
import type { ListingFields } from '@/domain/listing';
import { isOneOf } from '@/domain/text';
import { useFormat } from '@/hooks/useFormat';
import { useVocabulary, type Option, type Term } from '@/hooks/useVocabulary';

const TERM_FIELDS = [
  'species',
  'variety',
  'shape',
  'colour',
  'clarity',
  'treatment',
  'certLab',
] as const;
const FILE_ONLY_FIELDS = ['totalPrice', 'price', 'status', 'id'] as const;

/** Words single fields and their values, as the import's questions and changes need them. */
export function useFieldWords() {
  const { t } = useTranslation();
  const format = useFormat();
  const { term, country, countryOptions } = useVocabulary();

  function keyText(field: StoneField, key: string): string {
    if (isOneOf(TERM_FIELDS, field)) return term(field, key as Term<typeof field>);
    return field === 'origin' || field === 'market' ? country(key) : key;
  }

  const yesOrNo = (value: boolean) => t(value ? 'imports.yes' : 'imports.no');

  return {
    fieldName: (field: StoneField) => t(`stone.fields.${field}`),
    columnField: (field: ColumnField) =>
      isOneOf(FILE_ONLY_FIELDS, field)
        ? t(`imports.columns.fields.${field}`)
        : t(`stone.fields.${field}`),
    header: ({ header }: FileColumn, index: number) =>
      header || t('imports.columns.unnamed', { position: index + 1 }),
    value(field: StoneField, stone: ListingFields): string | null {
      const value = stone[field];
      if (typeof value === 'boolean') return yesOrNo(value);
      if (typeof value === 'string') return keyText(field, value);
      if (typeof value !== 'number') return null;
      if (field === 'price') return format.money(value, stone.currency);
      return field === 'carat' ? format.carat(value) : format.number(value);
    },
    meanings(field: WordField): Option[] {
      if (field === 'origin' || field === 'market') return countryOptions();
      const isFlag = field === 'labGrown' || field === 'priceOnRequest';
      return WORD_MEANINGS[field].map((value) => ({
        value,
        label: isFlag ? yesOrNo(value === 'yes') : keyText(field, value),
      }));
    },
  };
}
