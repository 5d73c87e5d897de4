import type { Profile, VerificationStatus } from './member';
import { tradeSchema, type Identity } from './profile';
import { keyOf, object, optionalText, problem, text, type InferType } from './validation';
import type { Instant } from './wire';

const APPLICATION_KINDS = ['business', 'seller'] as const;
/** A `change` is a verified member's new company name or country. */
export const SUBMISSION_KINDS = [...APPLICATION_KINDS, 'change'] as const;
export const REVIEW_LISTS = [...APPLICATION_KINDS, 'decided'] as const;
const DECISIONS = ['approved', 'rejected'] as const;

export type ApplicationKind = (typeof APPLICATION_KINDS)[number];
export type SubmissionKind = (typeof SUBMISSION_KINDS)[number];
export type ReviewList = (typeof REVIEW_LISTS)[number];

/** A document sent for review, with the name and country that it is meant to prove. */
export interface Submission extends Identity {
  id: string;
  kind: SubmissionKind;
  /** Null only for a change by a member who has no document on file. */
  fileUrl: string | null;
  reference: string | null;
  status: VerificationStatus;
  reason: string | null;
  submittedAt: Instant;
  decidedAt: Instant | null;
}

/** A submission as reviewers see it. */
export interface Review extends Submission {
  applicant: Profile & { email: string };
  /** Why their previous try was rejected, or their approval revoked. */
  earlierReason: string | null;
  /** Whether another verified member trades under this name. */
  nameInUse: boolean;
  decidedBy: string | null;
  decidedByName: string | null;
}

export const applicationSchema = tradeSchema.shape({
  kind: keyOf(APPLICATION_KINDS).required(),
  fileUrl: text(200).required(problem('joining.problems.documentRequired')),
  reference: optionalText(500),
});
export type Application = InferType<typeof applicationSchema>;

export const decisionSchema = object({
  decision: keyOf(DECISIONS).required(),
  reason: optionalText(1000).when('decision', {
    is: 'rejected',
    then: (reason) => reason.required(problem('review.problems.reasonRequired')),
  }),
});
export type Decision = InferType<typeof decisionSchema>;
