import { and, count, eq, gte, isNotNull, ne, sql, type SQL } from 'drizzle-orm';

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
const isLike = (ctx: Context, sellerId: string, own: SQL | undefined) =>
  and(
    isComparable(ctx),
    ne(listings.sellerId, sellerId),
    sql`(${KIND}) in (select ${KIND} from ${listings} where ${own})`,
  );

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
  const kindName = sql`concat_ws(' ', ${KIND})`;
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
    .groupBy(KIND)
    .having(gte(count(), FEWEST_LIKE_STONES))
    .as('ceilings');
  const above = ctx.db
    .select({ id: listings.id })
    .from(listings)
    .innerJoin(ceilings, eq(ceilings.kind, kindName))
    .where(and(own, sql`${listings.askingPerCarat} > ${ceilings.perCarat}`));
  return sql`${listings.id} in ${above}`;
}
