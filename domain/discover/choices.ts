import { tidyFilters, toggleChoice, valuesOf } from '../search/criteria';
import { CHOICES, type Facet, type Filters } from '../search/filters';
import { claritiesOf, coloursOf, COUNTRIES, VARIETIES, varietiesOf } from '../vocabulary';

export type Tally = Record<string, number>;

const FOLLOWING_SPECIES = ['variety', 'colour', 'clarity'] as const;

/** Lists with no order of their own, where the commonest values come first. */
const RANKED: Facet[] = ['origin', 'market', 'certLab', 'variety'];

/** Among countries with no stones, those that a dealer would think of come first. */
const LEADING_COUNTRIES = {
  origin: ['LK', 'MM', 'MZ', 'MG', 'CO', 'ZM', 'TZ', 'BR'],
  market: ['TH', 'HK', 'IN', 'LK', 'US', 'AE', 'CH', 'BE'],
};

function fitting(facet: Facet, { species = [] }: Filters): readonly string[] {
  if (facet === 'origin' || facet === 'market') return [...LEADING_COUNTRIES[facet], ...COUNTRIES];
  if (facet === 'variety') return species.length > 0 ? varietiesOf(species) : VARIETIES;
  if (facet === 'colour') return coloursOf(species);
  return facet === 'clarity' ? claritiesOf(species) : CHOICES[facet];
}

/** The values to offer for a list. One that is already chosen is always there, to be taken off. */
export function offeredValues(facet: Facet, filters: Filters, tally: Tally = {}): string[] {
  const values = [...new Set([...fitting(facet, filters), ...valuesOf(filters, facet)])];
  return RANKED.includes(facet) ? values.sort((a, b) => (tally[b] ?? 0) - (tally[a] ?? 0)) : values;
}

/** The first few that have stones, made up with empty ones, and every chosen one, in list order. */
export function shortList<Option extends { count?: number; selected: boolean }>(
  options: Option[],
  length: number,
): Option[] {
  const stocked = options.filter(({ count }) => count);
  const leading = [...new Set([...stocked, ...options])].slice(0, length);
  return options.filter((option) => option.selected || leading.includes(option));
}

/** Drops the varieties, colours and clarities that the chosen species cannot have. */
export function fitToSpecies(filters: Filters): Filters {
  if (!filters.species?.length) return tidyFilters(filters);
  const kept = FOLLOWING_SPECIES.map((facet) => [
    facet,
    valuesOf(filters, facet).filter((value) => fitting(facet, filters).includes(value)),
  ]);
  return tidyFilters({ ...filters, ...Object.fromEntries(kept) });
}

export function toggleOption(filters: Filters, facet: Facet, value: string): Filters {
  const toggled = toggleChoice(filters, facet, value);
  return facet === 'species' ? fitToSpecies(toggled) : toggled;
}
