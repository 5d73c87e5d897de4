import { foldPhrase, tokensOf } from '@/domain/vocabulary/phrases';

import type { Piece } from './reader';

export const isNoTradeWord = (piece: Piece) =>
  piece.kind === 'text' || (piece.kind === 'term' && piece.corrected);

/** Each stretch of folded text that is some words of this name, in their order. */
function mentionsOf(name: string, folded: string) {
  const typed = tokensOf(folded).filter(([word]) => word !== 'and');
  const words = tokensOf(foldPhrase(name)).filter(([word]) => word !== 'and');
  return typed.flatMap(({ index: start }, from) =>
    words.flatMap((_, offset) => {
      const stop = typed.slice(from).findIndex(([word], n) => word !== words[offset + n]?.[0]);
      const run = typed.slice(from, stop < 0 ? undefined : from + stop);
      const last = run.at(-1);
      if (!last) return [];
      return { start, end: last.index + last[0].length, isWhole: run.length === words.length };
    }),
  );
}

/**
 * Turns a seller's name back into words to find, so that "Rubin" is no ruby and "Tapi Star
 * Diamonds" no star diamond. Trade words alone stay filters, or a seller could take them over.
 */
export function keepSellerNames(pieces: Piece[], folded: string, names: string[]): Piece[] {
  let kept = pieces;
  for (const { start, end, isWhole } of names.flatMap((name) => mentionsOf(name, folded))) {
    const inside = kept.filter((piece) => piece.start >= start && piece.end <= end);
    const isName = inside.some(
      (piece) => isNoTradeWord(piece) || (piece.kind === 'filler' && isWhole),
    );
    const [first, last] = [inside[0], inside.at(-1)];
    if (!isName || !first || !last) continue;
    const name: Piece = { kind: 'text', start: first.start, end: last.end };
    kept = kept.flatMap((piece) => (piece === first ? name : inside.includes(piece) ? [] : piece));
  }
  return kept;
}
