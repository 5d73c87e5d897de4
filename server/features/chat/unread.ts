import { and, count, eq, lt, sql } from 'drizzle-orm';

import type { Context } from '@/server/platform/context';
import { prepared } from '@/server/platform/prepared';
import { found } from '@/server/platform/refusal';

import { includes, isUnreadBy, otherThan, readSeqOf, unreadMessagesOf } from './sides';
import { messages, threads } from './tables';

const memberId = sql.placeholder('memberId');

const unreadCount = prepared((db) =>
  db
    .select({ count: count() })
    .from(threads)
    .innerJoin(messages, unreadMessagesOf(memberId))
    .where(isUnreadBy(memberId))
    .prepare('unread_count'),
);

/** How many messages await this member, over all their threads. */
export async function countUnread(ctx: Context, id: string): Promise<{ count: number }> {
  return found(await unreadCount(ctx).execute({ memberId: id }));
}

/** Moves a member's place in a thread forward, never back and never past its end. */
export const advanceReadSeq = prepared((db) => {
  const place = sql`least(${sql.placeholder('seq')}, ${threads.lastSeq})`;
  const { buyerId, sellerId, buyerReadSeq, sellerReadSeq } = threads;
  return db
    .update(threads)
    .set({
      buyerReadSeq: sql`case when ${eq(buyerId, memberId)} then ${place} else ${buyerReadSeq} end`,
      sellerReadSeq: sql`case when ${eq(sellerId, memberId)} then ${place} else ${sellerReadSeq} end`,
    })
    .where(
      and(
        eq(threads.id, sql.placeholder('threadId')),
        includes(memberId),
        lt(readSeqOf(memberId), place),
      ),
    )
    .returning({
      seq: readSeqOf(memberId),
      otherId: otherThan(memberId),
      // Messages would queue behind this write to disk, and a crash only leaves one unread again.
      unflushed: sql`set_config('synchronous_commit', 'off', true)`,
    })
    .prepare('advance_read_seq');
});
