import { and, asc, desc, eq, gt, lt } from 'drizzle-orm';

import { seq, type Message } from '@/domain/chat';
import { keyOf, object } from '@/domain/validation';
import type { Page } from '@/domain/wire';
import type { Context } from '@/server/platform/context';
import { readPage, toPage } from '@/server/platform/paging';
import { found, parse } from '@/server/platform/refusal';

import { includes } from './sides';
import { messages, threads } from './tables';

export function presentMessage(row: typeof messages.$inferSelect): Message {
  return {
    ...row,
    // A deleted user's photos went with their account.
    photoUrl: row.senderId && row.photoUrl,
    createdAt: row.createdAt.toISOString(),
  };
}

/** Another pair's thread is as good as missing. */
export async function requireOwnThread(ctx: Context, memberId: string, threadId: string) {
  found(
    await ctx.db
      .select({ id: threads.id })
      .from(threads)
      .where(and(eq(threads.id, threadId), includes(memberId))),
  );
}

const rangeSchema = object({
  after: seq().default(0),
  before: seq(),
  sort: keyOf(['oldest', 'newest']),
});
const position = object({ seq: seq().required() });

export async function listMessages(
  ctx: Context,
  memberId: string,
  threadId: string,
  query: unknown,
): Promise<Page<Message>> {
  const { after, before, sort } = parse(rangeSchema, query);
  const page = readPage(query, position);
  const [order, beyond] = sort === 'newest' ? [desc, lt] : [asc, gt];
  await requireOwnThread(ctx, memberId, threadId);
  const rows = await ctx.db
    .select()
    .from(messages)
    .where(
      and(
        eq(messages.threadId, threadId),
        gt(messages.seq, after),
        before === undefined ? undefined : lt(messages.seq, before),
        page.after && beyond(messages.seq, page.after.seq),
      ),
    )
    .orderBy(order(messages.seq))
    .limit(page.limit + 1);
  return toPage(rows, page.limit, (row) => ({ seq: row.seq }), presentMessage);
}
