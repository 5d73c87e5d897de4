import { CHOICES, type ListFilter } from '../search/filters';
import { claritiesOf, coloursOf, varietiesOf, type Species } from '../vocabulary';
import type { Criteria } from './types';

/** A requirement's lists, in the order shown, each with its name among Discover's filters. */
export const CRITERIA_LISTS = {
  varieties: 'variety',
  shapes: 'shape',
  colours: 'colour',
  clarities: 'clarity',
  treatments: 'treatment',
  origins: 'origin',
  certLabs: 'certLab',
  markets: 'market',
} as const satisfies Partial<Record<keyof Criteria, ListFilter>>;

export type CriteriaList = keyof typeof CRITERIA_LISTS;
export const LIST_NAMES = Object.keys(CRITERIA_LISTS) as CriteriaList[];

/** What a list may hold for these species. */
export function optionsOf(list: CriteriaList, species: readonly Species[]): readonly string[] {
  if (list === 'varieties') return varietiesOf(species);
  if (list === 'colours') return coloursOf(species);
  return list === 'clarities' ? claritiesOf(species) : CHOICES[CRITERIA_LISTS[list]];
}
