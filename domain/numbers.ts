import Big from 'big.js';

export type DecimalMark = '.' | ',';

const THAI_ZERO = 0x0e50;
// Western groups of three, or India's lakh groups of two before the last three.
const GROUPED = /^[1-9]\d{0,2}(?:(?:_\d{3})+|(?:_\d{2})+_\d{3})$/;

function withLatinDigits(text: string): string {
  return text
    .normalize('NFKC')
    .replace(/[\u0e50-\u0e59]/g, (digit) => String(digit.charCodeAt(0) - THAI_ZERO))
    .replace('。', '.')
    .trim();
}

/** True for text such as "1,250", which is a thousand times larger in some countries. */
export function isAmbiguousNumber(text: string): boolean {
  return /^[1-9]\d{0,2}[.,]\d{3}$/.test(withLatinDigits(text));
}

function decimalMarkOf(text: string, usualMark: DecimalMark): string | undefined {
  if (isAmbiguousNumber(text)) return usualMark;
  const last = text.match(/[.,]/g)?.at(-1);
  return last && text.indexOf(last) === text.lastIndexOf(last) ? last : undefined;
}

/**
 * Reads an unsigned number as people type it: "1,25", "12,500.00", "12 500", "1,25,000".
 * `usualMark` settles only the ambiguous form. Anything else that is unclear gives null.
 */
export function readNumber(typed: string, usualMark: DecimalMark): number | null {
  const text = withLatinDigits(typed);
  if (!/\d/.test(text) || text.includes('_')) return null;
  const mark = decimalMarkOf(text, usualMark);
  const [whole = '', fraction = ''] = mark ? text.split(mark) : [text];
  const groups = whole.replace(/[.,\s'’]/g, '_');
  if (!/^\d*$/.test(fraction) || !(/^\d*$/.test(groups) || GROUPED.test(groups))) return null;
  return Number(`${groups.replaceAll('_', '')}.${fraction}0`);
}

export function hasAtMostDecimals(value: number, decimals: number): boolean {
  return Number.isFinite(value) && Big(value).round(decimals).eq(value);
}
