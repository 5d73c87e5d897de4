import { randomUUID } from 'node:crypto';

import { millisecondsInDay } from 'date-fns/constants';
import { and, desc, eq, inArray, like, max } from 'drizzle-orm';

import { events } from '@/server/features/activity/tables';
import { notBlocked } from '@/server/features/blocking/between';
import { openListingThread } from '@/server/features/chat/opening';
import { markRead, postMessage } from '@/server/features/chat/posting';
import { onSale } from '@/server/features/listings/reading';
import { listings } from '@/server/features/listings/tables';
import { profiles, users } from '@/server/features/members/tables';
import { saveStone } from '@/server/features/saved/shortlist';
import type { Context } from '@/server/platform/context';
import { found } from '@/server/platform/refusal';

import { seededRandom, type Random } from '../random';
import { AUDIENCE, ENQUIRIES } from './audience';
import { COMPANIES } from './companies';
import { SAMPLE_LOGINS, type SampleLogin } from './logins';
import { topUpRequirements } from './requirements';
import type { Timeline } from './timeline';

const HISTORY_DAYS = 180;
/** From Sunday. The trade keeps office hours. */
const WEEKDAY_PACE = [0.5, 0.9, 1, 1, 0.9, 0.8, 0.55];
const CHANCES = { save: 0.07, enquiry: 0.018 };
/** In a new sample, the threads of these last days are the written conversations. */
const SCRIPTED_DAYS = 5;
const ROWS_PER_INSERT = 2000;
const SAVED_BY_BUYER = 6;

/** Undefined once someone trying the app has deleted that account. */
async function sampleMember(ctx: Context, login: SampleLogin) {
  const [row] = await ctx.db
    .select()
    .from(profiles)
    .innerJoin(users, eq(users.id, profiles.id))
    .where(eq(users.email, SAMPLE_LOGINS[login]));
  return row?.profiles;
}

/** Views a day. A few stones draw a crowd, and a few go unseen. */
const appealOf = (random: Random) =>
  random.chance(0.04) ? 0.005 : Math.min(2.4, random.around(0.3, 0.9));

/** The sample's own stones. One that was added by hand keeps its true figures. */
async function stonesOf(ctx: Context, sellerId: string) {
  const rows = await ctx.db
    .select()
    .from(listings)
    .where(and(eq(listings.sellerId, sellerId), onSale(ctx), like(listings.stockNumber, 'KVG-1%')))
    .orderBy(listings.stockNumber);
  return rows.map(({ id, stockNumber, createdAt }) => ({
    listingId: id,
    listedAt: createdAt.getTime(),
    viewsADay: appealOf(seededRandom(Number(stockNumber?.slice(-4)))),
  }));
}

/** Views at random moments after `since`, more of them on weekdays and of newly listed stones. */
function inventViews(
  random: Random,
  stones: Awaited<ReturnType<typeof stonesOf>>,
  since: number,
  now: number,
) {
  return stones.flatMap(({ listingId, listedAt, viewsADay }) => {
    const views = [];
    let at = Math.max(since, listedAt);
    for (;;) {
      const novelty = 1 + 2 * Math.exp((listedAt - at) / (10 * millisecondsInDay));
      at -= (Math.log(1 - random.next()) * millisecondsInDay) / (viewsADay * novelty);
      if (at > now) return views;
      if (random.chance(WEEKDAY_PACE[new Date(at).getUTCDay()] ?? 1))
        views.push({ ...random.favour(AUDIENCE), listingId, at: new Date(at) });
    }
  });
}

/** A real thread, so that Messages agrees with the figures. */
async function enquire(
  ctx: Context,
  { buyerId, sellerId, listingId }: Record<'buyerId' | 'sellerId' | 'listingId', string>,
  [question, answer]: readonly [string, string],
): Promise<void> {
  const threadId = await openListingThread(ctx, buyerId, listingId);
  const say = (senderId: string, text: string) =>
    postMessage(ctx, senderId, { threadId, text, clientId: randomUUID(), photoUrl: null });
  const { message } = await say(buyerId, question);
  await markRead(ctx, sellerId, { threadId, seq: message.seq });
  await say(sellerId, answer);
}

async function fillShortlist(ctx: Context): Promise<void> {
  const buyer = await sampleMember(ctx, 'buyer');
  if (!buyer) return;
  const stones = await ctx.db
    .selectDistinctOn([listings.colour], { id: listings.id })
    .from(listings)
    .where(and(onSale(ctx), eq(listings.pieces, 1), eq(listings.treatment, 'none')))
    .orderBy(listings.colour, desc(listings.publishedAt))
    .limit(SAVED_BY_BUYER);
  for (const { id } of stones) await saveStone(ctx, buyer, id);
}

/** Carries the sample seller's matches, views, saves and threads on from where they stopped. */
export async function topUpActivity(timeline: Timeline): Promise<void> {
  await topUpRequirements(timeline);
  const ctx = timeline.daysAgo(0);
  const now = ctx.now().getTime();
  const sellerId = (await sampleMember(ctx, 'seller'))?.id;
  if (!sellerId) return;

  const audienceIds = AUDIENCE.map(({ actorId }) => actorId);
  const { latest } = found(
    await ctx.db
      .select({ latest: max(events.at) })
      .from(events)
      .where(and(eq(events.sellerId, sellerId), inArray(events.actorId, audienceIds))),
  );
  if (!latest) await fillShortlist(ctx);

  const since = Math.max(latest?.getTime() ?? 0, now - HISTORY_DAYS * millisecondsInDay);
  const random = seededRandom(latest ? Math.floor(since / 1000) : 1);
  const views = inventViews(random, await stonesOf(ctx, sellerId), since, now);
  const rows = views.flatMap((view) => [
    { ...view, sellerId, type: 'view' as const },
    ...(random.chance(CHANCES.save) ? [{ ...view, sellerId, type: 'save' as const }] : []),
  ]);
  for (let start = 0; start < rows.length; start += ROWS_PER_INSERT)
    await ctx.db
      .insert(events)
      .values(rows.slice(start, start + ROWS_PER_INSERT))
      .onConflictDoNothing();

  const extras = COMPANIES.filter(({ login }) => !login).map(({ companyName }) => companyName);
  const buyers = await ctx.db
    .select({ id: profiles.id })
    .from(profiles)
    .where(and(inArray(profiles.companyName, extras), notBlocked(sellerId, profiles.id)))
    .orderBy(profiles.companyName);
  for (const { listingId, at } of views) {
    const daysAgo = (now - at.getTime()) / millisecondsInDay;
    const isScripted = !latest && daysAgo < SCRIPTED_DAYS;
    if (isScripted || buyers.length === 0 || !random.chance(CHANCES.enquiry)) continue;
    await enquire(
      timeline.daysAgo(daysAgo),
      { buyerId: random.pick(buyers).id, sellerId, listingId },
      random.pick(ENQUIRIES),
    );
  }
}
