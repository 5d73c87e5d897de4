import { and, asc, between, desc, eq, inArray, ne, sql } from 'drizzle-orm';

import type { Listing } from '@/domain/listing';
import type { Context } from '@/server/platform/context';

import { listingsOnSale } from './reading';
import { listings, type ListingRow } from './tables';

const SHOWN = 8;
// Ranking only the nearest weights keeps the work the same however large the market grows.
const CANDIDATES_EACH_WAY = 100;
const WEIGHT_RATIO = 2;
const LIKENESS_POINTS = {
  pieces: 3,
  variety: 2,
  shape: 2,
  treatment: 1.5,
  origin: 1,
  clarity: 0.5,
};
const POINTS_LOST_AT_WEIGHT_RATIO = 4;

/** Stones on sale of the same species, colour and growth, from half to twice the weight. */
export async function similarStones(
  ctx: Context,
  stone: ListingRow,
  viewerId: string,
): Promise<Listing[]> {
  const { species, colour, carat } = stone;
  if (!species || !colour || !carat) return [];
  const nearest = (min: number, max: number, direction: typeof asc) =>
    ctx.db
      .select({ id: listings.id })
      .from(listings)
      .where(
        and(
          sql`${listings.status} = 'active'`,
          eq(listings.species, species),
          eq(listings.colour, colour),
          eq(listings.labGrown, stone.labGrown),
          between(listings.carat, min, max),
          ne(listings.id, stone.id),
        ),
      )
      .orderBy(direction(listings.carat))
      .limit(CANDIDATES_EACH_WAY);
  const candidates = nearest(carat, carat * WEIGHT_RATIO, asc).unionAll(
    nearest(carat / WEIGHT_RATIO, carat, desc),
  );

  const shared = Object.entries(LIKENESS_POINTS).map(([name, points]) => {
    const field = name as keyof typeof LIKENESS_POINTS;
    return sql`(${listings[field]} is not distinct from ${stone[field]})::int * ${points}::float`;
  });
  const weightGap = sql`abs(ln(${listings.carat}::float / ${carat})) / ${Math.log(WEIGHT_RATIO)}`;
  const likeness = sql`${sql.join(shared, sql` + `)} - ${weightGap} * ${POINTS_LOST_AT_WEIGHT_RATIO}`;

  const likest = await ctx.db
    .select({ id: listings.id })
    .from(listings)
    .where(inArray(listings.id, candidates))
    .orderBy(desc(likeness), listings.id)
    .limit(SHOWN);
  return listingsOnSale(
    ctx,
    likest.map(({ id }) => id),
    viewerId,
  );
}
