import { criteriaOf, valuesOf, type Criterion } from '../search/criteria';
import type { Filters } from '../search/filters';
import { isOneOf } from '../text';
import { COUNTRIES_WITHIN, MIN_CARAT, type Locality } from '../vocabulary';
import { CRITERIA_LISTS, LIST_NAMES } from './criteria';
import type { RequirementFields } from './types';

// A requirement knows only countries. These narrow the match, and the notes name the place.
const COUNTRIES_OF: Record<Locality, string[]> = { ...COUNTRIES_WITHIN, kashmir: ['IN'] };

function hasField(criterion: Criterion): boolean {
  if (criterion.kind === 'range') return criterion.range !== 'pricePerCarat';
  if (criterion.kind === 'flag') return criterion.flag === 'labGrown';
  if (criterion.kind !== 'choice') return false;
  // The form asks for one species, which settles whatever the search said about them.
  if (criterion.list === 'species') return true;
  return !criterion.excluded && isOneOf(Object.values(CRITERIA_LISTS), criterion.list);
}

/** A search as a requirement: the fields that it fills, and what is left over for the notes. */
export function requirementFromSearch(filters: Filters): {
  fields: Partial<RequirementFields>;
  leftOver: Criterion[];
} {
  const { species = [], origin = [], locality = [], caratMin, caratMax } = filters;
  const lists = LIST_NAMES.map((list) => [list, valuesOf(filters, CRITERIA_LISTS[list])]);
  return {
    fields: {
      ...Object.fromEntries(lists),
      species: species.length === 1 ? species[0] : undefined,
      origins: [...new Set([...origin, ...locality.flatMap((place) => COUNTRIES_OF[place])])],
      caratMin: caratMin && caratMin >= MIN_CARAT ? caratMin : undefined,
      caratMax,
      labGrown: filters.labGrown,
      quantity: String(filters.lot) === 'pair' ? 2 : undefined,
      budgetMin: filters.priceMin,
      budgetMax: filters.priceMax,
      currency: filters.currency,
    },
    // A requirement goes to every seller, so a search of one seller's stock says nothing to them.
    leftOver: criteriaOf(filters).filter((one) => !hasField(one) && one.kind !== 'sellerId'),
  };
}
