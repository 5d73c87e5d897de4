import { and, eq, sql, type SQL } from 'drizzle-orm';

import type { Metric, Performance, PeriodFigures, Scope } from '@/domain/analytics';
import { events } from '@/server/features/activity/tables';
import { listings } from '@/server/features/listings/tables';
import type { Context } from '@/server/platform/context';
import { found } from '@/server/platform/refusal';

import { countsAs, forEachMetric, sumFigures } from './counting';
import { periodOf } from './period';

export const ownListing = (sellerId: string, listingId: string) =>
  and(eq(listings.id, listingId), eq(listings.sellerId, sellerId));

/** Another seller's stone is a 404. */
async function eventsOf(ctx: Context, sellerId: string, listingId?: string): Promise<SQL> {
  if (!listingId) return eq(events.sellerId, sellerId);
  const own = ownListing(sellerId, listingId);
  found(await ctx.db.select({ id: listings.id }).from(listings).where(own));
  return eq(events.listingId, listingId);
}

const withTotals = (series: PeriodFigures['series']) => ({ totals: sumFigures(series), series });

export async function readPerformance(
  ctx: Context,
  sellerId: string,
  { days, listingId }: Scope,
): Promise<Performance> {
  const counted = await eventsOf(ctx, sellerId, listingId);
  const date = sql<string>`period.date`;
  // A plain count of each day and type is over twice as fast as grouping the same index entries.
  const countOf = (metric: Metric) =>
    ctx.db.$count(events, and(counted, countsAs(metric), eq(events.day, date)));
  const points = await ctx.db
    .select({ date, ...forEachMetric(countOf) })
    .from(sql`unnest(${sql.param(periodOf(ctx, days * 2).dates)}::date[]) as period(date)`)
    .orderBy(date);
  return { ...withTotals(points.slice(days)), previous: withTotals(points.slice(0, days)) };
}
