import { eq, sql, type Placeholder, type SQL } from 'drizzle-orm';

import { messages, threads } from './tables';

type MemberId = string | Placeholder;

// Each of these reads a row of `threads` from the side of one of its two members.

const bySide = <Value>(memberId: MemberId, asBuyer: unknown, asSeller: unknown) =>
  sql<Value>`case when ${eq(threads.buyerId, memberId)} then ${asBuyer} else ${asSeller} end`;

export const includes = (memberId: MemberId): SQL =>
  sql`(${eq(threads.buyerId, memberId)} or ${eq(threads.sellerId, memberId)})`;

export const otherThan = (memberId: MemberId) =>
  bySide<string | null>(memberId, threads.sellerId, threads.buyerId);

export const readSeqOf = (memberId: MemberId) =>
  bySide<number>(memberId, threads.buyerReadSeq, threads.sellerReadSeq);

/** Spelt out for each side, so that the two indexes of unread threads serve it. */
export const isUnreadBy = (memberId: MemberId): SQL =>
  sql`((${eq(threads.buyerId, memberId)} and ${threads.buyerReadSeq} < ${threads.lastSeq})
    or (${eq(threads.sellerId, memberId)} and ${threads.sellerReadSeq} < ${threads.lastSeq}))`;

/** Joins a thread to the messages that this member has yet to read. */
export const unreadMessagesOf = (memberId: MemberId): SQL =>
  sql`${messages.threadId} = ${threads.id} and ${messages.seq} > ${readSeqOf(memberId)}
    and ${messages.senderId} is distinct from ${memberId}`;
