import 'intl-pluralrules';

import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import type { Problem } from '@/domain/validation';
import { i18nOptions } from '@/locales';

export const i18n = createInstance();
void i18n.use(initReactI18next).init(i18nOptions);

export function wordProblem({ key, params }: Problem): string {
  return i18n.t(key, { ...params, defaultValue: key });
}
