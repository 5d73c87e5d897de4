import countries from 'i18n-iso-countries/index';
import en from 'i18n-iso-countries/langs/en.json';
import fr from 'i18n-iso-countries/langs/fr.json';
import th from 'i18n-iso-countries/langs/th.json';
import zh from 'i18n-iso-countries/langs/zh.json';

import { LANGUAGES, type Language } from '../language';

for (const names of [en, fr, th, zh]) countries.registerLocale(names);

/** ISO 3166-1 alpha-2. */
export const COUNTRIES = Object.keys(en.countries);

// Where the library's short name is an abbreviation, ambiguous, or longer than the usual one.
const PREFERRED_NAMES: Partial<Record<Language, Record<string, string>>> = {
  en: {
    AE: 'United Arab Emirates',
    CD: 'DR Congo',
    GB: 'United Kingdom',
    KR: 'South Korea',
    LA: 'Laos',
    MD: 'Moldova',
    NL: 'Netherlands',
    TR: 'Türkiye',
  },
  fr: { CD: 'RD Congo', TZ: 'Tanzanie', US: 'États-Unis' },
  th: { HK: 'ฮ่องกง', MM: 'เมียนมา', MO: 'มาเก๊า' },
};

export function countryName(code: string, language: Language): string {
  const preferred = PREFERRED_NAMES[language]?.[code];
  return preferred ?? countries.getName(code, language, { select: 'alias' }) ?? code;
}

/** Its official and its usual names, in every language of the app. */
export function namesOfCountry(code: string): string[] {
  return LANGUAGES.flatMap((language) => [
    countryName(code, language),
    ...(countries.getName(code, language, { select: 'all' }) ?? []),
  ]);
}
