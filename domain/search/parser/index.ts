import { MAX_AMOUNT } from '@/domain/money';
import { MAX_CARAT, speciesOf, type Species } from '@/domain/vocabulary';
import { HUE_OF_VARIETY } from '@/domain/vocabulary/synonyms';

import { mergeFilters, tidyFilters } from '../criteria';
import { FLAGS, RANGES, withNoChosenVariety, type Filters, type Flag } from '../filters';
import { meaningOf, toClauses, type Clause } from './clauses';
import type { ParseOptions, Piece } from './reader';
import { scan } from './scan';
import { isNoTradeWord } from './sellerNames';
import { gradeFilters, letterFilters, termFilters, type Setting } from './terms';

/** The species that the text names, outright or by a variety such as tsavorite. */
function speciesIn(clauses: Clause[]): Species[] {
  const named = clauses.flatMap((clause, index) => {
    const { species, family, variety, colour } = clause.deniedBy ? {} : meaningOf(clause);
    const next = clauses[index + 1];
    // In "fire agate" it only describes the next word.
    const isAdjective = !next?.link && (meaningOf(next).species ?? meaningOf(next).family);
    const isColour = colour ?? (variety && clause.link !== 'or' && HUE_OF_VARIETY[variety]);
    const owners = variety && !isColour && !isAdjective ? speciesOf(variety) : [];
    return species ?? family ?? (owners.length === 1 ? owners : []);
  });
  return [...new Set(named)];
}

/** Null when it contradicts an earlier measure, since then neither can be said to be meant. */
function withMeasure(filters: Filters, measure: Filters): Filters | null {
  const added = tidyFilters(measure);
  const merged = { ...added, ...filters };
  const isOverruled = (key: keyof Filters) => String(merged[key]) !== String(added[key]);
  const isReversed = RANGES.some(
    (range) => (merged[`${range}Min`] ?? 0) > (merged[`${range}Max`] ?? Infinity),
  );
  return isReversed || (Object.keys(added) as (keyof Filters)[]).some(isOverruled) ? null : merged;
}

function forTwo(each: Filters): Filters {
  const totals = (['caratMin', 'caratMax', 'priceMin', 'priceMax'] as const).map((bound) => [
    bound,
    each[bound] && Math.min(each[bound] * 2, bound.startsWith('carat') ? MAX_CARAT : MAX_AMOUNT),
  ]);
  return { ...each, ...Object.fromEntries(totals) };
}

function choicesOf(clause: Clause, setting: Setting): Filters | null {
  if (clause.kind === 'term') return termFilters(clause, clause.meaning, setting);
  if (clause.kind === 'grades') return gradeFilters(clause, clause.list, clause.values, setting);
  return clause.kind === 'letters' ? letterFilters(clause, clause.letters, setting) : null;
}

function withClause(filters: Filters, clause: Clause, setting: Setting): Filters | null {
  if (clause.kind === 'measure')
    return clause.deniedBy
      ? null
      : withMeasure(filters, clause.isEach ? forTwo(clause.filters) : clause.filters);
  const choices = choicesOf(clause, setting);
  const isContradicted = (flag: Flag) => flag in filters && choices?.[flag] === !filters[flag];
  if (!choices || FLAGS.some(isContradicted)) return null;
  // "Natural" is kept, though it is the default, so that it can overrule an applied "lab-grown".
  const labGrown = choices.labGrown ?? filters.labGrown;
  return { ...mergeFilters(filters, choices), ...(labGrown === false && { labGrown }) };
}

/** In "ruby or tsavorite" the variety narrows only the garnets. */
function withWholeSpecies(filters: Filters): Filters {
  const { species = [] } = filters;
  const anyVarietyOf = withNoChosenVariety(species, filters);
  const isSome = anyVarietyOf.length > 0 && anyVarietyOf.length < species.length;
  return isSome ? { ...filters, anyVarietyOf } : filters;
}

function wordsOf(pieces: Piece[], typed: string): string {
  const ordered = [...new Set(pieces)].sort((a, b) => a.start - b.start);
  const parts = ordered.map(({ start, end }, index) => {
    const gap = typed.slice(ordered[index - 1]?.end ?? start, start);
    return (/^[-'’.,&]?$/.test(gap) ? gap : ' ') + typed.slice(start, end);
  });
  return parts.join('');
}

/** Reads trade shorthand into filters. Whatever it cannot place is kept, as typed, in `text`. */
export function parseSearch(typed: string, options: ParseOptions = {}): Filters {
  const clauses = toClauses(scan(typed, options), typed);
  const named = speciesIn(clauses);
  const setting = { clauses, species: named.length > 0 ? named : (options.applied?.species ?? []) };

  let filters: Filters = {};
  const leftOver: Piece[] = [];
  // A bare number is taken for the weight only when nothing else gives one.
  const isGuess = (clause: Clause) => clause.kind === 'measure' && clause.unitless;
  for (const clause of [...clauses.filter((one) => !isGuess(one)), ...clauses.filter(isGuess)]) {
    const next = withClause(filters, clause, setting);
    if (next) filters = next;
    else leftOver.push(clause, ...(clause.deniedBy ? [clause.deniedBy] : []));
  }
  const words = clauses.length > 0 ? wordsOf(leftOver, typed) : typed;
  const text = words.replace(/[\s\0"“”«»]+/g, ' ').trim();
  return withWholeSpecies(text ? { ...filters, text } : filters);
}

/** False when every word is a trade word, so that no seller's name could change the reading. */
export function mayNameSeller(typed: string): boolean {
  return scan(typed, {}).some((piece) => isNoTradeWord(piece) || piece.kind === 'filler');
}
