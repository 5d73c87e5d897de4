import { and, eq, lt, sql } from 'drizzle-orm';

import type { Message, MessageInput, Reading } from '@/domain/chat';
import { recordEvent } from '@/server/features/activity/recording';
import { notBlocked } from '@/server/features/blocking/between';
import { profiles } from '@/server/features/members/tables';
import { attachUploads } from '@/server/features/uploads/storage';
import type { Context } from '@/server/platform/context';
import { transaction } from '@/server/platform/database';
import { found, Refusal } from '@/server/platform/refusal';

import { messagePosted, threadRead } from './delivery';
import { presentMessage, requireOwnThread } from './history';
import { includes, otherThan, readSeqOf } from './sides';
import { messages, threads } from './tables';

/** Holding a thread's row makes its messages take their numbers one at a time. */
async function lockThread(tx: Context, senderId: string, threadId: string) {
  return found(
    await tx.db
      .select({ thread: threads, isWelcome: notBlocked(threads.buyerId, threads.sellerId) })
      .from(threads)
      .where(and(eq(threads.id, threadId), includes(senderId)))
      .for('no key update'),
  );
}

/** Stores a message and announces it. Sent again, it is returned as stored and not announced. */
export function postMessage(
  ctx: Context,
  senderId: string,
  { threadId, clientId, text, photoUrl }: MessageInput,
): Promise<{ message: Message; isRepeat: boolean }> {
  return transaction(ctx, async (tx) => {
    const { thread, isWelcome } = await lockThread(tx, senderId, threadId);
    // Before the refusals: a message that got through must never be reported as refused.
    const [earlier] = await tx.db
      .select()
      .from(messages)
      .where(
        and(
          eq(messages.senderId, senderId),
          eq(messages.threadId, threadId),
          eq(messages.clientId, clientId),
        ),
      );
    if (earlier) return { message: presentMessage(earlier), isRepeat: true };

    const { buyerId, sellerId, listingId, requirementId, lastSeq } = thread;
    if (!buyerId || !sellerId) throw new Refusal(403, 'chat.refusals.recipient_deleted');
    if (!isWelcome) throw new Refusal(403, 'chat.refusals.blocked');
    const [recipientId, ownReadSeq] =
      senderId === buyerId
        ? ([sellerId, 'buyerReadSeq'] as const)
        : ([buyerId, 'sellerReadSeq'] as const);
    await attachUploads(tx, {
      ownerId: senderId,
      purpose: 'message',
      fileUrls: photoUrl ? [photoUrl] : [],
      field: 'photoUrl',
      readerId: recipientId,
    });

    const [seq, createdAt] = [lastSeq + 1, tx.now()];
    const row = found(
      await tx.db
        .insert(messages)
        .values({ threadId, seq, senderId, clientId, text, photoUrl, createdAt })
        .returning(),
    );
    // A message from an outbox may overtake some that its sender has not seen. Those stay unread.
    const isUpToDate = thread[ownReadSeq] === lastSeq;
    await tx.db
      .update(threads)
      .set({ lastSeq: seq, lastMessageAt: createdAt, ...(isUpToDate && { [ownReadSeq]: seq }) })
      .where(eq(threads.id, threadId));
    if (seq === 1) {
      const buyer = found(await tx.db.select().from(profiles).where(eq(profiles.id, buyerId)));
      await recordEvent(tx, buyer, {
        type: 'message',
        sellerId,
        threadId,
        listingId,
        requirementId,
      });
    }
    await messagePosted.send(tx, { messageId: row.id, senderId, recipientId });
    return { message: presentMessage(row), isRepeat: false };
  });
}

/** Moves a member's place in a thread forward, never back and never past its end. */
export async function markRead(
  ctx: Context,
  readerId: string,
  { threadId, seq }: Reading,
): Promise<void> {
  const place = sql`least(${seq}, ${threads.lastSeq})`;
  const { buyerId, sellerId, buyerReadSeq, sellerReadSeq } = threads;
  const [moved] = await ctx.db
    .update(threads)
    .set({
      buyerReadSeq: sql`case when ${eq(buyerId, readerId)} then ${place} else ${buyerReadSeq} end`,
      sellerReadSeq: sql`case when ${eq(sellerId, readerId)} then ${place} else ${sellerReadSeq} end`,
    })
    .where(and(eq(threads.id, threadId), includes(readerId), lt(readSeqOf(readerId), place)))
    .returning({ seq: readSeqOf(readerId), otherId: otherThan(readerId) });
  if (moved) await threadRead.send(ctx, { threadId, readerId, ...moved });
  else await requireOwnThread(ctx, readerId, threadId);
}
