import { useLocales } from 'expo-localization';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useLayoutEffect, type ReactNode } from 'react';
import { Appearance, Platform, useColorScheme } from 'react-native';

import { PALETTES } from '@/constants/theme';
import { LANGUAGES } from '@/domain/language';
import { isOneOf } from '@/domain/text';
import { useAppSelector } from '@/hooks/useStore';
import { SchemeContext } from '@/hooks/useTheme';
import { i18n } from '@/utils/i18n';

/** Applies the member's language and appearance, which follow the device until they choose. */
export function PreferencesProvider({ children }: { children: ReactNode }) {
  const { language: chosenLanguage, appearance } = useAppSelector((state) => state.preferences);
  const deviceScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const deviceLanguage = useLocales()
    .map(({ languageCode }) => languageCode)
    .find((code) => isOneOf(LANGUAGES, code));
  const scheme = appearance === 'system' ? deviceScheme : appearance;
  const language = chosenLanguage === 'system' ? (deviceLanguage ?? 'en') : chosenLanguage;

  useLayoutEffect(() => {
    void i18n.changeLanguage(language);
    if (Platform.OS === 'web') document.documentElement.lang = language;
  }, [language]);

  // So that keyboards, pickers and scroll bars match.
  useLayoutEffect(() => {
    void setBackgroundColorAsync(PALETTES[scheme].page);
    if (Platform.OS === 'web') document.documentElement.style.colorScheme = scheme;
    else Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance);
  }, [scheme, appearance]);

  return <SchemeContext value={scheme}>{children}</SchemeContext>;
}
