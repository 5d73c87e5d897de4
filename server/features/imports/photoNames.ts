import { foldText } from '@/domain/text';

interface Numbered {
  id: string;
  stockNumber: string;
}

const MOST_PARTS = 16;

/** Runs of letters and of digits: a file's name cannot hold the slash of "S/104". */
const partsOf = (text: string) => foldText(text).match(/\p{N}+|[\p{L}\p{M}]+/gu) ?? [];
const stemOf = (fileName: string) => fileName.replace(/^.*[/\\]|\.[a-z]{3,4}$/gi, '');

const DATE_OR_WEIGHT = /20\d\d-\d\d-\d\d|\d+(?:[.,]\d+)? ?cts?(?![a-z])/gi;

function finderIn(stock: Numbered[]) {
  const byName = new Map(stock.map((stone) => [foldText(stone.stockNumber), stone]));
  // Null where two stock numbers differ only in their punctuation.
  const byParts = new Map<string, Numbered | null>();
  for (const stone of stock) {
    const key = partsOf(stone.stockNumber).join(' ');
    byParts.set(key, byParts.has(key) ? null : stone);
  }

  return function stoneNamedBy(stem: string): Numbered | null | undefined {
    const exact = byName.get(foldText(stem));
    if (exact) return exact;
    const parts = partsOf(stem.replace(DATE_OR_WEIGHT, ' aside ')).slice(0, MOST_PARTS);
    for (let length = parts.length; length > 0; length--) {
      for (let start = 0; start + length <= parts.length; start++) {
        const key = parts.slice(start, start + length).join(' ');
        // Further in, a bare number may be a camera's counter or the number of the view.
        const counts = start === 0 || (/\p{L}/u.test(key) && /\p{N}/u.test(key));
        if (counts && byParts.has(key)) return byParts.get(key);
      }
    }
    return undefined;
  };
}

/**
 * Gives each photo to the longest stock number in its name. Returns the positions of each stone's
 * photos, by the stone's id, in the order of their names.
 */
export function matchPhotoNames(fileNames: string[], stock: Numbered[]): Map<string, number[]> {
  const stoneNamedBy = finderIn(stock);
  const { compare } = new Intl.Collator('en', { numeric: true });
  const stems = [...fileNames.map(stemOf).entries()].sort(([, a], [, b]) => compare(a, b));
  const matches = new Map<string, number[]>();
  for (const [position, stem] of stems) {
    const stone = stoneNamedBy(stem);
    if (stone) matches.set(stone.id, [...(matches.get(stone.id) ?? []), position]);
  }
  return matches;
}
