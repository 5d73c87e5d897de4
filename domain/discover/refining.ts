import { mergeFilters, withoutGroup } from '../search/criteria';
import type { Filters } from '../search/filters';

/** Typed words narrow the search in hand, unless they name another species, which starts anew. */
export function refineSearch(applied: Filters, typed: Filters): Filters {
  const { species: held } = applied;
  const startsAnew = held && typed.species?.every((species) => !held.includes(species));
  if (startsAnew) return typed;
  // A second report number or seller is looked for in place of the first: no stone has both.
  return mergeFilters(typed.text ? withoutGroup(applied, 'text') : applied, typed);
}
