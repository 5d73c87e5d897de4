import { boolean, check, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import { UPLOAD_PURPOSES } from '@/domain/upload';
import { users } from '@/server/features/members/tables';
import { among, instant } from '@/server/platform/columns';

export const uploads = pgTable(
  'uploads',
  {
    id: uuid().primaryKey(),
    /** Null once the account is deleted: the file is then served to nobody, and swept. */
    ownerId: uuid().references(() => users.id, { onDelete: 'set null' }),
    purpose: text({ enum: UPLOAD_PURPOSES }).notNull(),
    /** Who may read it besides those whom its purpose lets in. */
    readerIds: uuid().array().notNull().default([]),
    /** A message's photo that one of the two has reported, which opens it to reviewers. */
    reported: boolean().notNull().default(false),
    /** Since when no record has shown it. Null while one does. */
    unattachedSince: instant(),
    createdAt: instant().notNull(),
  },
  (table) => [
    check('uploads_purpose', among(table.purpose, UPLOAD_PURPOSES)),
    index('uploads_owner').on(table.ownerId),
    index('uploads_unattached').on(table.unattachedSince),
  ],
);
