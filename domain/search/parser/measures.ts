import Big from 'big.js';

import { MAX_AMOUNT } from '@/domain/money';
import { MAX_CARAT } from '@/domain/vocabulary';
import { currenciesOf } from '@/domain/vocabulary/prices';

import { DEFAULT_CURRENCY, MAX_MM, type Filters } from '../filters';
import { takeDigits, takeMillimetres, type Unit } from './amounts';
import { takeQuantity, type Quantity } from './quantities';
import { anyOf, pattern, type Reader } from './reader';

const ABOUT = 0.1;
/** A number with no unit is a weight below this, and a price from it up. */
const LEAST_BARE_PRICE = 100;

const CODE_GOES_ON = /[-/_][a-z\d]/y;
const BY = pattern('[x×*]|by|par');
const TOLERANCE = anyOf('±, +/-, +-');

type Span = { min?: number; max?: number };

const rounded = (value: number | undefined, decimals: number) =>
  value === undefined ? undefined : Big(value).round(decimals).toNumber();

function valuesOf({ first, second, unit }: Quantity): [low: number, high: number] {
  // "2-3k" is two thousand to three, but "500-2k" starts at five hundred.
  const shared = second && first.value <= second.value ? second.multiplier : undefined;
  const scaled = (value: number, multiplier = 1) =>
    Big(value)
      .times(unit === 'points' ? 0.01 : multiplier)
      .toNumber();
  const one = scaled(first.value, first.multiplier ?? shared);
  const other = second ? scaled(second.value, second.multiplier) : one;
  return [Math.min(one, other), Math.max(one, other)];
}

/** Null for a lone amount, which each unit reads in its own way. */
function spanOf(quantity: Quantity): Span | null {
  const [low, high] = valuesOf(quantity);
  const { second, before, after } = quantity;
  if (second) return after === 'min' ? { min: low } : { min: low, max: high };
  const bound = before === 'about' ? (after ?? before) : (before ?? after);
  if (bound === 'about') return { min: low * (1 - ABOUT), max: high * (1 + ABOUT) };
  return bound ? { [bound]: low } : null;
}

/** A five-carat stone weighs up to 5.99, and a 1.20 up to 1.29. */
function heaviestCalled(carat: number, { first, second }: Quantity): number {
  const isWhole = Number.isInteger(carat) && !/[.,]\d\d?$/.test((second ?? first).digits ?? '');
  return isWhole ? carat + 0.99 : Big(carat).round(1, Big.roundDown).plus(0.09).toNumber();
}

function caratFilters(quantity: Quantity): Filters | null {
  const [low, high] = valuesOf(quantity);
  const stated = quantity.second?.whole ? null : spanOf(quantity);
  const { min, max } = stated ?? {
    min: Big(low).round(2, Big.roundDown).toNumber(),
    max: heaviestCalled(high, quantity),
  };
  if ((max ?? high) > MAX_CARAT) return null;
  return { caratMin: rounded(min, 2), caratMax: rounded(max, 2) };
}

function priceFilters(quantity: Quantity, range: string, usualCurrency: string): Filters | null {
  const [, high] = valuesOf(quantity);
  // A lone sum is a budget.
  const { min, max } = spanOf(quantity) ?? { max: high };
  const [named = [usualCurrency], other = named] = [quantity.first, quantity.second].flatMap(
    (amount) => (amount?.currencySign ? [currenciesOf(amount.currencySign)] : []),
  );
  const possible = named.filter((code) => other.includes(code));
  const currency = possible.includes(usualCurrency) ? usualCurrency : possible[0];
  if (!currency || (max ?? high) > MAX_AMOUNT) return null;
  return { [`${range}Min`]: rounded(min, 3), [`${range}Max`]: rounded(max, 3), currency };
}

function lengthFilters(quantity: Quantity): Filters | null {
  const [low, high] = valuesOf(quantity);
  const { min, max } = spanOf(quantity) ?? { min: low, max: high };
  if (!min || !max || min < 0.01 || max > MAX_MM) return null;
  const toleranceMm = rounded((max - min) / 2, 2) || undefined;
  return { lengthMm: rounded((min + max) / 2, 2), toleranceMm };
}

function lotFilters(quantity: Quantity): Filters | null {
  const [low, high] = valuesOf(quantity);
  const { min = 1, max = Infinity } = spanOf(quantity) ?? { min: low, max: high };
  const lot: Filters['lot'] = [];
  if (min <= 1 && max >= 1) lot.push('single');
  if (min <= 2 && max >= 2) lot.push('pair');
  if (max >= 3) lot.push('parcel');
  return lot.length > 0 ? { lot } : null;
}

/** Undefined when the number is likelier to be a stock or report number. */
function likelyUnit(quantity: Quantity): Unit | undefined {
  const { first, second, before, after } = quantity;
  const [low, high] = valuesOf(quantity);
  if (!first.digits || !(second ?? first).digits) return undefined;
  if (high < LEAST_BARE_PRICE) return 'carat';
  const isRoundRange = second && low % 50 === 0 && high % 50 === 0;
  return before || after || isRoundRange || (second ?? first).multiplier ? 'price' : undefined;
}

function filtersOf(quantity: Quantity, usualCurrency: string): Filters | null {
  const unit = quantity.unit ?? likelyUnit(quantity);
  if (unit === 'carat' || unit === 'points') return caratFilters(quantity);
  if (unit === 'mm') return lengthFilters(quantity);
  if (unit === 'pieces') return lotFilters(quantity);
  return unit ? priceFilters(quantity, unit, usualCurrency) : null;
}

/** A weight, a price, a length or a number of pieces. */
export const readMeasure: Reader = (cursor, { decimalMark = '.', applied }) => {
  const quantity = takeQuantity(cursor, decimalMark);
  if (!quantity || cursor.isInsideWord) return null;
  if (!quantity.unit && cursor.take(CODE_GOES_ON)) return null;
  const filters = filtersOf(quantity, applied?.currency ?? DEFAULT_CURRENCY);
  // "Over 8 mm" cannot be searched for, and must not be taken for "8 mm".
  if (!filters) return quantity.unit ? { kind: 'text' } : null;
  const { unit, before, after, first, second } = quantity;
  const isMarked = unit ?? before ?? after ?? second ?? first.multiplier;
  return { kind: 'measure', filters, unitless: !isMarked && /^\d+$/.test(first.digits ?? '') };
};

/** "8x6", "8 × 6 × 4 mm", "8x6 ±0.5". */
export const readSize: Reader = (cursor, { decimalMark = '.' }) => {
  function takeSide() {
    const side = rounded(takeDigits(cursor, decimalMark)?.value, 2);
    takeMillimetres(cursor);
    return side && side <= MAX_MM ? side : undefined;
  }
  const takeAfter = (word: RegExp) =>
    cursor.attempt(() => (cursor.take(word) ? takeSide() : undefined));

  const first = takeSide();
  const second = first && takeAfter(BY);
  if (!first || !second) return null;
  const [depthMm, toleranceMm] = [takeAfter(BY), takeAfter(TOLERANCE)];
  const [lengthMm, widthMm] = [Math.max(first, second), Math.min(first, second)];
  if (cursor.isInsideWord) return null;
  return { kind: 'measure', filters: { lengthMm, widthMm, depthMm, toleranceMm } };
};
