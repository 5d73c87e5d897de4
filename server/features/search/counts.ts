import { and, inArray, sql, type SQL } from 'drizzle-orm';
import { LRUCache } from 'lru-cache';

import { CARAT_STOPS, CHOICES, FACETS, type Facet, type Filters } from '@/domain/search/filters';
import { filtersKey } from '@/domain/search/params';
import type { SearchCounts } from '@/domain/search/types';
import { SPECIES } from '@/domain/vocabulary';
import { listings } from '@/server/features/listings/tables';
import { TRAITS, type Trait } from '@/server/features/listings/traits';
import type { Context } from '@/server/platform/context';

import { byTraits, scopeOf, type Scope } from './conditions';
import { soleFailure } from './soleFailure';
import { tally } from './tally';

/** The slow counts are the broadest, which everybody shares and nobody checks to the stone. */
const CACHED_ABOVE = 20_000;
const broadCounts = new LRUCache<string, SearchCounts>({ max: 500, ttl: 10_000 });

/** Stones that the search finds, or that it would find but for the one filter that is named. */
type Heap = { name: string; stones: number; traits?: Buffer | null };

const COUNTED_WITHIN_SPECIES = [...FACETS.filter((facet) => facet !== 'species'), 'carat' as const];

/** One pass over the chosen species serves every facet. */
function withinSpecies(scope: Scope, { currency }: Filters): SQL {
  const { conditions } = scope;
  const whyHidden = sql`case when ${listings.askingPrice} is null then 'onRequest'
    when ${listings.currency} <> ${currency} then 'otherCurrency' end`;
  const tests = [
    ...COUNTED_WITHIN_SPECIES.map((trait) => ({ name: sql`${trait}`, passes: conditions[trait] })),
    { name: whyHidden, passes: and(conditions.price, conditions.pricePerCarat) },
  ];
  return sql`select name, count(*)::int as stones, string_agg(traits, '') as traits from (
      select traits, ${soleFailure(tests)} as name from ${listings}
      where ${scope.where({ without: [...COUNTED_WITHIN_SPECIES, 'price', 'pricePerCarat'] })}
    ) stone where name is not null group by name`;
}

function otherSpecies(scope: Scope, { species = SPECIES, speciesNot = [] }: Filters): SQL {
  // Naming each of them lets the index skip to the carat range within it.
  const others = SPECIES.filter((one) => !species.includes(one) || speciesNot.includes(one));
  return sql`select ${listings.species} as name, count(*)::int as stones from ${listings}
    where ${scope.where({ without: ['species'] })} and ${inArray(listings.species, others)} group by 1`;
}

const grownOtherwise = (scope: Scope) =>
  sql`select 'grownOtherwise', count(*)::int, null from ${listings} where ${scope.whereGrownOtherwise}`;

/** How many stones have each code of a trait, were it not filtered by. The first is for code 1. */
function countCodes(heaps: Heap[], trait: Trait): number[] {
  const counts = new Uint32Array(256);
  for (const { name, traits } of heaps) {
    if (!traits || (name !== 'found' && name !== trait)) continue;
    for (let at = TRAITS.indexOf(trait); at < traits.length; at += TRAITS.length) {
      const code = traits[at] ?? 0;
      counts[code] = (counts[code] ?? 0) + 1;
    }
  }
  return [...counts.subarray(1)];
}

async function countAfresh(ctx: Context, filters: Filters): Promise<SearchCounts> {
  const scope = await scopeOf(ctx, filters, byTraits);
  // Sent apart, so that PostgreSQL can spread the wide scan of other species over its workers.
  const [own, others] = await Promise.all([
    tally<Heap>(ctx, [withinSpecies(scope, filters), grownOtherwise(scope)]),
    scope.conditions.species ? tally<Heap>(ctx, [otherSpecies(scope, filters)]) : [],
  ]);
  const heaps = [...own, ...others];
  const stonesIn = (name: string) => heaps.find((heap) => heap.name === name)?.stones ?? 0;

  function countsOf(facet: Facet): Record<string, number> {
    const counts = countCodes(heaps, facet);
    const entries = CHOICES[facet].map((value, index) => [
      value,
      counts[index] || (facet === 'species' && stonesIn(value)),
    ]);
    return Object.fromEntries(entries.filter(([, stones]) => stones));
  }

  const [total, otherTotal] = [stonesIn('found'), stonesIn('grownOtherwise')];
  const facets = Object.fromEntries(FACETS.map((facet) => [facet, countsOf(facet)]));
  return {
    total,
    facets: facets as SearchCounts['facets'],
    caratHistogram: countCodes(heaps, 'carat').slice(0, CARAT_STOPS.length),
    natural: filters.labGrown ? otherTotal : total,
    labGrown: filters.labGrown ? total : otherTotal,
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
