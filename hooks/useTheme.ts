import { createContext, use } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { PALETTES, ROOMY_FROM, WIDE_FROM, type Palette, type Scheme } from '@/constants/theme';

export const SchemeContext = createContext<Scheme>('light');

export const useScheme = () => use(SchemeContext);
export const useColours = () => PALETTES[useScheme()];
export const useIsWide = () => useWindowDimensions().width >= WIDE_FROM;
/** On the smallest phones. */
export const useIsCramped = () => useWindowDimensions().width < ROOMY_FROM;

/** A component's StyleSheet, made once for each scheme. Returns the hook that picks one. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (colours: Palette) => Styles & StyleSheet.NamedStyles<Record<string, unknown>>,
): () => Styles {
  const sheets = {
    light: StyleSheet.create(build(PALETTES.light)),
    dark: StyleSheet.create(build(PALETTES.dark)),
  };
  return function useStyles() {
    return sheets[useScheme()];
  };
}
