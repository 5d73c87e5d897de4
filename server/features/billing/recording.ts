import { and, eq, lt, lte } from 'drizzle-orm';

import type { Plan, Subscription } from '@/domain/member';
import type { VerifiedPurchase } from '@/server/platform/context';
import { transaction } from '@/server/platform/database';
import { found, Refusal } from '@/server/platform/refusal';

import { settleStanding, type BillingContext } from './standing';
import { purchases } from './tables';

/** Binds a purchase to the first account that presents it. An older receipt changes nothing. */
export function recordStorePurchase(
  ctx: BillingContext,
  profileId: string,
  { purchaseId, plan, expiresAt }: VerifiedPurchase,
): Promise<Subscription | null> {
  const id = `store:${purchaseId}`;
  // An upgrade may keep the period that was already paid for.
  const isNewer = (plan === 'pro' ? lte : lt)(purchases.expiresAt, expiresAt);
  return transaction(ctx, async (tx) => {
    await tx.db.insert(purchases).values({ id, profileId, plan, expiresAt }).onConflictDoNothing();
    const bound = found(await tx.db.select().from(purchases).where(eq(purchases.id, id)));
    if (bound.profileId !== profileId) throw new Refusal(409, 'billing.refusals.purchase_taken');
    await tx.db
      .update(purchases)
      .set({ plan, expiresAt })
      .where(and(eq(purchases.id, id), isNewer));
    return settleStanding(tx, profileId);
  });
}

/** Replaces the member's invoiced plan. A time in the past ends it. */
export function recordInvoice(
  ctx: BillingContext,
  profileId: string,
  plan: Plan,
  expiresAt: Date,
): Promise<Subscription | null> {
  return transaction(ctx, async (tx) => {
    await tx.db
      .insert(purchases)
      .values({ id: `invoice:${profileId}`, profileId, plan, expiresAt })
      .onConflictDoUpdate({ target: purchases.id, set: { plan, expiresAt } });
    return settleStanding(tx, profileId);
  });
}
