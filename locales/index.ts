import type { InitOptions } from 'i18next';

import { en } from './en';
import { fr } from './fr';
import { th } from './th';
import { zh } from './zh';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export const TEXTS = { en, fr, zh, th };

/** Shared by the app and the server. */
export const i18nOptions: InitOptions = {
  resources: Object.fromEntries(
    Object.entries(TEXTS).map(([language, translation]) => [language, { translation }]),
  ),
  lng: 'en',
  fallbackLng: 'en',
  initAsync: false,
  // Nothing worded here becomes markup: React escapes it, and mail is plain text.
  interpolation: { escapeValue: false },
};
