import { LIMITS } from './limits';
import type { Listing } from './listing';
import type { Company } from './member';
import { keyOf, object, text, uuid, type InferType } from './validation';
import type { Instant, Page } from './wire';

export const REPORT_TARGETS = ['user', 'listing', 'message'] as const;
export const REPORT_ACTIONS = ['dismiss', 'pause_listing', 'revoke'] as const;
export const REPORT_STATUSES = ['open', 'decided'] as const;
export type ReportTarget = (typeof REPORT_TARGETS)[number];
export type ReportAction = (typeof REPORT_ACTIONS)[number];
export type ReportStatus = (typeof REPORT_STATUSES)[number];

export const reportSchema = object({
  targetType: keyOf(REPORT_TARGETS).required(),
  targetId: uuid().required(),
  reason: text(LIMITS.noteLength).required(),
});
export type ReportInput = InferType<typeof reportSchema>;

export const rulingSchema = object({
  action: keyOf(REPORT_ACTIONS).required(),
  reason: text(LIMITS.noteLength).when('action', ([action], reason) =>
    action === 'revoke' ? reason.required() : reason,
  ),
});
export type Ruling = InferType<typeof rulingSchema>;

/** A report as reviewers see it. */
export interface Report extends ReportInput {
  id: string;
  /** Null once that account is deleted. */
  reporterName: string | null;
  accused: Company;
  listing: Listing | null;
  message: { text: string; photoUrl: string | null } | null;
  createdAt: Instant;
  action: ReportAction | null;
  decidedByName: string | null;
  decidedAt: Instant | null;
  liftedAt: Instant | null;
}

export interface ReportPage extends Page<Report> {
  openCount: number;
}
