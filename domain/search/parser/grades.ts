import { DIAMOND_CLARITIES, DIAMOND_COLOURS, type Clarity } from '@/domain/vocabulary';
import { lexicon } from '@/domain/vocabulary/lexicon';
import { lookUp } from '@/domain/vocabulary/phrases';

import { anyOf, pattern, RANGE_WORD, type Cursor, type Reader } from './reader';

const LETTER = pattern("[d-z](?![a-z\\d'’$])");
const LETTERS = /[d-z]{1,4}(?![a-z\d'’])/y;
const BARE_I = /i(?![a-z\d])/y;
const SPACES = /\s*/y;
const NEXT_DIGIT = /[-–/]([123])(?![a-z\d]|[.,]\d| ?c(?:ts?|arats?)\b)/y;
const OR_BETTER = anyOf(`+, plus, up, and up, or better, and better, or above, and above, or higher,
  ou mieux, et mieux, 以上, 及以上, 色以上, ขึ้นไป`);
const AT_LEAST = anyOf('at least, min, minimum, >=, ≥, au moins');
const BETTER_THAN = anyOf('better than, above, over, >, mieux que');
const OPENS_A_BOUND = pattern('up ?to\\b|plus de\\b');

type TakeGrade = (cursor: Cursor) => string | undefined;

/** Each scale runs from best to worst. */
const CLARITY_SCALES: (readonly Clarity[])[] = [
  DIAMOND_CLARITIES,
  ['loupe_clean', 'eye_clean', 'slightly_included', 'included'],
];

/** A bare "VS" takes in VS1 and VS2. */
export const gradesWithin = (grade: string) =>
  DIAMOND_CLARITIES.filter((one) => one !== grade && one.replace(/\d/, '') === grade);

function takeClarity(cursor: Cursor): string | undefined {
  cursor.take(SPACES);
  const found = lookUp(lexicon(), cursor.text, cursor.at);
  if (!found?.entry.clarity) return cursor.take(BARE_I)?.[0];
  cursor.at = found.end;
  return found.entry.clarity;
}

/** The grade at the other end of a range, or "best" when the range is open. */
function takeOtherEnd(cursor: Cursor, takeGrade: TakeGrade) {
  return (
    cursor.attempt(() => cursor.take(RANGE_WORD) && takeGrade(cursor)) ??
    cursor.attempt(() => (!cursor.take(OPENS_A_BOUND) && cursor.take(OR_BETTER) ? 'best' : null))
  );
}

function span(scale: readonly string[], one: string, other: string): string[] {
  const placesOf = (grade: string) =>
    grade === 'best'
      ? [0]
      : [grade, ...gradesWithin(grade)].map((key) => scale.indexOf(key)).filter((at) => at >= 0);
  const ends = [placesOf(one), placesOf(other)];
  if (ends.some((places) => places.length === 0)) return [];
  return scale.slice(Math.min(...ends.flat()), Math.max(...ends.flat()) + 1);
}

function takeRange(cursor: Cursor, scales: (readonly string[])[], takeGrade: TakeGrade): string[] {
  const floor = cursor.takeOneOf({ included: AT_LEAST, excluded: BETTER_THAN });
  const first = takeGrade(cursor);
  if (!first) return [];
  const digit = /\d/.test(first) && cursor.take(NEXT_DIGIT)?.[1];
  const stated = digit ? first.replace(/\d/, digit) : takeOtherEnd(cursor, takeGrade);
  const other = stated ?? (floor && 'best');
  const grades = other ? scales.flatMap((scale) => span(scale, first, other)) : [];
  const excluded: string[] = floor === 'excluded' ? [first, ...gradesWithin(first)] : [];
  return grades.filter((grade) => !excluded.includes(grade));
}

/** "D-F", "G or better". */
export const readColourRange: Reader = (cursor) => {
  const values = takeRange(cursor, [DIAMOND_COLOURS], () => cursor.take(LETTER)?.[1]);
  return values.length > 0 ? { kind: 'grades', list: 'colour', values } : null;
};

/** "IF-VS2", "VS1-2", "VS+", "better than SI1", "eye clean or better". */
export const readClarityRange: Reader = (cursor) => {
  const grades = takeRange(cursor, CLARITY_SCALES, takeClarity);
  const bare = ['vvs', 'vs', 'si', 'i'].filter((grade) =>
    gradesWithin(grade).every((one) => grades.includes(one)),
  );
  if (grades.length === 0) return null;
  return { kind: 'grades', list: 'clarity', values: [...grades, ...bare] };
};

/** "G" or "DEF", which are colours only where a diamond is meant. */
export const readLetters: Reader = (cursor) => {
  const letters = cursor.take(LETTERS)?.[0];
  if (!letters || !DIAMOND_COLOURS.join('').includes(letters)) return null;
  return { kind: 'letters', letters: [...letters] };
};
