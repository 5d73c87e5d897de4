import { tidyFilters } from './criteria';
import {
  CHOICES,
  DEFAULT_CURRENCY,
  hasPriceRange,
  LIST_FILTERS,
  MAX_MM,
  RANGES,
  SORTS,
  type Filters,
  type Sort,
} from './filters';
import { LIMITS } from '../limits';
import { MAX_AMOUNT } from '../money';
import { isOneOf } from '../text';
import {
  boolean,
  check,
  currency,
  decimal,
  keyList,
  object,
  problem,
  text,
  uuid,
  type Checked,
  type Problems,
  type Schema,
} from '../validation';
import { MAX_CARAT } from '../vocabulary';

type Params = Record<string, unknown>;

const carat = decimal(2).min(0).max(MAX_CARAT);
const price = decimal(3).min(0).max(MAX_AMOUNT);
const millimetres = decimal(2).max(MAX_MM);

const LISTS = new Map<string, Schema>(
  LIST_FILTERS.flatMap((list) => [list, `${list}Not`].map((key) => [key, keyList(CHOICES[list])])),
).set('anyVarietyOf', keyList(CHOICES.species));

const FIELDS = new Map<string, Schema>([
  ...LISTS,
  ...Object.entries({
    caratMin: carat,
    caratMax: carat,
    priceMin: price,
    priceMax: price,
    pricePerCaratMin: price,
    pricePerCaratMax: price,
    currency: currency(),
    lengthMm: millimetres.positive(),
    widthMm: millimetres.positive(),
    depthMm: millimetres.positive(),
    toleranceMm: millimetres.min(0),
    labGrown: boolean(),
    certified: boolean(),
    priceOnRequest: boolean(),
    sellerId: uuid(),
    text: text(LIMITS.searchLength),
  }),
]);

/** A list comes with commas, as a repeated parameter, or as a JSON array. */
function asList(value: unknown): unknown[] {
  const split = (one: unknown) => (typeof one === 'string' ? (one.match(/[^,\s]+/g) ?? []) : [one]);
  return [value].flat().flatMap(split);
}

/** Given twice, a number must be refused, where yup would quietly take the first. */
const asOne = (value: unknown) => (Array.isArray(value) ? {} : value);

function conflictsIn(filters: Filters): Problems {
  const problems: Problems = {};
  for (const range of RANGES) {
    if ((filters[`${range}Min`] ?? 0) > (filters[`${range}Max`] ?? Infinity))
      problems[`${range}Max`] = problem('problems.rangeReversed');
  }
  if (hasPriceRange(filters) && !filters.currency)
    problems.currency = problem('search.problems.currencyRequired');
  return problems;
}

/** Reads filters from a query or a JSON object, or names each one that is malformed. */
export function checkFilters(params: Params): Checked<Filters> {
  // A search gives few of the forty fields, and yup takes as long over an absent one.
  const given = [...FIELDS].filter(([key]) => (params[key] ?? '') !== '');
  const values = given.map(([key]) => [
    key,
    LISTS.has(key) ? asList(params[key]) : asOne(params[key]),
  ]);
  const checked = check(object(Object.fromEntries(given)), Object.fromEntries(values));
  if (!checked.ok) return checked;
  const filters = tidyFilters(checked.value);
  const problems = conflictsIn(filters);
  return Object.keys(problems).length > 0 ? { ok: false, problems } : { ok: true, value: filters };
}

/** For a screen's own address, where a damaged link should still open with what can be read. */
export function filtersFromParams(params: Params): Filters {
  const checked = checkFilters(params);
  if (checked.ok) return checked.value;
  const { problems } = checked;
  if (problems.body) return {};
  const sound = Object.fromEntries(Object.entries(params).filter(([key]) => !(key in problems)));
  return filtersFromParams(problems.currency ? { ...sound, currency: DEFAULT_CURRENCY } : sound);
}

export function sortFromParams({ sort }: Params): Sort {
  return isOneOf(SORTS, sort) ? sort : 'newest';
}

export function filtersToParams(filters: Filters): Record<string, string> {
  const entries = Object.entries(tidyFilters(filters));
  return Object.fromEntries(entries.map(([key, value]) => [key, String(value)]));
}

/** The same text for the same search, in whatever order it was put together. */
export function filtersKey(filters: Filters): string {
  const currency = hasPriceRange(filters) ? filters.currency : undefined;
  const parts = Object.entries(tidyFilters({ ...filters, currency })).map(
    ([key, value]) => `${key}=${JSON.stringify([value].flat().sort())}`,
  );
  return parts.sort().join('&');
}
