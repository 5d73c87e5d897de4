import { and, eq } from 'drizzle-orm';

import type { Decision } from '@/domain/finder/lifecycle';
import type { Profile } from '@/domain/member';
import { recordEvent } from '@/server/features/activity/recording';
import { openThread } from '@/server/features/chat/opening';
import { onSale } from '@/server/features/listings/reading';
import { listings } from '@/server/features/listings/tables';
import { notify } from '@/server/features/notifications/notify';
import type { Context } from '@/server/platform/context';
import { transaction } from '@/server/platform/database';
import { Refusal } from '@/server/platform/refusal';

import { assertMove, lockResponse } from './moves';
import { responses, type ResponseRow } from './tables';

async function startDeal(
  tx: Context,
  buyer: Profile,
  { sellerId, requirementId, listingId }: ResponseRow,
): Promise<void> {
  if (listingId && !(await tx.db.$count(listings, and(eq(listings.id, listingId), onSale(tx)))))
    throw new Refusal(409, 'finder.refusals.stone_unavailable');
  const threadId = await openThread(tx, { buyerId: buyer.id, sellerId, requirementId });
  await recordEvent(tx, buyer, { type: 'message', sellerId, threadId, listingId, requirementId });
}

/** Accepts or declines the version of a response that the buyer saw. A repeat changes nothing. */
export function decide(
  ctx: Context,
  buyer: Profile,
  id: string,
  { decision, version }: { decision: Decision; version: number },
): Promise<void> {
  return transaction(ctx, async (tx) => {
    const exchange = await lockResponse(tx, id, { buyerId: buyer.id });
    const { response } = exchange;
    if (response.version !== version) throw new Refusal(409, 'finder.refusals.response_changed');
    if (response.status === decision) return;
    assertMove(tx, exchange, decision);

    if (decision === 'accepted') await startDeal(tx, buyer, response);
    await tx.db
      .update(responses)
      .set({ status: decision, updatedAt: tx.now() })
      .where(eq(responses.id, id));
    const { sellerId, requirementId } = response;
    await notify(tx, sellerId, { kind: decision, requirementId }, buyer.id);
  });
}

/** Opens the thread that accepting would, so that the buyer can ask first. */
export function discuss(ctx: Context, buyerId: string, id: string): Promise<void> {
  return transaction(ctx, async (tx) => {
    const { sellerId, requirementId } = (await lockResponse(tx, id, { buyerId })).response;
    await openThread(tx, { buyerId, sellerId, requirementId });
  });
}
