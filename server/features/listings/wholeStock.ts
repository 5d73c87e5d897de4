import { and, eq } from 'drizzle-orm';

import type { PauseReason } from '@/domain/listing';
import type { Context } from '@/server/platform/context';

import { listings } from './tables';
import { listingsOffered } from './writing';

type StockContext = Pick<Context, 'db' | 'jobs' | 'now'>;

/** Takes all of a seller's active listings off sale, and says how many there were. */
export async function pauseStock(
  tx: StockContext,
  sellerId: string,
  pausedReason: PauseReason,
): Promise<number> {
  const { rowCount } = await tx.db
    .update(listings)
    .set({ status: 'paused', pausedReason, updatedAt: tx.now() })
    .where(and(eq(listings.sellerId, sellerId), eq(listings.status, 'active')));
  return rowCount ?? 0;
}

/** Puts back on sale the listings that were paused for this reason, and no others. */
export async function restoreStock(
  tx: StockContext,
  sellerId: string,
  pausedReason: PauseReason,
): Promise<void> {
  const restored = await tx.db
    .update(listings)
    .set({ status: 'active', pausedReason: null, updatedAt: tx.now() })
    .where(and(eq(listings.sellerId, sellerId), eq(listings.pausedReason, pausedReason)))
    .returning({ id: listings.id });
  if (restored.length > 0)
    await listingsOffered.add(tx, { listingIds: restored.map(({ id }) => id) });
}
