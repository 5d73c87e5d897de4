import { and, eq, gt, inArray, or, sql, type SQL } from 'drizzle-orm';

import { THREAD_VIEWS, type ClosedReason, type Thread } from '@/domain/chat';
import { LIMITS } from '@/domain/limits';
import { keyOf, object, text } from '@/domain/validation';
import type { Page } from '@/domain/wire';
import { events } from '@/server/features/activity/tables';
import { hasBlocked } from '@/server/features/blocking/between';
import { presentRequirement, selectRequirements } from '@/server/features/finder/reading';
import { requirements } from '@/server/features/finder/tables';
import { listingsById } from '@/server/features/listings/reading';
import { listings } from '@/server/features/listings/tables';
import { companyColumns } from '@/server/features/members/present';
import { profiles } from '@/server/features/members/tables';
import type { Context } from '@/server/platform/context';
import { newestFirst } from '@/server/platform/paging';
import { found, parse } from '@/server/platform/refusal';

import { presentMessage } from './history';
import { includes, isUnreadBy, otherThan, unreadMessagesOf } from './sides';
import { messages, threads } from './tables';

function closedReasonOf(row: {
  other: unknown;
  youBlocked: boolean;
  theyBlocked: boolean;
}): ClosedReason | null {
  if (!row.other) return 'deleted';
  if (row.youBlocked) return 'you_blocked';
  return row.theyBlocked ? 'unavailable' : null;
}

async function requirementsById(ctx: Context, ids: string[]) {
  const rows =
    ids.length > 0 ? await selectRequirements(ctx).where(inArray(requirements.id, ids)) : [];
  return new Map(rows.map((one) => [one.row.id, presentRequirement(one, ctx.now())]));
}

async function threadsSeenBy(
  ctx: Context,
  memberId: string,
  which: SQL,
  orderBy: SQL[] = [],
): Promise<Thread[]> {
  const rows = await ctx.db
    .select({
      thread: threads,
      other: companyColumns,
      lastMessage: messages,
      unreadCount: sql<number>`(select count(*)::int from ${messages} where ${unreadMessagesOf(memberId)})`,
      youBlocked: hasBlocked(memberId, profiles.id),
      theyBlocked: hasBlocked(profiles.id, memberId),
    })
    .from(threads)
    .leftJoin(profiles, eq(profiles.id, otherThan(memberId)))
    .leftJoin(messages, and(eq(messages.threadId, threads.id), eq(messages.seq, threads.lastSeq)))
    .where(and(which, includes(memberId)))
    .orderBy(...orderBy);
  const listingIds = rows.flatMap(({ thread }) => thread.listingId ?? []);
  const requirementIds = rows.flatMap(({ thread }) => thread.requirementId ?? []);
  const [stones, wanted] = await Promise.all([
    listingsById(ctx, listingIds, memberId),
    requirementsById(ctx, requirementIds),
  ]);

  return rows.map(({ thread, lastMessage, unreadCount, ...row }) => {
    const isBuyer = thread.buyerId === memberId;
    const other = thread.buyerId && thread.sellerId ? (row.other as Thread['other']) : null;
    return {
      id: thread.id,
      participantIds: [thread.buyerId, thread.sellerId],
      side: isBuyer ? 'buyer' : 'seller',
      other,
      listingId: thread.listingId,
      listing: stones.get(thread.listingId ?? '') ?? null,
      requirementId: thread.requirementId,
      requirement: wanted.get(thread.requirementId ?? '') ?? null,
      lastMessage: lastMessage && presentMessage(lastMessage),
      lastMessageAt: thread.lastMessageAt?.toISOString() ?? null,
      unreadCount,
      readSeq: isBuyer ? thread.buyerReadSeq : thread.sellerReadSeq,
      otherReadSeq: isBuyer ? thread.sellerReadSeq : thread.buyerReadSeq,
      closedReason: closedReasonOf({ ...row, other }),
      createdAt: thread.createdAt.toISOString(),
    };
  });
}

export async function readThread(ctx: Context, memberId: string, id: string): Promise<Thread> {
  return found(await threadsSeenBy(ctx, memberId, eq(threads.id, id)));
}

const inboxSchema = object({
  view: keyOf(THREAD_VIEWS).default('all'),
  q: text(LIMITS.searchLength),
});

/** As `foldText` does, so that "leman" finds "Gemmes du Léman". */
const folded = (words: unknown) =>
  sql`lower(regexp_replace(normalize(${words}, nfkd), '[\\u0300-\\u036f]', '', 'g'))`;

export async function listThreads(
  ctx: Context,
  memberId: string,
  query: unknown,
): Promise<Page<Thread>> {
  const { view, q } = parse(inboxSchema, query);
  const activeAt = sql`coalesce(${threads.lastMessageAt}, ${threads.createdAt})`;
  const page = newestFirst(query, activeAt, threads.id);
  const inView = {
    all: includes(memberId),
    unread: isUnreadBy(memberId),
    buying: eq(threads.buyerId, memberId),
    selling: eq(threads.sellerId, memberId),
  }[view];
  // A seller sees a thread once it counts for them, so not one that a buyer opened and left empty.
  const isCounted = sql`exists (select from ${events} where ${events.type} = 'message' and ${events.threadId} = ${threads.id})`;
  const hasBegun = or(gt(threads.lastSeq, 0), eq(threads.buyerId, memberId), isCounted);
  const names = sql`concat_ws(' ', ${profiles.companyName}, ${listings.stockNumber})`;
  const isNamed = q ? sql`strpos(${folded(names)}, ${folded(q)}) > 0` : undefined;

  // The page is chosen first, so that only its threads pay for the joins and counts.
  const ids = ctx.db
    .select({ id: threads.id })
    .from(threads)
    .leftJoin(profiles, eq(profiles.id, otherThan(memberId)))
    .leftJoin(listings, eq(listings.id, threads.listingId))
    .where(and(inView, hasBegun, isNamed, page.where))
    .orderBy(...page.orderBy)
    .limit(page.fetch);
  return page.toPage(
    await threadsSeenBy(ctx, memberId, inArray(threads.id, ids), page.orderBy),
    (thread) => [new Date(thread.lastMessageAt ?? thread.createdAt), thread.id],
    (thread) => thread,
  );
}
