import { and, eq, sql } from 'drizzle-orm';

import type { Message, MessageInput, Reading } from '@/domain/chat';
import { recordEvent } from '@/server/features/activity/recording';
import { notBlocked } from '@/server/features/blocking/between';
import { profiles } from '@/server/features/members/tables';
import { attachUploads } from '@/server/features/uploads/storage';
import type { Context } from '@/server/platform/context';
import { transaction } from '@/server/platform/database';
import { prepared } from '@/server/platform/prepared';
import { found, Refusal } from '@/server/platform/refusal';

import { messagePosted, threadRead } from './delivery';
import { presentMessage, requireOwnThread } from './history';
import { includes } from './sides';
import { messages, threads } from './tables';
import { advanceReadSeq } from './unread';

const given = sql.placeholder;

/** Holding a thread's row makes its messages take their numbers one at a time. */
const lockThread = prepared((db) =>
  db
    .select({ thread: threads, isWelcome: notBlocked(threads.buyerId, threads.sellerId) })
    .from(threads)
    .where(and(eq(threads.id, given('threadId')), includes(given('senderId'))))
    .for('no key update')
    .prepare('lock_thread'),
);

const findEarlier = prepared((db) =>
  db
    .select()
    .from(messages)
    .where(
      and(
        eq(messages.senderId, given('senderId')),
        eq(messages.threadId, given('threadId')),
        eq(messages.clientId, given('clientId')),
      ),
    )
    .prepare('find_earlier_message'),
);

const append = prepared((db) => {
  const advanced = db.$with('advanced').as(
    db
      .update(threads)
      .set({
        lastSeq: sql`${given('seq')}`,
        lastMessageAt: sql`${given('createdAt')}`,
        buyerReadSeq: sql`${given('buyerReadSeq')}`,
        sellerReadSeq: sql`${given('sellerReadSeq')}`,
      })
      .where(eq(threads.id, given('threadId'))),
  );
  return db
    .with(advanced)
    .insert(messages)
    .values({
      threadId: given('threadId'),
      seq: given('seq'),
      senderId: given('senderId'),
      clientId: given('clientId'),
      text: given('text'),
      photoUrl: given('photoUrl'),
      createdAt: given('createdAt'),
    })
    .returning()
    .prepare('append_message');
});

/** Stores a message and announces it. Sent again, it is returned as stored and not announced. */
export function postMessage(
  ctx: Context,
  senderId: string,
  { threadId, clientId, text, photoUrl }: MessageInput,
): Promise<{ message: Message; isRepeat: boolean }> {
  return transaction(ctx, async (tx) => {
    const identity = { threadId, senderId, clientId };
    const { thread, isWelcome } = found(await lockThread(tx).execute(identity));
    // Before the refusals: a message that got through must never be reported as refused.
    const [earlier] = await findEarlier(tx).execute(identity);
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

    const seq = lastSeq + 1;
    // A message from an outbox may overtake some that its sender has not seen. Those stay unread.
    if (thread[ownReadSeq] === lastSeq) thread[ownReadSeq] = seq;
    const row = found(
      await append(tx).execute({
        ...thread,
        ...identity,
        seq,
        text,
        photoUrl,
        createdAt: tx.now(),
      }),
    );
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

export async function markRead(
  ctx: Context,
  readerId: string,
  { threadId, seq }: Reading,
): Promise<void> {
  const [moved] = await advanceReadSeq(ctx).execute({ threadId, memberId: readerId, seq });
  if (!moved) return requireOwnThread(ctx, readerId, threadId);
  await threadRead.send(ctx, { threadId, readerId, otherId: moved.otherId, seq: moved.seq });
}
