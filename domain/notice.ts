import type { Instant } from './wire';

/** What each kind of notice points at. The app words it, in the member's language. */
export type NoticeSubject =
  | { kind: 'match'; requirementId: string }
  | { kind: 'response'; requirementId: string }
  | { kind: 'accepted' | 'declined'; requirementId: string }
  | { kind: 'review'; verification: 'business' | 'seller'; decision: 'approved' | 'rejected' }
  | { kind: 'lapse'; pausedListings: number };

export type Notice = NoticeSubject & { id: string; read: boolean; createdAt: Instant };
