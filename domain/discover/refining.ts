import { mergeFilters } from '../search/criteria';
import type { Filters } from '../search/filters';

/** Typed words narrow the search in hand, unless they name another species, which starts anew. */
export function refineSearch(applied: Filters, typed: Filters): Filters {
  const { species: held } = applied;
  const startsAnew = held && typed.species?.every((species) => !held.includes(species));
  return startsAnew ? typed : mergeFilters(applied, typed);
}
