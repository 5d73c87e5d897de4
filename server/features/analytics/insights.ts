import { and, count, eq, gte, inArray, isNotNull, lt, notInArray, type SQL } from 'drizzle-orm';

import { INSIGHT_RULES, type StoneInsight, type StoneInsights } from '@/domain/analytics';
import { events } from '@/server/features/activity/tables';
import { onSale } from '@/server/features/listings/reading';
import { listings } from '@/server/features/listings/tables';
import type { Context } from '@/server/platform/context';

import { countsAs, sellerEvents } from './counting';
import { isOverpriced } from './likeStones';
import { periodOf } from './period';
import { withoutNestedLoops } from './planner';

/** The seller's stones that an insight is about. Its count and its list both come from here. */
export function concerns(ctx: Context, sellerId: string, insight: StoneInsight): SQL | undefined {
  const recently = periodOf(ctx, INSIGHT_RULES.recentDays);
  const stonesWith = (happenings: SQL | undefined) =>
    ctx.db
      .select({ id: events.listingId })
      .from(events)
      .where(and(happenings, isNotNull(events.listingId)))
      .groupBy(events.listingId);
  const viewed = () => stonesWith(sellerEvents(sellerId, recently, ['views']));
  const askedAbout = () => stonesWith(and(eq(events.sellerId, sellerId), countsAs('threads')));

  const rules = {
    unasked: () =>
      and(
        inArray(listings.id, viewed().having(gte(count(), INSIGHT_RULES.unaskedViews))),
        notInArray(listings.id, askedAbout()),
      ),
    unseen: () =>
      and(lt(listings.publishedAt, new Date(recently.first)), notInArray(listings.id, viewed())),
    overpriced: () => isOverpriced(ctx, sellerId),
  };
  return and(eq(listings.sellerId, sellerId), onSale(ctx), rules[insight]());
}

export async function readInsights(ctx: Context, sellerId: string): Promise<StoneInsights> {
  const countOf = (insight: StoneInsight) =>
    withoutNestedLoops(ctx, ({ db }) => db.$count(listings, concerns(ctx, sellerId, insight)));
  const [unasked, overpriced, unseen] = await Promise.all([
    countOf('unasked'),
    countOf('overpriced'),
    countOf('unseen'),
  ]);
  return { unasked, overpriced, unseen };
}
