import type { Requirement } from '../finder/types';
import type { Listing } from '../listing';
import type { Company, Role } from '../member';
import type { Instant } from '../wire';

export interface Message {
  id: string;
  threadId: string;
  /** Counts from 1 in each thread with no gaps, so that a client can tell what it missed. */
  seq: number;
  /** Null once the sender has deleted their account. */
  senderId: string | null;
  clientId: string;
  text: string;
  photoUrl: string | null;
  createdAt: Instant;
}

/** Why a thread takes no more messages. */
export type ClosedReason = 'deleted' | 'you_blocked' | 'unavailable';

/** A thread as one of its two members sees it. */
export interface Thread {
  id: string;
  /** The buyer, then the seller. Null stands for a deleted user. */
  participantIds: [string | null, string | null];
  side: Role;
  other: Company | null;
  listingId: string | null;
  listing: Listing | null;
  requirementId: string | null;
  requirement: Requirement | null;
  lastMessage: Message | null;
  lastMessageAt: Instant | null;
  unreadCount: number;
  readSeq: number;
  otherReadSeq: number;
  closedReason: ClosedReason | null;
  createdAt: Instant;
}

export const THREAD_VIEWS = ['all', 'unread', 'buying', 'selling'] as const;
export type ThreadView = (typeof THREAD_VIEWS)[number];

export interface Block {
  company: Company;
  createdAt: Instant;
}
