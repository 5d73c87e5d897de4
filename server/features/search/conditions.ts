import {
  and,
  eq,
  gt,
  gte,
  inArray,
  isNull,
  lte,
  notInArray,
  or,
  sql,
  type SQL,
  type SQLWrapper,
} from 'drizzle-orm';

import { GROUPS, valuesOf, type Group } from '@/domain/search/criteria';
import {
  DEFAULT_CURRENCY,
  DEFAULT_TOLERANCE_MM,
  FACETS,
  type Facet,
  type Filters,
  type ListFilter,
} from '@/domain/search/filters';
import { COUNTRIES_WITHIN, LABS } from '@/domain/vocabulary';
import { justLapsedSellerIds } from '@/server/features/listings/reading';
import { listings } from '@/server/features/listings/tables';
import { codeOf, TRAITS } from '@/server/features/listings/traits';
import type { Context } from '@/server/platform/context';

import { activeHoldingWords, holdingWords } from './words';

type Conditions = Partial<Record<Group, SQL>>;

/** Asks whether a listing's value is one of these. */
type Among = (list: ListFilter, values: string[]) => SQL;

/** For pages, where PostgreSQL needs the columns' statistics to choose an index. */
const byColumn: Among = (list, values) => {
  if (list === 'lot') {
    const [one, two] = [eq(listings.pieces, 1), eq(listings.pieces, 2)];
    const lots = values.map((lot) => ({ single: one, pair: two })[lot] ?? gt(listings.pieces, 2));
    return sql`${or(...lots)}`;
  }
  return inArray(list === 'locality' ? listings.namedLocality : listings[list], values);
};

/** For counts, which read the narrow index of traits. */
export const byTraits: Among = (list, values) => {
  if (list === 'species') return byColumn(list, values);
  const codes = values.map((value) => codeOf(list, value));
  return sql.raw(`get_byte(traits, ${TRAITS.indexOf(list)}) in (${codes})`);
};

function facetCondition(filters: Filters, facet: Facet, among: Among): SQL | undefined {
  function anyOf(side: '' | 'Not') {
    const localities = (facet === 'origin' && filters[`locality${side}`]) || [];
    const values = [
      ...valuesOf(filters, `${facet}${side}`),
      ...localities.flatMap((locality) => COUNTRIES_WITHIN[locality]),
    ];
    return or(
      values.length > 0 ? among(facet, values) : undefined,
      localities.length > 0 ? among('locality', localities) : undefined,
    );
  }
  const excluded = anyOf('Not');
  const whole = facet === 'variety' && filters.anyVarietyOf;
  return and(
    whole ? or(anyOf(''), among('species', whole)) : anyOf(''),
    excluded && sql`(${excluded}) is not true`,
  );
}

const within = (value: SQLWrapper, min?: number, max?: number) =>
  and(
    min === undefined ? undefined : gte(value, min),
    max === undefined ? undefined : lte(value, max),
  );

function sizeCondition(filters: Filters): SQL | undefined {
  const { lengthMm, widthMm, depthMm, toleranceMm = DEFAULT_TOLERANCE_MM } = filters;
  const near = (side: SQLWrapper, mm?: number) =>
    mm
      ? sql`${side} between ${mm}::numeric - ${toleranceMm} and ${mm}::numeric + ${toleranceMm}`
      : undefined;
  const isTurned = lengthMm && widthMm && lengthMm < widthMm;
  return and(
    near(listings.longSideMm, isTurned ? widthMm : lengthMm),
    near(listings.shortSideMm, isTurned ? lengthMm : widthMm),
    near(listings.depthMm, depthMm),
  );
}

function whether(wanted: boolean | undefined, condition: SQL): SQL | undefined {
  if (wanted === undefined) return undefined;
  return wanted ? condition : sql`(${condition}) is not true`;
}

function conditionsOf(filters: Filters, among: Among): Conditions {
  const { currency = DEFAULT_CURRENCY, labGrown, priceOnRequest, sellerId } = filters;
  const inCurrency = (range?: SQL) => range && and(eq(listings.currency, currency), range);
  return {
    ...Object.fromEntries(FACETS.map((facet) => [facet, facetCondition(filters, facet, among)])),
    carat: within(listings.carat, filters.caratMin, filters.caratMax),
    price: inCurrency(within(listings.askingPrice, filters.priceMin, filters.priceMax)),
    pricePerCarat: inCurrency(
      within(listings.askingPerCarat, filters.pricePerCaratMin, filters.pricePerCaratMax),
    ),
    size: sizeCondition(filters),
    labGrown: labGrown === undefined ? undefined : eq(listings.labGrown, labGrown),
    certified: whether(filters.certified, among('certLab', [...LABS])),
    priceOnRequest: whether(priceOnRequest, isNull(listings.askingPrice)),
    sellerId: sellerId ? eq(listings.sellerId, sellerId) : undefined,
  };
}

/** Exactly what `filters` ask, of listings in any status, natural or not. */
export async function matchingFilters(ctx: Context, filters: Filters): Promise<SQL | undefined> {
  return and(
    ...Object.values(conditionsOf(filters, byColumn)),
    await holdingWords(ctx, filters.text),
  );
}

/** A buyer's search among the stones on sale. */
export interface Scope {
  conditions: Conditions;
  /** The groups that narrow it, which always include `labGrown`. */
  groups: Group[];
  where(options?: { without: readonly Group[] }): SQL;
  /** The same search among lab-grown stones, or among natural ones if it asked for lab-grown. */
  whereGrownOtherwise: SQL;
}

export async function scopeOf(ctx: Context, filters: Filters, among = byColumn): Promise<Scope> {
  // Read first and not as a subquery, which would cost every row a look-up in an empty list.
  const lapsed = await justLapsedSellerIds(ctx);
  const conditions = {
    ...conditionsOf({ ...filters, labGrown: filters.labGrown ?? false }, among),
    text: await activeHoldingWords(ctx, filters.text),
  };
  const groups = GROUPS.filter((group) => conditions[group]);
  const where: Scope['where'] = ({ without } = { without: [] }) =>
    sql`${listings.status} = 'active' and ${and(
      notInArray(listings.sellerId, lapsed),
      ...groups.filter((group) => !without.includes(group)).map((group) => conditions[group]),
    )}`;
  const whereGrownOtherwise = sql`${where({ without: ['labGrown'] })} and not ${conditions.labGrown}`;
  return { conditions, groups, where, whereGrownOtherwise };
}
