import { and, eq, isNull, or, sql, type SQL } from 'drizzle-orm';

import type { Ruling } from '@/domain/report';
import { settleStanding } from '@/server/features/billing/standing';
import { closeRequirementsOf } from '@/server/features/finder/ending';
import { listings } from '@/server/features/listings/tables';
import { accessChanged } from '@/server/features/members/sessions';
import { profiles } from '@/server/features/members/tables';
import { notify } from '@/server/features/notifications/notify';
import type { Context } from '@/server/platform/context';
import { transaction } from '@/server/platform/database';
import { found, Refusal } from '@/server/platform/refusal';

import { reports } from './tables';

type ReportRow = typeof reports.$inferSelect;

async function lockReport(tx: Context, reviewerId: string, id: string): Promise<ReportRow> {
  const report = found(await tx.db.select().from(reports).where(eq(reports.id, id)).for('update'));
  if (report.accusedId === reviewerId)
    throw new Refusal(403, 'moderation.refusals.report_about_you');
  return report;
}

async function hold(tx: Context, which: SQL | undefined): Promise<string[]> {
  const held = await tx.db
    .update(listings)
    .set({ status: 'paused', pausedReason: 'moderation', updatedAt: tx.now() })
    .where(which)
    .returning({ id: listings.id });
  return held.map(({ id }) => id);
}

async function setApproval(
  tx: Context,
  memberId: string,
  decision: 'approved' | 'rejected',
  reason?: string,
): Promise<void> {
  await tx.db
    .update(profiles)
    .set({ verificationStatus: decision, rejectionReason: reason ?? null })
    .where(eq(profiles.id, memberId));
  await notify(tx, memberId, { kind: 'review', verification: 'business', decision });
  await accessChanged.send(tx, { memberId });
}

async function pauseListing(
  tx: Context,
  { targetType, targetId }: ReportRow,
): Promise<Partial<ReportRow>> {
  const [listing] = await tx.db
    .select()
    .from(listings)
    .where(eq(listings.id, targetId))
    .for('no key update');
  if (
    targetType !== 'listing' ||
    !listing ||
    listing.status === 'sold' ||
    listing.pausedReason === 'moderation'
  ) {
    throw new Refusal(409, 'moderation.refusals.nothing_to_pause');
  }
  return {
    heldListingIds: await hold(tx, eq(listings.id, targetId)),
    wasWithdrawn: listing.pausedReason === 'seller',
  };
}

async function revoke(
  tx: Context,
  { accusedId }: ReportRow,
  reason?: string,
): Promise<Partial<ReportRow>> {
  await setApproval(tx, accusedId, 'rejected', reason);
  await closeRequirementsOf(tx, accusedId);
  const meantForSale = or(eq(listings.status, 'active'), eq(listings.pausedReason, 'lapse'));
  return { heldListingIds: await hold(tx, and(eq(listings.sellerId, accusedId), meantForSale)) };
}

const EFFECTS = { dismiss: async () => ({}), pause_listing: pauseListing, revoke };

export function decideReport(
  ctx: Context,
  reviewerId: string,
  id: string,
  { action, reason }: Ruling,
): Promise<void> {
  return transaction(ctx, async (tx) => {
    const report = await lockReport(tx, reviewerId, id);
    if (report.action) throw new Refusal(409, 'moderation.refusals.report_decided');
    const effect = await EFFECTS[action](tx, report, reason);
    await tx.db
      .update(reports)
      .set({ ...effect, action, decidedBy: reviewerId, decidedAt: tx.now() })
      .where(eq(reports.id, id));
  });
}

async function release(
  tx: Context,
  { id, accusedId, heldListingIds, wasWithdrawn }: ReportRow,
): Promise<void> {
  // As a lapse, the stock goes back on sale only if the seller's plan still allows it.
  await tx.db
    .update(listings)
    .set({ pausedReason: wasWithdrawn ? 'seller' : 'lapse', updatedAt: tx.now() })
    .where(
      and(
        sql`${listings.id} = any(${sql.param(heldListingIds)})`,
        eq(listings.pausedReason, 'moderation'),
      ),
    );
  await settleStanding(tx, accusedId);
  await tx.db.update(reports).set({ liftedAt: tx.now() }).where(eq(reports.id, id));
}

/** Undoes a pause or a revocation. */
export function liftReport(ctx: Context, reviewerId: string, id: string): Promise<void> {
  return transaction(ctx, async (tx) => {
    const report = await lockReport(tx, reviewerId, id);
    if (!report.action || report.action === 'dismiss' || report.liftedAt)
      throw new Refusal(409, 'moderation.refusals.nothing_to_lift');
    if (report.action === 'revoke') await setApproval(tx, report.accusedId, 'approved');
    await release(tx, report);
  });
}

/** A reviewer who approves a revoked member's new application lifts the revocation with it. */
export function releaseReapproved(ctx: Context): Promise<void> {
  return transaction(ctx, async (tx) => {
    const outlived = await tx.db
      .select({ report: reports })
      .from(reports)
      .innerJoin(profiles, eq(profiles.id, reports.accusedId))
      .where(
        and(
          eq(reports.action, 'revoke'),
          isNull(reports.liftedAt),
          eq(profiles.verificationStatus, 'approved'),
        ),
      )
      .for('update', { of: reports });
    for (const { report } of outlived) await release(tx, report);
  });
}
