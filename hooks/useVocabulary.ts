import type { Language } from '@/domain/language';
import { COUNTRIES, countryName } from '@/domain/vocabulary';
import { TEXTS } from '@/locales';
import { cached } from '@/utils/cached';
import { i18n } from '@/utils/i18n';

import { useLanguage } from './useFormat';

type Terms = typeof TEXTS.en.vocabulary;
export type TermKind = keyof Terms;
export type Term<Kind extends TermKind> = keyof Terms[Kind] & string;

export interface Option<Value extends string = string> {
  value: Value;
  label: string;
}

export interface FacetOption extends Option {
  /** How many stones it would give, once that is known. */
  count?: number;
  note?: string;
  selected: boolean;
  toggle(): void;
}

const vocabularyIn = cached((language: Language) => {
  const t = i18n.getFixedT(language);
  const term = <Kind extends TermKind>(kind: Kind, key: Term<Kind>): string =>
    t(['vocabulary', kind, key].join('.'), { defaultValue: String(key) });
  const country = (code: string) => countryName(code, language);
  return {
    term,
    country,
    /** "Royal Blue Sapphire". Only English writes a name with a capital for each word. */
    varietyOfSpecies(variety: Term<'variety'>, species: Term<'species'>) {
      const names = { variety: term('variety', variety), species: term('species', species) };
      const name = t('common.varietyOfSpecies', names);
      return language === 'en' ? name.replace(/ \w/g, (start) => start.toUpperCase()) : name;
    },
    options: <Kind extends TermKind, Key extends Term<Kind>>(kind: Kind, keys: readonly Key[]) =>
      keys.map((value): Option<Key> => ({ value, label: term(kind, value) })),
    countryOptions: cached<void, Option[]>(() => {
      const collator = new Intl.Collator(language);
      return COUNTRIES.map((value) => ({ value, label: country(value) })).sort((a, b) =>
        collator.compare(a.label, b.label),
      );
    }),
  };
});

/** The trade's stable keys, in the member's language. */
export const useVocabulary = () => vocabularyIn(useLanguage());
