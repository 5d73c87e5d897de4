import { and, eq, ne, or, sql } from 'drizzle-orm';

import type { ReportInput } from '@/domain/report';
import { messages, threads } from '@/server/features/chat/tables';
import { listings } from '@/server/features/listings/tables';
import { profiles } from '@/server/features/members/tables';
import { showToReviewers } from '@/server/features/uploads/storage';
import type { Context } from '@/server/platform/context';
import { transaction } from '@/server/platform/database';
import { found, notFound } from '@/server/platform/refusal';

import { reports } from './tables';

/** Who answers for the target, if it is one that the reporter could have seen. */
function findTarget(
  { db }: Context,
  reporterId: string,
  { targetType, targetId }: ReportInput,
): Promise<{ accusedId: string | null; photoUrl?: string | null }[]> {
  switch (targetType) {
    case 'user':
      return db.select({ accusedId: profiles.id }).from(profiles).where(eq(profiles.id, targetId));
    case 'listing':
      return db
        .select({ accusedId: listings.sellerId })
        .from(listings)
        .where(and(eq(listings.id, targetId), ne(listings.status, 'draft')));
    case 'message':
      return db
        .select({ accusedId: messages.senderId, photoUrl: messages.photoUrl })
        .from(messages)
        .innerJoin(threads, eq(threads.id, messages.threadId))
        .where(
          and(
            eq(messages.id, targetId),
            or(eq(threads.buyerId, reporterId), eq(threads.sellerId, reporterId)),
          ),
        );
  }
}

/** Reporting the same thing again, before a decision, rewords the first report. */
export function fileReport(
  ctx: Context,
  reporterId: string,
  input: ReportInput,
): Promise<{ id: string }> {
  return transaction(ctx, async (tx) => {
    const { accusedId, photoUrl } = found(await findTarget(tx, reporterId, input));
    if (!accusedId || accusedId === reporterId) throw notFound();
    if (photoUrl) await showToReviewers(tx, photoUrl);
    const filed = await tx.db
      .insert(reports)
      .values({ ...input, reporterId, accusedId, createdAt: tx.now() })
      .onConflictDoUpdate({
        target: [reports.reporterId, reports.targetId],
        targetWhere: sql`action is null`,
        set: { reason: input.reason },
      })
      .returning({ id: reports.id });
    return found(filed);
  });
}
