import countries from 'i18n-iso-countries/index';
import en from 'i18n-iso-countries/langs/en.json';
import fr from 'i18n-iso-countries/langs/fr.json';
import th from 'i18n-iso-countries/langs/th.json';
import zh from 'i18n-iso-countries/langs/zh.json';

import type { Language } from '../language';

for (const names of [en, fr, th, zh]) countries.registerLocale(names);

/** ISO 3166-1 alpha-2. */
export const COUNTRIES = Object.keys(en.countries);

// Where the library's short name is an abbreviation, ambiguous, or longer than the usual one.
const ENGLISH_NAMES: Record<string, string> = {
  AE: 'United Arab Emirates',
  CD: 'DR Congo',
  GB: 'United Kingdom',
  KR: 'South Korea',
  LA: 'Laos',
  NL: 'Netherlands',
  TR: 'Türkiye',
};

export function countryName(code: string, language: Language): string {
  const preferred = language === 'en' ? ENGLISH_NAMES[code] : undefined;
  return preferred ?? countries.getName(code, language, { select: 'alias' }) ?? code;
}
