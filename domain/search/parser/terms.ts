import { speciesOf, type Species, type Treatment, type Variety } from '@/domain/vocabulary';
import type { Meaning } from '@/domain/vocabulary/lexicon';
import { HUE_OF_VARIETY } from '@/domain/vocabulary/synonyms';
import { decideTreatment, type TreatmentClaim } from '@/domain/vocabulary/treatments';

import { FLAGS, type Filters, type ListFilter } from '../filters';
import { meaningOf, type Clause } from './clauses';
import { gradesWithin } from './grades';

/** The whole search, which settles words that could mean two things. */
export interface Setting {
  clauses: Clause[];
  species: Species[];
}

const LETTER_TREATMENTS: Record<string, TreatmentClaim> = { h: 'heat', n: 'none' };
const DIAMOND_WHITES: Record<string, string> = { colourless: 'def', white: 'defghij' };

const choose = ({ deniedBy }: Clause, list: ListFilter, ...values: string[]): Filters => ({
  [deniedBy ? `${list}Not` : list]: values,
});

function varietyFilters(clause: Clause, variety: Variety, { species }: Setting): Filters {
  const owners = speciesOf(variety);
  const chosen = choose(clause, 'variety', variety);
  const fits = owners.some((owner) => species.includes(owner));
  // "Black" is an opal only among opals, and a lavender sapphire is no spinel.
  const hue = meaningOf(clause).colour ?? (species.length > 0 && HUE_OF_VARIETY[variety]);
  if (hue && !fits) return choose(clause, 'colour', hue);
  const namesSpecies = owners.length === 1 && !clause.deniedBy && (fits || species.length === 0);
  return namesSpecies ? { species: owners, ...chosen } : chosen;
}

function treatmentFilters(clause: Clause, claim: TreatmentClaim, setting: Setting): Filters {
  if (claim === 'treated') return choose(clause, 'treatment', 'heat', 'oil', 'other');
  if (claim === 'filler') return choose(clause, 'treatment', 'oil', 'other');
  if (claim !== 'no_heat' && claim !== 'no_oil') return choose(clause, 'treatment', claim);
  if (clause.deniedBy) return { treatmentNot: ['none'] };

  const { clauses, species } = setting;
  const denied: Treatment = claim === 'no_heat' ? 'heat' : 'oil';
  const stated = clauses.filter((one) => !one.deniedBy && meaningOf(one).treatment);
  // "No oil or minor oil" offers a choice, while "NH, minor oil" describes one stone.
  const together = stated.some(({ link }) => link === 'or') ? [clause] : stated;
  const claims = together.flatMap((one) => meaningOf(one).treatment ?? []);
  const meansUntreated = (one: Species | null) =>
    decideTreatment(
      claims.filter((other) => other !== denied),
      one,
    ) === 'none';
  const assumed = claim === 'no_oil' ? 'emerald' : null;
  const isUntreated = species.length > 0 ? species.some(meansUntreated) : meansUntreated(assumed);
  if (isUntreated) return { treatment: ['none'] };
  return claims.length > 1 ? {} : { treatmentNot: [denied] };
}

export function gradeFilters(
  clause: Clause,
  list: 'colour' | 'clarity',
  grades: string[],
  { species }: Setting,
): Filters {
  if (list === 'colour') return choose(clause, list, ...grades);
  // Diamonds are graded VS1 and VS2, and other stones plain VS.
  const bare = grades.filter((grade) => gradesWithin(grade).length > 0);
  const unused: string[] = species.includes('diamond') ? bare : bare.flatMap(gradesWithin);
  const fitting = species.length === 1 ? grades.filter((one) => !unused.includes(one)) : grades;
  return choose(clause, list, ...fitting);
}

function huesLike(hue: string, { species }: Setting): string[] {
  const letters = species.includes('diamond') ? (DIAMOND_WHITES[hue] ?? '') : '';
  return [hue, ...(hue === 'white' ? ['colourless'] : []), ...letters];
}

/** In "emerald diamond" it is the cut. */
function isEmeraldCut(clause: Clause, { clauses }: Setting): boolean {
  const named = clauses.filter((one) => meaningOf(one).species);
  const isOneStone = named.length === 2 && !named[1]?.link && !named.some((one) => one.deniedBy);
  const hasDiamond = named.some((one) => meaningOf(one).species === 'diamond');
  return meaningOf(clause).species === 'emerald' && isOneStone && hasDiamond;
}

export function termFilters(clause: Clause, meaning: Meaning, setting: Setting): Filters | null {
  const { species, namedHue, variety, colour, clarity, treatment, origin, market } = meaning;
  if (isEmeraldCut(clause, setting)) return { shape: ['emerald'] };
  if (species && namedHue && !clause.deniedBy) return { species: [species], colour: [namedHue] };
  if (meaning.family) return choose(clause, 'species', ...meaning.family);
  if (variety) return varietyFilters(clause, variety, setting);
  if (treatment) return treatmentFilters(clause, treatment, setting);
  if (colour) return choose(clause, 'colour', ...huesLike(colour, setting));
  if (clarity) return gradeFilters(clause, 'clarity', [clarity, ...gradesWithin(clarity)], setting);
  if (market) return choose(clause, 'market', market);
  if (origin) return choose(clause, clause.isMarket ? 'market' : 'origin', origin);
  for (const list of ['species', 'shape', 'locality', 'certLab', 'lot'] as const) {
    const value = meaning[list];
    if (value) return choose(clause, list, value);
  }
  const flag = FLAGS.find((name) => meaning[name] !== undefined);
  return flag ? { [flag]: clause.deniedBy ? !meaning[flag] : meaning[flag] } : null;
}

/** "H" is a colour on a diamond, and heat on any other stone. */
export function letterFilters(clause: Clause, letters: string[], setting: Setting): Filters | null {
  const { clauses, species } = setting;
  const isGraded = clauses.some((one) => one.kind === 'grades' || meaningOf(one).clarity);
  const isDiamond = species.length > 0 ? species.includes('diamond') : isGraded;
  if (isDiamond || clause.isColour) return choose(clause, 'colour', ...letters);
  const claim = species.length > 0 && LETTER_TREATMENTS[letters.join('')];
  return claim ? treatmentFilters(clause, claim, setting) : null;
}
