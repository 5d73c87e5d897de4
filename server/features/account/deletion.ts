import { and, eq, isNull, sql } from 'drizzle-orm';

import { cancelCodes } from '@/server/features/auth/codes';
import { threads } from '@/server/features/chat/tables';
import { accessChanged } from '@/server/features/members/sessions';
import { users } from '@/server/features/members/tables';
import { sweepUploads } from '@/server/features/uploads/storage';
import type { Context } from '@/server/platform/context';
import { transaction } from '@/server/platform/database';
import { defineQueue } from '@/server/platform/jobs';
import type { Caller } from '@/server/platform/route';

const accountDeleted = defineQueue<object>('remove-account-files');

export const fileRemover = accountDeleted.worker(sweepUploads);

/**
 * The tables' foreign keys do most of this: what the member owned goes with them, and their
 * messages and uploads lose their owner.
 */
export function deleteAccount(ctx: Context, { id, email }: Caller): Promise<void> {
  return transaction(ctx, async (tx) => {
    // Two members who share threads would otherwise deadlock over them, or each leave them behind.
    await tx.db.execute(sql`select pg_advisory_xact_lock(hashtext('delete-account'))`);
    await cancelCodes(tx, email);
    await tx.db.delete(users).where(eq(users.id, id));
    await tx.db.delete(threads).where(and(isNull(threads.buyerId), isNull(threads.sellerId)));
    await accountDeleted.add(tx, {});
    await accessChanged.send(tx, { memberId: id });
  });
}
