import { distance } from 'fastest-levenshtein';

import { entriesLike, lexicon, type Term } from '@/domain/vocabulary/lexicon';
import { lookUp, phrasesAt } from '@/domain/vocabulary/phrases';
import { ORIGIN_WORDS } from '@/domain/vocabulary/places';

import { GLUE } from './glue';
import type { Cursor, Reader, Reading } from './reader';

const SHORTEST_CORRECTED = 5;
const SHORTEST_WITH_TWO_SLIPS = 9;

/** Mines, cities and far-off countries are too like people's names to be guessed at. */
export const isEverydayTerm = ({ origin, mine, market }: Term) =>
  !mine && !market && (!origin || origin in ORIGIN_WORDS);

function isSwap(word: string, key: string): boolean {
  const at = [...word].findIndex((letter, index) => letter !== key[index]);
  return key === word.slice(0, at) + word.charAt(at + 1) + word.charAt(at) + word.slice(at + 2);
}

function slipsBetween(word: string, key: string): number {
  if (key.length < 4) return Infinity;
  if (word.length === key.length && isSwap(word, key)) return 1;
  if (word.length < SHORTEST_CORRECTED) return Infinity;
  const slips = distance(word, key);
  return slips <= (word.length < SHORTEST_WITH_TWO_SLIPS ? 1 : 2) ? slips : Infinity;
}

/** The term with the lowest score, unless another that means something else is as near. */
function nearest(word: string, score: (key: string, term: Term) => number): Term | undefined {
  let best: Term[] = [];
  let lowest = Number.MAX_VALUE;
  // The first letter is seldom the slip, and keeping it stops "uncoated" from becoming "coated".
  for (const [key, term] of entriesLike(word)) {
    const slips = isEverydayTerm(term) ? score(key, term) : Infinity;
    if (slips < lowest) [best, lowest] = [[], slips];
    if (slips === lowest) best.push(term);
  }
  const meanings = new Set(best.map((term) => JSON.stringify({ ...term, phrase: '' })));
  return meanings.size === 1 ? best[0] : undefined;
}

function corrected(cursor: Cursor, end: number, meaning?: Term): Reading | null {
  cursor.at = end;
  return meaning ? { kind: 'term', meaning, corrected: true } : null;
}

/** A word with a slip in it, or cut short: "emerlad", "tanzan". */
export const readMistypedWord: Reader = (cursor) => {
  const [word] = phrasesAt(cursor.text, cursor.at);
  if (!word || !/^[a-z]+$/.test(word.key)) return null;
  const startsWithIt = (key: string, { phrase }: Term) =>
    word.key.length >= SHORTEST_CORRECTED && key.startsWith(word.key) && !phrase.includes(' ');
  const meaning =
    nearest(word.key, (key) => slipsBetween(word.key, key)) ??
    nearest(word.key, (key, term) => (startsWithIt(key, term) ? 0 : Infinity));
  return corrected(cursor, word.end, meaning);
};

/** Two words with one slip between them, which read apart would leave one over: "pigeon blod". */
export const readMistypedPhrase: Reader = (cursor) => {
  const [first, both] = phrasesAt(cursor.text, cursor.at);
  if (!first || !both || !/^[a-z]+$/.test(both.key)) return null;
  const knownUpTo = (at: number) =>
    (lookUp(lexicon(), cursor.text, at) ?? lookUp(GLUE, cursor.text, at))?.end ?? 0;
  const secondLength = both.key.length - first.key.length;
  const [firstEnd, secondEnd] = [knownUpTo(cursor.at), knownUpTo(both.end - secondLength)];
  if (secondLength < 3 || firstEnd > first.end || (firstEnd && secondEnd)) return null;
  const meaning = nearest(both.key, (key, { phrase }) =>
    phrase.includes(' ') && slipsBetween(both.key, key) === 1 ? 1 : Infinity,
  );
  return corrected(cursor, both.end, meaning);
};
