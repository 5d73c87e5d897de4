import type { Meaning } from '@/domain/vocabulary/lexicon';
import { ORIGIN_WORDS } from '@/domain/vocabulary/places';
import type { TreatmentClaim } from '@/domain/vocabulary/treatments';

import type { Piece } from './reader';

/** A piece that asks for something, with what the words around it do to it. */
export type Clause = Piece & {
  /** The word that denies it. */
  deniedBy?: Piece;
  /** What stands between it and the clause before. */
  link?: 'or' | 'and';
  /** Named as where the stone is now, and not where it was mined. */
  isMarket?: boolean;
  /** Next to the word "colour". */
  isColour?: boolean;
  /** Said of each stone, where a listing gives the total. */
  isEach?: boolean;
};

export const meaningOf = (piece?: Piece): Meaning => (piece?.kind === 'term' ? piece.meaning : {});

const ASKING = ['term', 'grades', 'letters', 'measure', 'text', 'each'];

/** What the "no" of a phrase reaches after an "or". "No heat or heated" offers a choice instead. */
const ALSO_DENIED: Partial<Record<TreatmentClaim, TreatmentClaim[]>> = {
  no_heat: ['oil', 'other', 'treated'],
  no_oil: ['heat', 'other', 'treated'],
};

/** Clauses with one subject can share a "not". */
function subjectOf(clause: Clause): string | undefined {
  if (clause.kind === 'grades') return clause.list;
  if (clause.kind === 'letters') return 'colour';
  const meaning = meaningOf(clause);
  if (meaning.origin ?? meaning.locality) return 'origin';
  if (meaning.colour) return 'colour';
  if (meaning.species ?? meaning.variety) return 'species';
  const others = ['shape', 'clarity', 'treatment', 'certLab', 'market', 'lot'] as const;
  return others.find((subject) => meaning[subject]);
}

/** "Not Burma or Thailand" denies both, and so does "no heat or diffusion". */
function inheritedDenial(clause: Clause, previous: Clause, typed: string): Piece | undefined {
  const subject = subjectOf(clause);
  if (!clause.link || !subject || subject !== subjectOf(previous)) return undefined;
  if (previous.deniedBy) return previous.deniedBy;
  const [denial, claim] = [meaningOf(previous).treatment, meaningOf(clause).treatment];
  const isSpeltOut = /^(not?|without|sans)\b/i.test(typed.slice(previous.start));
  const isGraded = /^(minor|moderate|insignificant)/i.test(typed.slice(clause.start));
  const goesOn = denial && claim && ALSO_DENIED[denial]?.includes(claim);
  return goesOn && isSpeltOut && !isGraded && clause.link === 'or' ? previous : undefined;
}

/** Words that mean something only as they were typed, or only before a species. */
function inContext(piece: Piece, next: Piece | undefined, typed: string): Piece {
  const word = typed.slice(piece.start, piece.end);
  const term = (meaning: Meaning): Piece => ({ ...piece, kind: 'term', meaning });
  if (piece.kind === 'lab' && meaningOf(next).species) return term({ labGrown: true });
  if (piece.kind !== 'text') return piece;
  // Dealers write SL for Sri Lanka, though it is Sierra Leone's code.
  if (/^(sl|lk)$/i.test(word)) return term({ origin: 'LK' });
  return /^[A-Z]{2}$/.test(word) && word in ORIGIN_WORDS ? term({ origin: word }) : piece;
}

export function toClauses(pieces: Piece[], typed: string): Clause[] {
  const clauses: Clause[] = [];
  const isPair = pieces.some((piece) => meaningOf(piece).lot === 'pair');
  let pending: Omit<Clause, keyof Piece> = {};
  for (const [index, scanned] of pieces.entries()) {
    const previous = clauses.at(-1);
    // In "GIA certified" and "GIA lab" the second word adds nothing.
    const repeatsLab = scanned.kind === 'lab' || meaningOf(scanned).certified;
    if (repeatsLab && meaningOf(pieces[index - 1]).certLab) continue;

    if (scanned.kind === 'each' && isPair && previous?.kind === 'measure') {
      previous.isEach = true;
      continue;
    }

    const piece = inContext(scanned, pieces[index + 1], typed);
    if (ASKING.includes(piece.kind)) {
      const clause: Clause = { ...piece, ...pending };
      if (previous) clause.deniedBy ??= inheritedDenial(clause, previous, typed);
      if (clause.link) clause.isMarket ??= previous?.isMarket;
      clauses.push(clause);
      pending = {};
    } else if (piece.kind === 'not') {
      pending.deniedBy = piece;
    } else if (piece.kind === 'notAfter' && previous) {
      previous.deniedBy = piece;
    } else if (piece.kind === 'or' || piece.kind === 'and') {
      pending.link = piece.kind;
    } else if (piece.kind === 'colour') {
      pending.isColour = true;
      if (previous) previous.isColour = true;
    } else if (piece.kind === 'in' || piece.kind === 'market') {
      const { origin, market } = meaningOf(pieces[index + 1]);
      if (origin ?? market) pending.isMarket = true;
      else if (piece.kind === 'market' && previous) previous.isMarket = true;
    }
  }
  // A "not" with nothing after it is left over like any other word.
  return pending.deniedBy ? [...clauses, { ...pending.deniedBy, kind: 'text' }] : clauses;
}
