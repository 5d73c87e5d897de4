import { and, count, eq, gte, isNotNull, ne, sql, type SQL } from 'drizzle-orm';
import type { AnyPgColumn } from 'drizzle-orm/pg-core';

import { FEWEST_LIKE_STONES, INSIGHT_RULES, type PriceStanding } from '@/domain/analytics';
import type { Listing } from '@/domain/listing';
import { onSale } from '@/server/features/listings/reading';
import { listings } from '@/server/features/listings/tables';
import type { Context } from '@/server/platform/context';
import { found } from '@/server/platform/refusal';

import { bandIndexOf } from './bands';
import { countWhere } from './counting';

/** What like stones have in common. */
const KIND = sql.join(
  [
    listings.species,
    sql`coalesce(${listings.variety}, '')`,
    listings.colour,
    listings.treatment,
    bandIndexOf(listings.carat),
    listings.currency,
    listings.labGrown,
  ],
  sql`, `,
);

const isComparable = (ctx: Context) =>
  and(onSale(ctx), sql`${listings.pieces} = 1`, isNotNull(listings.askingPerCarat));

/** Other sellers' single, priced stones of the same kind as any that `own` picks out. */
function isLike(ctx: Context, sellerId: string, own: SQL | undefined) {
  const asOwn = (column: AnyPgColumn) =>
    sql`${column} = any(array(select distinct ${column} from ${listings} where ${own}))`;
  return and(
    isComparable(ctx),
    ne(listings.sellerId, sellerId),
    ...[listings.labGrown, listings.species, listings.currency].map(asOwn),
    // `is true` keeps it a look-up. As a join, each species is read again for every kind.
    sql`((${KIND}) in (select distinct ${KIND} from ${listings} where ${own})) is true`,
  );
}

/** Always a price that somebody asks, so it has no more decimals than its currency. */
const priceAt = (fraction: number) =>
  sql`percentile_disc(${fraction}::float) within group (order by ${listings.askingPerCarat})`.mapWith(
    Number,
  );

export async function readPriceStanding(
  ctx: Context,
  { id, sellerId, status, pieces, pricePerCarat }: Listing,
): Promise<PriceStanding | null> {
  if (status === 'draft' || pieces > 1) return null;
  const { likeStones, cheaper, ...spread } = found(
    await ctx.db
      .select({
        likeStones: count(),
        cheaper: countWhere(sql`${listings.askingPerCarat} < ${pricePerCarat}`),
        lowest: priceAt(0),
        lowerQuartile: priceAt(0.25),
        median: priceAt(0.5),
        upperQuartile: priceAt(0.75),
        highest: priceAt(1),
      })
      .from(listings)
      .where(isLike(ctx, sellerId, eq(listings.id, id))),
  );
  if (likeStones < FEWEST_LIKE_STONES) return { likeStones, spread: null, cheaper: null };
  return { likeStones, spread, cheaper: pricePerCarat === null ? null : cheaper };
}

/** Picks out the seller's stones that are priced well above like stones. */
export function isOverpriced(ctx: Context, sellerId: string): SQL {
  const { dearerThanTenths, overMedianPercent } = INSIGHT_RULES;
  const own = and(eq(listings.sellerId, sellerId), isComparable(ctx));
  // Sorting by one key, byte by byte, is much faster than by seven in a language's order.
  const kindName = sql`concat_ws(' ', ${KIND}) collate "C"`;
  const ceilings = ctx.db
    .select({
      kind: kindName.as('kind'),
      perCarat:
        sql`greatest(${priceAt(dearerThanTenths / 10)}, ${priceAt(0.5)} * ${100 + overMedianPercent} / 100)`.as(
          'ceiling',
        ),
    })
    .from(listings)
    .where(isLike(ctx, sellerId, own))
    .groupBy(kindName)
    .having(gte(count(), FEWEST_LIKE_STONES))
    .as('ceilings');
  const above = ctx.db
    .select({ id: listings.id })
    .from(listings)
    .innerJoin(ceilings, eq(ceilings.kind, kindName))
    .where(and(own, sql`${listings.askingPerCarat} > ${ceilings.perCarat}`));
  return sql`${listings.id} in ${above}`;
}
