import { getLocales } from 'expo-localization';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import type { Language } from '@/domain/language';
import { formatFor, type Format } from '@/utils/format';

export const useLanguage = () => useTranslation().i18n.language as Language;

/** Numbers, money and dates in the app's language, with the device's region where it has one. */
export function useFormat(): Format {
  const language = useLanguage();
  return useMemo(() => {
    const region = getLocales().find(({ languageCode }) => languageCode === language)?.regionCode;
    return formatFor({ language, locale: region ? `${language}-${region}` : language });
  }, [language]);
}
