import { sql, type SQL } from 'drizzle-orm';
import { LRUCache } from 'lru-cache';

import {
  CARAT_STOPS,
  FACETS,
  hasPriceRange,
  type Facet,
  type Filters,
} from '@/domain/search/filters';
import { filtersKey } from '@/domain/search/params';
import type { SearchCounts } from '@/domain/search/types';
import { LOTS } from '@/domain/vocabulary';
import { listings } from '@/server/features/listings/tables';
import type { Context } from '@/server/platform/context';

import { scopeOf, type Scope } from './conditions';
import { tally } from './tally';

/** The slow counts are the broadest, which everybody shares and nobody checks to the stone. */
const CACHED_ABOVE = 20_000;
const broadCounts = new LRUCache<string, SearchCounts>({ max: 500, ttl: 10_000 });

type Axis = Facet | 'carat';
const AXES: Axis[] = [...FACETS, 'carat'];

/** Counting axes that vary together in one hash table is far cheaper than a table for each. */
const BUNDLES: Axis[][] = [
  ['species', 'variety', 'colour', 'shape'],
  ['clarity', 'treatment', 'certLab'],
  ['origin', 'market'],
  ['carat', 'lot'],
];

type Row = { part: string; stones: number } & Record<Axis, string | null>;

function valueOn(axis: Axis): SQL {
  if (axis === 'lot') return sql`least(${listings.pieces}, 3)`;
  if (axis !== 'carat') return sql`${listings[axis]}`;
  return sql`width_bucket(${listings.carat}, ${sql.raw(`'{${CARAT_STOPS}}'::numeric[]`)})`;
}

function countBy(part: string, where: SQL, bundles: Axis[][] = []): SQL {
  const columns = AXES.map((axis) => {
    const value = bundles.flat().includes(axis) ? valueOn(axis) : sql`null`;
    return sql`${value}::text as ${sql.identifier(axis)}`;
  });
  const sets = bundles.map((bundle) => sql`${bundle.map(valueOn)}`);
  return sql`select ${part} as part, count(*)::int as stones, ${sql.join(columns, sql`, `)}
    from ${listings} where ${where} ${sql`group by grouping sets ${sets}`.if(sets.length > 0)}`;
}

function hiddenByPrice(scope: Scope, { currency }: Filters): SQL[] {
  const where = scope.where({ without: ['price', 'pricePerCarat'] });
  const { askingPrice } = listings;
  return [
    countBy('onRequest', sql`${where} and ${askingPrice} is null`),
    countBy(
      'otherCurrency',
      sql`${where} and ${askingPrice} is not null and ${listings.currency} <> ${currency}`,
    ),
  ];
}

async function countAfresh(ctx: Context, filters: Filters): Promise<SearchCounts> {
  const scope = await scopeOf(ctx, filters);
  const narrowed = AXES.filter((axis) => scope.conditions[axis]);
  const open = BUNDLES.map((bundle) => bundle.filter((axis) => !narrowed.includes(axis))).filter(
    (bundle) => bundle.length > 0,
  );
  // One scan serves every axis that is left open. Each narrowed one needs a wider scan of its own.
  const rows = await tally<Row>(ctx, [
    countBy('found', scope.where(), open),
    ...narrowed.map((axis) => countBy(axis, scope.where({ without: [axis] }), [[axis]])),
    countBy('otherGrowth', scope.whereGrownOtherwise),
    ...(hasPriceRange(filters) ? hiddenByPrice(scope, filters) : []),
  ]);

  const stonesIn = (part: string) =>
    rows.reduce((sum, row) => sum + (row.part === part ? row.stones : 0), 0);
  function countsOn(axis: Axis): Record<string, number> {
    const counts: Record<string, number> = {};
    for (const { [axis]: value, stones } of rows) {
      const key = axis === 'lot' ? LOTS[Number(value) - 1] : value;
      if (key) counts[key] = (counts[key] ?? 0) + stones;
    }
    return counts;
  }

  // Every bundle counts each stone once.
  const total = stonesIn('found') / Math.max(open.length, 1);
  const bars = countsOn('carat');
  const facets = Object.fromEntries(FACETS.map((facet) => [facet, countsOn(facet)]));
  return {
    total,
    facets: facets as SearchCounts['facets'],
    caratHistogram: CARAT_STOPS.map((_, index) => bars[index + 1] ?? 0),
    natural: filters.labGrown ? stonesIn('otherGrowth') : total,
    labGrown: filters.labGrown ? total : stonesIn('otherGrowth'),
    hiddenByPrice: { otherCurrency: stonesIn('otherCurrency'), onRequest: stonesIn('onRequest') },
  };
}

export async function searchCounts(ctx: Context, filters: Filters): Promise<SearchCounts> {
  const key = filtersKey(filters);
  const cached = broadCounts.get(key);
  if (cached) return cached;
  const counts = await countAfresh(ctx, filters);
  if (counts.total > CACHED_ABOVE) broadCounts.set(key, counts);
  return counts;
}
