import type { RequirementName } from './finder/types';
import type { Looks } from './finder/usualHue';
import type { Company } from './member';
import type { Frame, Instant } from './wire';

/** What each kind of notice points at. The app words it, in the member's language. */
export type NoticeSubject =
  | { kind: 'match'; requirementId: string; bySpecialty?: boolean }
  | { kind: 'response'; requirementId: string; revised?: boolean }
  | { kind: 'accepted' | 'declined'; requirementId: string }
  | {
      kind: 'review';
      verification: 'business' | 'seller' | 'change';
      decision: 'approved' | 'rejected';
    }
  | { kind: 'lapse'; pausedListings: number };

export type Notice = NoticeSubject & {
  id: string;
  read: boolean;
  /** The member whose doing it reports, and the requirement concerned. Null in Brifka's own. */
  sender: Company | null;
  requirement: (RequirementName & Looks) | null;
  createdAt: Instant;
};

/** One publish can match many requirements at once: `notice` is then one of `count`. */
export interface NoticeFrame extends Frame {
  type: 'notice:new';
  notice: Notice;
  count: number;
}

/** What a member hears about until they choose. Reviews and lapses are always told. */
export const DEFAULT_NOTICE_CHOICES = {
  responses: true,
  matches: true,
  specialties: false,
  outcomes: true,
  popUps: true,
};
export type NoticeChoices = typeof DEFAULT_NOTICE_CHOICES;
export type NoticeChoice = keyof NoticeChoices;
