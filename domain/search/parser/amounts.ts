import { readNumber, type DecimalMark } from '@/domain/numbers';
import { foldPhrase, phrasesOf } from '@/domain/vocabulary/phrases';
import { CARAT_UNIT, CURRENCY_SIGN, PER_CARAT } from '@/domain/vocabulary/prices';

import { anyOf, pattern, type Cursor } from './reader';

export type Unit = 'pricePerCarat' | 'price' | 'carat' | 'points' | 'mm' | 'pieces';

/** One number with whatever is written against it: "$3k/ct", "2+ ct", "5万". */
export interface Amount {
  value: number;
  /** Absent when it was spelt out. */
  digits?: string;
  multiplier?: number;
  unit?: Unit;
  currencySign?: string;
  orMore: boolean;
}

function numbered(table: Record<string, string>) {
  const values = new Map(phrasesOf(table).map(({ key, phrase }) => [foldPhrase(phrase), +key]));
  const words = anyOf(Object.values(table).join());
  return (cursor: Cursor) => cursor.attempt(() => values.get(cursor.take(words)?.[1] ?? ''));
}

// prettier-ignore
const takeNumberWord = numbered({
  0.25: '1/4, ¼, quarter', 0.33: '1/3', 0.5: '1/2, ½, half, half a, demi, 半, ครึ่ง',
  0.75: '3/4, ¾', 1: 'a, one, un, 一, หนึ่ง', 2: 'two, deux, 两, 二, สอง', 3: 'three, trois, 三, สาม',
  4: 'four, quatre, 四, สี่', 5: 'five, cinq, 五, ห้า', 6: 'six, 六', 7: 'seven, sept, 七',
  8: 'eight, huit, 八', 9: 'nine, neuf, 九', 10: 'ten, dix, 十, สิบ',
});

// prettier-ignore
const takeMultiplier = numbered({
  1e3: 'k, thousand, grand, mille, 千, พัน', 1e4: '万, หมื่น', 1e5: 'lakh, lakhs, lac, lacs, แสน',
  1e6: 'm, mn, mil, million, millions, 百万, ล้าน', 1e7: 'crore, crores',
});

const DIGITS = pattern(
  "[1-9]\\d{0,2}(?:[ '’]\\d{3})+(?!\\d)(?:[.,]\\d+)?|\\d+(?:[.,]\\d+)*|\\.\\d+",
);
const AND_A_FRACTION = pattern('[- ]?([13])[/⁄]([24])(?!\\d)');
const SIGN_BEFORE = pattern(`(${CURRENCY_SIGN})(?: ?[$€£¥])?`);
// In "2-3 $4000" the sign belongs to the number after it.
const SIGN_AFTER = pattern(`${CURRENCY_SIGN}(?!\\d)`);
// In "1.5 K VS1" the letter is a diamond's colour.
const LETTER_APART = new RegExp(`^ [km]\\b(?! ?(?:${CURRENCY_SIGN}|${PER_CARAT})(?!\\d))`);
const PLUS = /\+/y;
const UNITS = {
  pricePerCarat: pattern(PER_CARAT),
  carat: pattern(`-?${CARAT_UNIT}(?:\\.(?!\\S))?(?: (?:total weight|total|tw|tcw)\\b)?`),
  points: anyOf('pt, pts, point, points, pointer, pointers, 分, สตางค์'),
  mm: anyOf('mm, millimetres, millimeters, 毫米, มม, มิล, มิลลิเมตร'),
  pieces: anyOf('pc, pcs, piece, pieces, stones, 颗, 粒, เม็ด'),
  price: anyOf('total, in total, au total'),
};
const UNITS_OF_MONEY = {
  pricePerCarat: pattern(`${PER_CARAT}|(?:pc|/c)(?![a-z])|${CARAT_UNIT}(?! ?\\d)`),
  price: UNITS.price,
};

export function takeDigits(cursor: Cursor, decimalMark: DecimalMark) {
  const digits = cursor.take(DIGITS)?.[1];
  // A leading zero marks a stock or report number.
  const value = digits && !/^0\d/.test(digits) ? readNumber(digits, decimalMark) : null;
  return value === null ? null : { value, digits };
}

function takeNumber(cursor: Cursor, decimalMark: DecimalMark) {
  const spelt = takeNumberWord(cursor);
  if (spelt) return { value: spelt };
  const number = takeDigits(cursor, decimalMark);
  if (!number) return null;
  const [, , above = 0, below = 1] = cursor.take(AND_A_FRACTION) ?? [];
  return { ...number, value: number.value + Number(above) / Number(below) };
}

export const takeMillimetres = (cursor: Cursor) => cursor.take(UNITS.mm);

export function takeAmount(cursor: Cursor, decimalMark: DecimalMark): Amount | null {
  return cursor.attempt(() => {
    // Either side may say more exactly what a bare "$" is: "HKD $900", "$900 HKD".
    const before = cursor.take(SIGN_BEFORE)?.[2];
    const number = takeNumber(cursor, decimalMark);
    if (!number) return null;
    const isColour = !before && LETTER_APART.test(cursor.text.slice(cursor.at));
    const multiplier = isColour ? undefined : takeMultiplier(cursor);
    const orMore = cursor.take(PLUS) !== null;
    const currencySign = cursor.take(SIGN_AFTER)?.[1] ?? before;
    const unit = currencySign
      ? (cursor.takeOneOf(UNITS_OF_MONEY) ?? 'price')
      : cursor.takeOneOf(UNITS);
    const last = unit === 'pricePerCarat' && !currencySign ? cursor.take(SIGN_AFTER) : null;
    return { ...number, multiplier, orMore, unit, currencySign: currencySign ?? last?.[1] };
  });
}
