import { LIST_NAMES, optionsOf, type CriteriaList } from '@/domain/finder/criteria';
import { dayOf, daysAfter } from '@/domain/finder/deadline';
import type { RequirementFields } from '@/domain/finder/types';
import { DEFAULT_CURRENCY } from '@/domain/search/filters';
import { MAX_CARAT, MIN_CARAT, type Species } from '@/domain/vocabulary';
import type { Format } from '@/utils/format';

const USUAL_DAYS_OPEN = 30;

const NUMBERS = ['caratMin', 'caratMax', 'quantity', 'budgetMin', 'budgetMax'] as const;
type Lists = Record<CriteriaList, string[]>;

/** A requirement as the form holds it, with numbers as they were typed. */
export interface RequirementValues
  extends
    Lists,
    Record<(typeof NUMBERS)[number], string>,
    Pick<RequirementFields, 'labGrown' | 'currency' | 'deadline' | 'notes'> {
  species: Species | null;
}

export const today = () => dayOf(new Date());

const eachList = (valuesOf: (list: CriteriaList) => string[]) =>
  Object.fromEntries(LIST_NAMES.map((list) => [list, valuesOf(list)])) as Lists;

export function startingValues(
  given: Partial<RequirementFields>,
  { toField }: Format,
): RequirementValues {
  return {
    ...eachList((list) => given[list] ?? []),
    species: given.species ?? null,
    caratMin: given.caratMin === MIN_CARAT ? '' : toField(given.caratMin),
    caratMax: given.caratMax === MAX_CARAT ? '' : toField(given.caratMax),
    labGrown: given.labGrown ?? false,
    quantity: toField(given.quantity ?? 1),
    budgetMin: toField(given.budgetMin),
    budgetMax: toField(given.budgetMax),
    currency: given.currency ?? DEFAULT_CURRENCY,
    deadline: daysAfter(today(), USUAL_DAYS_OPEN),
    notes: given.notes ?? '',
  };
}

export function withNumbers(values: RequirementValues, { fromField }: Format) {
  return {
    ...values,
    ...Object.fromEntries(NUMBERS.map((name) => [name, fromField(values[name])])),
  };
}

/** Drops the varieties and grades that the new species does not have. */
export function withSpecies(values: RequirementValues, species: Species | null): RequirementValues {
  if (!species) return { ...values, species };
  const fitting = eachList((list) =>
    values[list].filter((value) => optionsOf(list, [species]).includes(value)),
  );
  return { ...values, ...fitting, species };
}
