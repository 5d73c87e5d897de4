import { and, count, desc, eq, inArray, isNull, ne, sql, type SQL } from 'drizzle-orm';

import {
  METRICS,
  NO_FIGURES,
  rankingSchema,
  type RankedPage,
  type RankedStone,
  type Ranking,
} from '@/domain/analytics';
import type { Language } from '@/domain/language';
import { isOneOf } from '@/domain/text';
import { number, object, uuid } from '@/domain/validation';
import { events } from '@/server/features/activity/tables';
import { listingsById } from '@/server/features/listings/reading';
import { listings } from '@/server/features/listings/tables';
import { stockSearch } from '@/server/features/stock/search';
import type { Context } from '@/server/platform/context';
import { readPage, toPage } from '@/server/platform/paging';
import { parse } from '@/server/platform/refusal';

import { countsAs, during, figureColumns, sellerEvents } from './counting';
import { concerns } from './insights';
import { periodOf, type Period } from './period';
import { withoutNestedLoops } from './planner';

const wholeNumber = () =>
  number().integer().min(Number.MIN_SAFE_INTEGER).max(Number.MAX_SAFE_INTEGER).required();
const position = object({ score: wholeNumber(), published: wholeNumber(), id: uuid().required() });

const PUBLISHED_MS = sql`(date_part('epoch', ${listings.publishedAt}) * 1000)::bigint`;

/** A draft has never been on sale, so it has no figures. */
export const everPublished = (sellerId: string) =>
  and(eq(listings.sellerId, sellerId), ne(listings.status, 'draft'));

/** The chosen stones, each with a score that is highest for the one that ranks first. */
function scoreStones(ctx: Context, sellerId: string, period: Period, sort: Ranking, chosen?: SQL) {
  const counted = ctx.db
    .select({ listingId: events.listingId, tally: count().as('tally') })
    .from(events)
    .where(sellerEvents(sellerId, period, [isOneOf(METRICS, sort) ? sort : 'views']))
    .groupBy(events.listingId)
    .as('counted');
  const tally = sql`coalesce(${counted.tally}, 0)`;
  const score = isOneOf(METRICS, sort)
    ? tally
    : { fewest_views: sql`-${tally}`, newest: PUBLISHED_MS, oldest: sql`-${PUBLISHED_MS}` }[sort];
  return ctx.db
    .select({
      id: listings.id,
      score: sql`${score}`.mapWith(Number).as('score'),
      published: sql`${PUBLISHED_MS}`.mapWith(Number).as('published'),
      total: sql`count(*) over ()`.mapWith(Number).as('total'),
    })
    .from(listings)
    .leftJoin(counted, eq(counted.listingId, listings.id))
    .where(and(everPublished(sellerId), chosen))
    .as('scored');
}

async function describeStones(
  ctx: Context,
  sellerId: string,
  period: Period,
  ids: string[],
): Promise<RankedStone[]> {
  const dayOfEachView = sql<
    number[] | null
  >`json_agg(${events.day} - ${period.first}::date) filter (where ${countsAs('views')})`;
  const [stones, counted] = await Promise.all([
    listingsById(ctx, ids, sellerId),
    ctx.db
      .select({ id: events.listingId, totals: figureColumns, dayOfEachView })
      .from(events)
      .where(and(inArray(events.listingId, ids), during(period)))
      .groupBy(events.listingId),
  ]);
  return ids.flatMap((id) => {
    const listing = stones.get(id);
    if (!listing) return [];
    const own = counted.find((row) => row.id === id);
    const dailyViews = period.dates.map(() => 0);
    for (const day of own?.dayOfEachView ?? []) dailyViews[day] = (dailyViews[day] ?? 0) + 1;
    return { listing, totals: own?.totals ?? NO_FIGURES, dailyViews };
  });
}

export async function rankStones(
  ctx: Context,
  sellerId: string,
  query: unknown,
  language: Language,
): Promise<RankedPage> {
  const { days, sort, insight, q = '' } = parse(rankingSchema, query);
  const { limit, after } = readPage(query, position);
  const period = periodOf(ctx, days);
  const chosen = and(
    insight && concerns(ctx, sellerId, insight),
    await stockSearch(ctx, q, language),
  );
  const scored = scoreStones(ctx, sellerId, period, sort, chosen);
  const [rows, threadsWithoutStone] = await Promise.all([
    withoutNestedLoops(ctx, ({ db }) =>
      db
        .select()
        .from(scored)
        .where(
          after &&
            sql`(${scored.score}, ${scored.published}, ${scored.id}) < (${after.score}, ${after.published}, ${after.id})`,
        )
        .orderBy(desc(scored.score), desc(scored.published), desc(scored.id))
        .limit(limit + 1),
    ),
    ctx.db.$count(
      events,
      and(sellerEvents(sellerId, period, ['threads']), isNull(events.listingId)),
    ),
  ]);
  const { items: ids, nextCursor } = toPage(
    rows,
    limit,
    ({ score, published, id }) => ({ score, published, id }),
    ({ id }) => id,
  );
  return {
    items: await describeStones(ctx, sellerId, period, ids),
    nextCursor,
    total: rows[0]?.total ?? 0,
    threadsWithoutStone,
  };
}
