import { differenceInHours, subHours } from 'date-fns';
import { and, gt, inArray, lt, max, sql } from 'drizzle-orm';

import { daysAfter } from '@/domain/finder/deadline';
import { events } from '@/server/features/activity/tables';
import { requirements } from '@/server/features/finder/tables';
import { listings } from '@/server/features/listings/tables';
import { suits } from '@/server/features/matching/rule';
import { profiles } from '@/server/features/members/tables';
import { notices } from '@/server/features/notifications/tables';
import { openedRequirements } from '@/server/features/offers/tables';
import type { Context } from '@/server/platform/context';
import { found } from '@/server/platform/refusal';

import { seededRandom } from '../random';
import { COMPANIES } from './companies';
import type { Cast } from './members';
import { seedOffers } from './offers';
import type { Timeline } from './timeline';
import { inventWant } from './wants';

const HISTORY_DAYS = 180;
const POSTS_A_DAY = 3.4;
const MAIN_MARKETS = ['US', 'FR', 'GB', 'HK'];
const OTHER_MARKETS = ['CH', 'JP', 'AE', 'DE'];

/** What the matching jobs would have left: each match when its second side came, its notice read. */
async function backdateMatches(ctx: Context, postedAfter: Date): Promise<void> {
  const pairs = sql`from ${listings} join ${requirements} on ${and(
    suits(ctx, requirements),
    gt(requirements.createdAt, postedAfter),
    lt(listings.publishedAt, requirements.closesAt),
  )}`;
  const at = sql`greatest(${requirements.createdAt}, ${listings.publishedAt})`;
  await ctx.db.execute(sql`
    insert into ${events} (type, seller_id, listing_id, requirement_id, actor_id, at)
    select 'match', seller_id, ${listings.id}, ${requirements.id}, buyer_id, ${at} ${pairs}
    on conflict do nothing`);
  await ctx.db.execute(sql`
    insert into ${notices} (profile_id, sender_id, subject, created_at, read_at)
    select seller_id, buyer_id,
      jsonb_build_object('kind', 'match', 'requirementId', ${requirements.id}), min(${at}), min(${at})
    ${pairs} group by seller_id, ${requirements.id}
    on conflict do nothing`);
}

/** The market's background demand, from its newest requirement up to today. */
export async function topUpRequirements(timeline: Timeline): Promise<void> {
  const ctx = timeline.daysAgo(0);
  const extras = COMPANIES.filter(({ login }) => !login).map(({ companyName }) => companyName);
  const buyers = await ctx.db.select().from(profiles).where(inArray(profiles.companyName, extras));
  const buyerIds = buyers.map(({ id }) => id);
  const { newest } = found(
    await ctx.db
      .select({ newest: max(requirements.createdAt) })
      .from(requirements)
      .where(inArray(requirements.buyerId, buyerIds)),
  );
  const gap = Math.min(HISTORY_DAYS, newest ? differenceInHours(ctx.now(), newest) / 24 : Infinity);
  if (gap < 1) return;
  const random = seededRandom(newest ? Math.floor(newest.getTime() / 1000) : 7);

  const rows = Array.from({ length: Math.round(gap * POSTS_A_DAY) }, () => {
    // The power makes demand grow gently towards today.
    const createdAt = timeline.daysAgo(gap * random.next() ** 1.1).now();
    const deadline = daysAfter(
      createdAt.toISOString().slice(0, 10),
      random.pick([7, 14, 21, 30, 30, 45]),
    );
    const closesAt = new Date(daysAfter(deadline, 1));
    const markets = random.chance(0.86) ? MAIN_MARKETS : OTHER_MARKETS;
    const ending = random.favour(['expired', 'fulfilled', 'closed'] as const);
    return {
      ...inventWant(random),
      ...{ createdAt, deadline, closesAt, timeZone: 'UTC' },
      buyerId: random.pick(buyers.filter(({ country }) => markets.includes(country))).id,
      status: closesAt > ctx.now() ? ('open' as const) : ending,
    };
  });
  await ctx.db.insert(requirements).values(rows);
  await backdateMatches(ctx, timeline.daysAgo(gap).now());
}

export async function seedRequirements(timeline: Timeline, cast: Cast): Promise<void> {
  await topUpRequirements(timeline);
  await seedOffers(timeline, cast);
  const { db, now } = timeline.daysAgo(0);
  const lastVisit = subHours(now(), 36);
  await db.update(notices).set({ readAt: now() }).where(lt(notices.createdAt, lastVisit));
  await db.execute(sql`
    insert into ${openedRequirements} (seller_id, requirement_id)
    select ${cast.login('seller').id}, id from ${requirements}
    where ${lt(requirements.createdAt, lastVisit)}`);
}
