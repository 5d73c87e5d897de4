import { and, desc, eq, exists, gt, lte, ne, not, or, sql } from 'drizzle-orm';

import type { Subscription } from '@/domain/member';
import { listings } from '@/server/features/listings/tables';
import { pauseStock, restoreStock } from '@/server/features/listings/wholeStock';
import { presentSubscription } from '@/server/features/members/present';
import { accessChanged } from '@/server/features/members/sessions';
import { profiles, subscriptions } from '@/server/features/members/tables';
import { notify } from '@/server/features/notifications/notify';
import type { Context } from '@/server/platform/context';
import { transaction } from '@/server/platform/database';

import { purchases } from './tables';

/** Little enough for the operator's commands to have without a running server. */
export type BillingContext = Pick<Context, 'db' | 'jobs' | 'now'>;

async function bestRunningPurchase({ db, now }: BillingContext, profileId: string) {
  const [best] = await db
    .select({ plan: purchases.plan, expiresAt: purchases.expiresAt })
    .from(purchases)
    .where(and(eq(purchases.profileId, profileId), gt(purchases.expiresAt, now())))
    .orderBy(desc(eq(purchases.plan, 'pro')), desc(purchases.expiresAt))
    .limit(1);
  return best;
}

/** Brings a member's subscription and stock into line with what they have paid for. Repeatable. */
export function settleStanding(
  ctx: BillingContext,
  profileId: string,
): Promise<Subscription | null> {
  return transaction(ctx, async (tx) => {
    const [profile] = await tx.db
      .select()
      .from(profiles)
      .where(eq(profiles.id, profileId))
      .for('no key update');
    const [before] = await tx.db
      .select()
      .from(subscriptions)
      .where(eq(subscriptions.profileId, profileId));
    const running = await bestRunningPurchase(tx, profileId);
    const ended = before && {
      plan: before.plan,
      expiresAt: before.expiresAt < tx.now() ? before.expiresAt : tx.now(),
    };
    const terms = running ?? ended;
    if (!profile || !terms) return null;

    const after = { ...terms, profileId, active: running !== undefined };
    await tx.db
      .insert(subscriptions)
      .values(after)
      .onConflictDoUpdate({ target: subscriptions.profileId, set: after });

    if (running?.plan !== 'pro') {
      const pausedListings = await pauseStock(tx, profileId, 'lapse');
      if (before?.active && (!running || before.plan === 'pro'))
        await notify(tx, profileId, { kind: 'lapse', pausedListings });
    } else if (profile.verificationStatus === 'approved') {
      await restoreStock(tx, profileId, 'lapse');
    }
    await accessChanged.send(tx, { memberId: profileId });
    return presentSubscription(after, tx.now());
  });
}

export async function settleLapses(ctx: BillingContext): Promise<void> {
  const isActive = sql`${subscriptions.active}`;
  const stockOnSale = ctx.db
    .select({ id: listings.id })
    .from(listings)
    .where(and(eq(listings.sellerId, subscriptions.profileId), eq(listings.status, 'active')));
  const due = await ctx.db
    .select({ profileId: subscriptions.profileId })
    .from(subscriptions)
    .where(
      or(
        and(isActive, lte(subscriptions.expiresAt, ctx.now())),
        // A publish that passed its gate just before the lapse can commit just after it.
        and(or(not(isActive), ne(subscriptions.plan, 'pro')), exists(stockOnSale)),
      ),
    );
  for (const { profileId } of due) await settleStanding(ctx, profileId);
}
