import {
  DEFAULT_CURRENCY,
  DEFAULT_TOLERANCE_MM,
  FACETS,
  FLAGS,
  LIST_FILTERS,
  RANGES,
  withNoChosenVariety,
  type Choice,
  type Filters,
  type Flag,
  type ListFilter,
  type RangeFilter,
} from './filters';
import { isOneOf } from '../text';

/** The filters that a buyer thinks of as one, and drops together: "Any origin". */
export const GROUPS = [...FACETS, ...RANGES, 'size', ...FLAGS, 'sellerId', 'text'] as const;
export type Group = (typeof GROUPS)[number];

type ChoiceCriterion = {
  [List in ListFilter]: { kind: 'choice'; list: List; value: Choice<List>; excluded: boolean };
}[ListFilter];

/** One thing that a search asks for, which is one chip. */
export type Criterion =
  | ChoiceCriterion
  | { kind: 'range'; range: RangeFilter; min?: number; max?: number; currency: string }
  | { kind: 'size'; lengthMm?: number; widthMm?: number; depthMm?: number; toleranceMm: number }
  | { kind: 'flag'; flag: Flag; value: boolean }
  | { kind: 'sellerId'; sellerId: string }
  | { kind: 'text'; text: string };

export type ListKey = ListFilter | `${ListFilter}Not`;

export const valuesOf = (filters: Filters, key: ListKey): string[] => filters[key] ?? [];

/** Leaves out whatever asks for nothing, so that equal searches are equal objects. */
export function tidyFilters(filters: Filters): Filters {
  const { anyVarietyOf = [], species, variety } = filters;
  const whole = variety?.length ? anyVarietyOf.filter((one) => species?.includes(one)) : [];
  const asked = Object.entries({
    ...filters,
    anyVarietyOf: withNoChosenVariety(whole, filters),
  }).filter(([key, value]) => String(value ?? '') !== '' && !(key === 'labGrown' && !value));
  return Object.fromEntries(asked);
}

function keysOf(group: Group): (keyof Filters)[] {
  if (group === 'origin') return ['origin', 'originNot', 'locality', 'localityNot'];
  if (group === 'variety') return ['variety', 'varietyNot', 'anyVarietyOf'];
  if (group === 'size') return ['lengthMm', 'widthMm', 'depthMm', 'toleranceMm'];
  if (isOneOf(FACETS, group)) return [group, `${group}Not`];
  return isOneOf(RANGES, group) ? [`${group}Min`, `${group}Max`] : [group];
}

export function withoutGroup(filters: Filters, group: Group): Filters {
  const keys = keysOf(group);
  return Object.fromEntries(Object.entries(filters).filter(([key]) => !isOneOf(keys, key)));
}

function choicesOf(filters: Filters, list: ListFilter): ChoiceCriterion[] {
  const among = (key: ListKey) =>
    valuesOf(filters, key).map(
      (value) => ({ kind: 'choice', list, value, excluded: key !== list }) as ChoiceCriterion,
    );
  return [...among(list), ...among(`${list}Not`)];
}

export function criteriaOf(filters: Filters): Criterion[] {
  const tidy = tidyFilters(filters);
  const { lengthMm, widthMm, depthMm, toleranceMm = DEFAULT_TOLERANCE_MM } = tidy;
  const { currency = DEFAULT_CURRENCY, sellerId, text } = tidy;
  const criteria: Criterion[] = LIST_FILTERS.flatMap((list) => choicesOf(tidy, list));
  for (const range of RANGES) {
    const [min, max] = [tidy[`${range}Min`], tidy[`${range}Max`]];
    if ((min ?? max) !== undefined) criteria.push({ kind: 'range', range, min, max, currency });
  }
  if (lengthMm ?? widthMm ?? depthMm)
    criteria.push({ kind: 'size', lengthMm, widthMm, depthMm, toleranceMm });
  for (const flag of FLAGS) {
    const value = tidy[flag];
    if (value !== undefined) criteria.push({ kind: 'flag', flag, value });
  }
  if (sellerId) criteria.push({ kind: 'sellerId', sellerId });
  if (text) criteria.push({ kind: 'text', text });
  return criteria;
}

function withoutValues(filters: Filters, list: ListFilter, values: string[]): Filters {
  const rest = (key: ListKey) => valuesOf(filters, key).filter((one) => !values.includes(one));
  return tidyFilters({ ...filters, [list]: rest(list), [`${list}Not`]: rest(`${list}Not`) });
}

export function withoutCriterion(filters: Filters, criterion: Criterion): Filters {
  switch (criterion.kind) {
    case 'choice':
      return withoutValues(filters, criterion.list, [criterion.value]);
    case 'range':
      return withoutGroup(filters, criterion.range);
    case 'flag':
      return withoutGroup(filters, criterion.flag);
    default:
      return withoutGroup(filters, criterion.kind);
  }
}

/** Lists and words add up. A range, a size or a flag in `added` takes the place of the earlier one. */
export function mergeFilters(earlier: Filters, added: Filters): Filters {
  const replaced = [...RANGES, 'size' as const].filter((group) =>
    keysOf(group).some((key) => added[key] !== undefined),
  );
  // An amount that was given in one currency must not be taken for the same amount in another.
  if (added.currency && earlier.currency && added.currency !== earlier.currency)
    replaced.push('price', 'pricePerCarat');

  const merged = { ...replaced.reduce(withoutGroup, earlier), ...added };
  for (const list of LIST_FILTERS) {
    const keys = [list, `${list}Not`] as const;
    const named = keys.flatMap((key) => valuesOf(added, key));
    for (const key of keys) {
      const kept = valuesOf(earlier, key).filter((value) => !named.includes(value));
      Object.assign(merged, { [key]: [...kept, ...valuesOf(added, key)] });
    }
  }
  const words = [earlier.text, added.text].flatMap((text) => text?.split(' ') ?? []);
  return tidyFilters({ ...merged, text: [...new Set(words)].join(' ') });
}

export function toggleChoice(filters: Filters, list: ListFilter, value: string): Filters {
  return valuesOf(filters, list).includes(value)
    ? withoutValues(filters, list, [value])
    : mergeFilters(filters, { [list]: [value] });
}
