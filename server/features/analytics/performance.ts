import { and, eq, type SQL } from 'drizzle-orm';

import { NO_FIGURES, type Performance, type PeriodFigures, type Scope } from '@/domain/analytics';
import { events } from '@/server/features/activity/tables';
import { listings } from '@/server/features/listings/tables';
import type { Context } from '@/server/platform/context';
import { found } from '@/server/platform/refusal';

import { during, figureColumns, sumFigures } from './counting';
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
  const bothPeriods = periodOf(ctx, days * 2);
  const rows = await ctx.db
    .select({ day: events.day, figures: figureColumns })
    .from(events)
    .where(and(await eventsOf(ctx, sellerId, listingId), during(bothPeriods)))
    .groupBy(events.day);
  const figuresOn = new Map(rows.map(({ day, figures }) => [day, figures]));
  const points = bothPeriods.dates.map((date) => ({
    date,
    ...(figuresOn.get(date) ?? NO_FIGURES),
  }));
  return { ...withTotals(points.slice(days)), previous: withTotals(points.slice(0, days)) };
}
