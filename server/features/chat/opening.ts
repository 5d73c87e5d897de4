import { and, eq } from 'drizzle-orm';

import { notBlocked } from '@/server/features/blocking/between';
import { onSale } from '@/server/features/listings/reading';
import { listings } from '@/server/features/listings/tables';
import type { Context } from '@/server/platform/context';
import { found, notFound, Refusal } from '@/server/platform/refusal';

import { threads } from './tables';

// Unlike doing nothing on a conflict, this returns the row that was already there.
const UNCHANGED = { lastSeq: threads.lastSeq };

/** The id of a buyer's one thread about a listing. */
export async function openListingThread(
  ctx: Context,
  buyerId: string,
  listingId: string,
): Promise<string> {
  const { sellerId, threadId, isOnSale, isWelcome } = found(
    await ctx.db
      .select({
        sellerId: listings.sellerId,
        threadId: threads.id,
        isOnSale: onSale(ctx),
        isWelcome: notBlocked(listings.sellerId, buyerId),
      })
      .from(listings)
      .leftJoin(threads, and(eq(threads.listingId, listings.id), eq(threads.buyerId, buyerId)))
      .where(eq(listings.id, listingId)),
  );
  if (threadId) return threadId;
  if (sellerId === buyerId) throw new Refusal(400, 'chat.refusals.own_listing');
  if (!isOnSale) throw notFound();
  if (!isWelcome) throw new Refusal(403, 'chat.refusals.blocked');

  const opened = await ctx.db
    .insert(threads)
    .values({ buyerId, sellerId, listingId, createdAt: ctx.now() })
    .onConflictDoUpdate({ target: [threads.listingId, threads.buyerId], set: UNCHANGED })
    .returning({ id: threads.id });
  return found(opened).id;
}

/** The id of the one thread between a requirement's buyer and a seller who responded. */
export async function openThread(
  ctx: Context,
  {
    buyerId,
    sellerId,
    requirementId,
  }: { buyerId: string; sellerId: string; requirementId: string },
): Promise<string> {
  const opened = await ctx.db
    .insert(threads)
    .values({ buyerId, sellerId, requirementId, createdAt: ctx.now() })
    .onConflictDoUpdate({ target: [threads.requirementId, threads.sellerId], set: UNCHANGED })
    .returning({ id: threads.id });
  return found(opened).id;
}
