import { LRUCache } from 'lru-cache';

import { meansLabGrown, readCell } from '@/domain/vocabulary/cells';

const REMEMBERED_CELLS = 5000;
const LONGEST_REMARK = 1000;

/** A list of thousands of stones repeats a few dozen words. */
function memoised<Args extends unknown[], Result>(read: (...args: Args) => Result) {
  const results = new LRUCache<string, { result: Result }>({ max: REMEMBERED_CELLS });
  return (...args: Args): Result => {
    const key = JSON.stringify(args);
    const known = results.get(key) ?? { result: read(...args) };
    results.set(key, known);
    return known.result;
  };
}

export const readTradeWords = memoised(readCell);

const wordsMeanLabGrown = memoised(meansLabGrown);

/** Numbers say nothing of it, and the letters of a link are there by chance. */
export const saysLabGrown = (text: string) =>
  /\p{L}{2}/u.test(text) &&
  wordsMeanLabGrown(text.slice(0, LONGEST_REMARK).replace(/https?:\S+/gi, ''));
