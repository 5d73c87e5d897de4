import type { ParseKeys } from 'i18next';

export const LANGUAGES = ['en', 'fr', 'zh', 'th'] as const;
export type Language = (typeof LANGUAGES)[number];

/** The key of a text in locales/. */
export type TextKey = ParseKeys;
export type TextParams = Record<string, string | number>;
