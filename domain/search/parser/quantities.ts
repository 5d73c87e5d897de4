import type { DecimalMark } from '@/domain/numbers';
import { CARAT_UNIT, PER_CARAT } from '@/domain/vocabulary/prices';

import { takeAmount, type Amount, type Unit } from './amounts';
import { anyOf, Cursor, pattern, RANGE_WORD } from './reader';

export type Bound = 'min' | 'max' | 'about';

/** An amount or two, with the words that make a range of them: "budget under $5k", "2 to 3 ct". */
export interface Quantity {
  unit?: Unit;
  first: Amount;
  /** `whole` is for "2 or 3 ct", which takes in all the three-carat stones. */
  second?: Amount & { whole: boolean };
  before?: Bound;
  after?: Bound;
}

const LABELS = {
  pricePerCarat: pattern(`(?!an? )(?:(?:price|prix|budget) |ราคา)?${PER_CARAT}`),
  price: anyOf(`price, priced, total price, total, budget, budget of, prix, budget de, 预算, 价格,
    总价, งบ, งบประมาณ, ราคา`),
  carat: pattern(`${CARAT_UNIT}(?: weight)?|(?:weight|size|poids)(?![a-z])|重量|ขนาด|หนัก`),
};
const COLON = pattern('[:=](?![<>])|\\.(?= )');
const SLASH = /\/(?=\d)/y;
const BETWEEN = anyOf('between, entre, ระหว่าง');
const AND = anyOf('and, &, et, และ, กับ');
const OR = anyOf('or, ou, 或, หรือ');
const NOT = anyOf('not, no, nothing, never, pas, 不, ไม่');

const BEFORE = {
  max: anyOf(`<, <=, =<, ≤, under, below, less than, lower than, smaller than, cheaper than, up to,
    to, max, maximum, at most, within, moins de, jusqu à, sous, 低于, 小于, 少于, 最多, 最高, 不到,
    ต่ำกว่า, น้อยกว่า, สูงสุด, ไม่ถึง`),
  min: anyOf(`>, >=, =>, ≥, over, above, more than, greater than, bigger than, larger than,
    higher than, exceeding, from, starting at, starting from, min, minimum, at least, plus de,
    au moins, à partir de, 超过, 大于, 高于, 至少, 最少, 最低, เกิน, มากกว่า, ตั้งแต่, อย่างน้อย`),
  about: anyOf(`~, ≈, ±, about, around, approx, approximately, roughly, circa, near, environ,
    autour de, 约, 大约, ประมาณ`),
};
const linked = (words: string) =>
  words.split(', ').flatMap((word) => ['and', '&', 'or'].map((link) => `${link} ${word}`));
const AFTER = {
  min: anyOf(`${linked('up, upwards, more, over, above, bigger, larger, higher')}, +, plus, up,
    upwards, above, over, min, minimum, at least, et plus, ou plus, 以上, 及以上, 起, ขึ้นไป, อัพ`),
  max: anyOf(`${linked('down, less, under, below, smaller, lower, cheaper')}, down, below, under,
    max, maximum, at most, tops, budget, ou moins, 以下, 及以下, 以内, ลงมา`),
  about: anyOf('ish, -ish, or so, approx, environ, 左右'),
};

const isMoney = (unit?: Unit) => unit === 'price' || unit === 'pricePerCarat';
const agree = (a?: Unit, b?: Unit) => !a || !b || a === b || (isMoney(a) && isMoney(b));

function takeBoundBefore(cursor: Cursor): Bound | undefined {
  // "No more than" is a maximum.
  const denied = () =>
    cursor.take(NOT) ? cursor.takeOneOf({ min: BEFORE.max, max: BEFORE.min }) : undefined;
  return cursor.takeOneOf(BEFORE) ?? cursor.attempt(denied);
}

function takeBoundAfter(cursor: Cursor, decimalMark: DecimalMark): Bound | undefined {
  const rest = new Cursor(cursor.text, cursor.at);
  return cursor.attempt(() => {
    const bound = cursor.takeOneOf(AFTER);
    // In "2 ct under $3k" the word opens the next quantity. In "2 ct min $3k max" it does not.
    const next = bound && takeQuantity(rest, decimalMark);
    return next && !next.after ? undefined : bound;
  });
}

export function takeQuantity(cursor: Cursor, decimalMark: DecimalMark): Quantity | null {
  const boundFirst = takeBoundBefore(cursor);
  const label = cursor.takeOneOf(LABELS);
  if (boundFirst ?? label) cursor.take(COLON);
  const before = boundFirst ?? takeBoundBefore(cursor);
  const between = cursor.take(BETWEEN);
  const first = takeAmount(cursor, decimalMark);
  if (!first || !(agree(label, first.unit) || (label === 'carat' && !isMoney(first.unit))))
    return null;

  const second = cursor.attempt(() => {
    const whole = cursor.take(OR) !== null;
    const joined =
      whole || cursor.take(RANGE_WORD) || cursor.take(SLASH) || (between && cursor.take(AND));
    const amount = joined && takeAmount(cursor, decimalMark);
    return amount && agree(first.unit, amount.unit) ? { ...amount, whole } : undefined;
  });
  const units = [second?.unit, first.unit, label];
  const unit = units.includes('pricePerCarat') ? 'pricePerCarat' : units.find(Boolean);
  const after = (second ?? first).orMore ? 'min' : takeBoundAfter(cursor, decimalMark);
  return { unit, first, second, before, after };
}
