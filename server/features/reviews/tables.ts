import { check, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import { VERIFICATION_STATUSES } from '@/domain/member';
import { ownedBy, profiles } from '@/server/features/members/tables';
import { among, instant } from '@/server/platform/columns';

const KINDS = ['business', 'seller'] as const;

export const verificationDocs = pgTable(
  'verification_docs',
  {
    id: uuid().primaryKey().defaultRandom(),
    profileId: ownedBy(),
    kind: text({ enum: KINDS }).notNull(),
    fileUrl: text().notNull(),
    reference: text(),
    status: text({ enum: VERIFICATION_STATUSES }).notNull().default('pending'),
    reason: text(),
    submittedAt: instant().notNull(),
    decidedBy: uuid().references(() => profiles.id, { onDelete: 'set null' }),
    decidedAt: instant(),
  },
  (table) => [
    check('verification_docs_kind', among(table.kind, KINDS)),
    check('verification_docs_status', among(table.status, VERIFICATION_STATUSES)),
    index('verification_docs_profile').on(table.profileId),
  ],
);
