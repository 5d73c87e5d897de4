import { createInstance } from 'i18next';

import type { Language, TextKey, TextParams } from '@/domain/language';
import { i18nOptions } from '@/locales';

const i18n = createInstance();
void i18n.init(i18nOptions);

export function word(language: Language, key: TextKey, params?: TextParams): string {
  return i18n.t(key, { ...params, lng: language, defaultValue: key });
}
