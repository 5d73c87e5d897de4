import { eq, sql } from 'drizzle-orm';

import type { ServerFrame } from '@/domain/chat';
import type { Context } from '@/server/platform/context';
import { prepared } from '@/server/platform/prepared';
import { found } from '@/server/platform/refusal';
import { defineSignal } from '@/server/platform/signals';

import { presentMessage } from './history';
import { messages } from './tables';
import { countUnread } from './unread';

export const messagePosted = defineSignal<{
  messageId: string;
  senderId: string;
  recipientId: string;
}>('message-posted');

export const threadRead = defineSignal<{
  threadId: string;
  readerId: string;
  otherId: string | null;
  seq: number;
}>('thread-read');

const messageById = prepared((db) =>
  db
    .select()
    .from(messages)
    .where(eq(messages.id, sql.placeholder('id')))
    .prepare('message_by_id'),
);

async function messageFrame(ctx: Context, id: string): Promise<ServerFrame> {
  const row = found(await messageById(ctx).execute({ id }));
  return { type: 'message:new', message: presentMessage(row) };
}

async function unreadFrame(ctx: Context, memberId: string): Promise<ServerFrame> {
  return { type: 'unread:count', ...(await countUnread(ctx, memberId)) };
}

/** Every process hears each signal, and serves whichever of the two members it holds. */
export const deliveries = [
  messagePosted.listener(async (ctx, { messageId, senderId, recipientId }) => {
    await Promise.all([
      ctx.sockets.deliver(recipientId, 'member', () =>
        Promise.all([messageFrame(ctx, messageId), unreadFrame(ctx, recipientId)]),
      ),
      ctx.sockets.deliver(senderId, 'member', async () => [await messageFrame(ctx, messageId)]),
    ]);
  }),
  threadRead.listener(async (ctx, { otherId, ...reading }) => {
    const receipt: ServerFrame = { type: 'thread:read', ...reading };
    await Promise.all([
      ctx.sockets.deliver(reading.readerId, 'member', async () => [
        receipt,
        await unreadFrame(ctx, reading.readerId),
      ]),
      otherId && ctx.sockets.deliver(otherId, 'member', async () => [receipt]),
    ]);
  }),
];
