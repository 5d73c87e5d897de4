import { subDays } from 'date-fns';
import { and, eq, isNull, lt, type SQL } from 'drizzle-orm';

import type { Context } from '@/server/platform/context';

import { noticesRead } from './delivery';
import { notices } from './tables';

// Longer than any requirement stays open, since a notice is also what keeps it from being told twice.
const DAYS_KEPT = 365;

/** Marks those of a member's notices that `which` picks, or all of them. */
export async function markRead(ctx: Context, profileId: string, which?: SQL): Promise<void> {
  const { rowCount } = await ctx.db
    .update(notices)
    .set({ readAt: ctx.now() })
    .where(and(eq(notices.profileId, profileId), isNull(notices.readAt), which));
  if (rowCount) await noticesRead.send(ctx, profileId);
}

export async function forgetOldNotices(ctx: Context): Promise<void> {
  await ctx.db.delete(notices).where(lt(notices.createdAt, subDays(ctx.now(), DAYS_KEPT)));
}
