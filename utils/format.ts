import { currencyDecimals } from '@/domain/money';
import { readNumber, type DecimalMark } from '@/domain/numbers';
import { MAX_CARAT, MIN_CARAT } from '@/domain/vocabulary';
import type { Instant, PlainDate } from '@/domain/wire';

import { cached } from './cached';
import { i18n } from './i18n';

const DATE_STYLES = {
  short: { day: 'numeric', month: 'short' },
  weekday: { weekday: 'short', day: 'numeric', month: 'short' },
  full: { day: 'numeric', month: 'short', year: 'numeric' },
  time: { hour: 'numeric', minute: '2-digit' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

function createFormat({ locale, language }: { locale: string; language: string }) {
  const t = i18n.getFixedT(language);
  // Making an Intl formatter costs far more than using one.
  const numbers = cached(
    (options: Intl.NumberFormatOptions) => new Intl.NumberFormat(locale, options),
  );
  const dates = cached(
    (options: Intl.DateTimeFormatOptions) => new Intl.DateTimeFormat(locale, options),
  );
  const digits = (
    minimumFractionDigits: number,
    maximumFractionDigits = minimumFractionDigits,
  ) => ({ minimumFractionDigits, maximumFractionDigits });

  const decimalMark: DecimalMark = numbers(digits(1)).format(0.5).includes(',') ? ',' : '.';
  const number = (value: number) => numbers(digits(0, 2)).format(value);

  function money(value: number, currency: string): string {
    const decimals = Number.isInteger(value) ? 0 : currencyDecimals(currency);
    return numbers({ style: 'currency', currency, ...digits(decimals) }).format(value);
  }

  /** An instant is shown in the device's time zone; a plain date is the same day everywhere. */
  function date(value: Instant | PlainDate, style: keyof typeof DATE_STYLES = 'full'): string {
    const zone = value.includes('T') ? {} : { timeZone: 'UTC' };
    return dates({ ...DATE_STYLES[style], ...zone }).format(new Date(value));
  }

  return {
    locale,
    decimalMark,
    number,
    money,
    date,
    list: (items: string[]) => items.join(t('common.listSeparator')),
    percent: (fraction: number) => numbers({ style: 'percent' }).format(fraction),
    perCarat: (value: number, currency: string) =>
      t('common.perCarat', { price: money(value, currency) }),
    carat: (value: number) =>
      t('common.carat', { value: numbers(digits(2, value < MIN_CARAT ? 4 : 2)).format(value) }),
    caratRange(min = MIN_CARAT, max = MAX_CARAT): string {
      if (min === max) return t('common.carat', { value: number(min) });
      if (max >= MAX_CARAT) return t('common.caratFrom', { value: number(min) });
      if (min <= MIN_CARAT) return t('common.caratUpTo', { value: number(max) });
      return t('common.carat', { value: `${number(min)}–${number(max)}` });
    },
    /** The time for today, the day for this year, and the whole date before that. */
    moment(value: Instant): string {
      const [then, now] = [new Date(value), new Date()];
      if (then.toDateString() === now.toDateString()) return date(value, 'time');
      return date(value, then.getFullYear() === now.getFullYear() ? 'short' : 'full');
    },
    /** A number as a field shows it for editing. */
    toField: (value: number | null | undefined) => String(value ?? '').replace('.', decimalMark),
    /** What a field holds: null when blank, and NaN, which every schema refuses, when unreadable. */
    fromField: (typed: string) =>
      typed.trim() ? (readNumber(typed.replace(/[$€£¥฿₹]/, ''), decimalMark) ?? NaN) : null,
  };
}

export const formatFor = cached(createFormat);
export type Format = ReturnType<typeof formatFor>;
