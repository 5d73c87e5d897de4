import { getLocales } from 'expo-localization';
import { useMemo, useSyncExternalStore } from 'react';

import type { Language } from '@/domain/language';
import { formatFor, type Format } from '@/utils/format';
import { i18n } from '@/utils/i18n';

function watchLanguage(onChange: () => void) {
  i18n.on('languageChanged', onChange);
  return () => i18n.off('languageChanged', onChange);
}

// Not `useTranslation`, which copies the whole instance for every card that mounts.
export const useLanguage = () =>
  useSyncExternalStore(watchLanguage, () => i18n.language as Language);

/** Numbers, money and dates in the app's language, with the device's region where it has one. */
export function useFormat(): Format {
  const language = useLanguage();
  return useMemo(() => {
    const region = getLocales().find(({ languageCode }) => languageCode === language)?.regionCode;
    return formatFor({ language, locale: region ? `${language}-${region}` : language });
  }, [language]);
}
