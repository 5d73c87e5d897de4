import { sql } from 'drizzle-orm';
import { check, index, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';

import { LANGUAGES } from '@/domain/language';
import { VERIFICATION_STATUSES } from '@/domain/member';
import { SUBMISSION_KINDS } from '@/domain/verification';
import { ownedBy, profiles } from '@/server/features/members/tables';
import { among, instant } from '@/server/platform/columns';

export const verificationDocs = pgTable(
  'verification_docs',
  {
    id: uuid().primaryKey().defaultRandom(),
    profileId: ownedBy(),
    kind: text({ enum: SUBMISSION_KINDS }).notNull(),
    // What the reviewer is asked to vouch for. They never change: a correction is a new row.
    companyName: text().notNull(),
    country: text().notNull(),
    fileUrl: text(),
    reference: text(),
    earlierReason: text(),
    /** The language to mail the decision in. */
    language: text({ enum: LANGUAGES }).notNull(),
    status: text({ enum: VERIFICATION_STATUSES }).notNull().default('pending'),
    reason: text(),
    submittedAt: instant().notNull(),
    decidedBy: uuid().references(() => profiles.id, { onDelete: 'set null' }),
    decidedAt: instant(),
  },
  (table) => [
    check('verification_docs_kind', among(table.kind, SUBMISSION_KINDS)),
    check('verification_docs_status', among(table.status, VERIFICATION_STATUSES)),
    check('verification_docs_file', sql`file_url is not null or kind = 'change'`),
    check('verification_docs_decided', sql`(status = 'pending') = (decided_at is null)`),
    check('verification_docs_not_by_self', sql`decided_by <> profile_id`),
    uniqueIndex('verification_docs_one_waiting')
      .on(table.profileId, table.kind)
      .where(sql`status = 'pending'`),
    index('verification_docs_profile').on(table.profileId),
    index('verification_docs_reviewer').on(table.decidedBy),
    index('verification_docs_queue')
      .on(table.submittedAt, table.id)
      .where(sql`status = 'pending'`),
    index('verification_docs_history').on(table.decidedAt, table.id),
  ],
);

export type SubmissionRow = typeof verificationDocs.$inferSelect;
