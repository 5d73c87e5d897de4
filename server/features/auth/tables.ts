import { check, integer, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';

import { CODE_CHANNELS } from '@/domain/credentials';
import { among, instant } from '@/server/platform/columns';

const CODE_PURPOSES = ['sign_in', 'reset', 'confirm_email', 'confirm_phone'] as const;
export type CodePurpose = (typeof CODE_PURPOSES)[number];

/** The one live code of each purpose for an address, which need not be a member's. */
export const oneTimeCodes = pgTable(
  'one_time_codes',
  {
    id: uuid().primaryKey(),
    email: text().notNull(),
    purpose: text({ enum: CODE_PURPOSES }).notNull(),
    channel: text({ enum: CODE_CHANNELS }).notNull(),
    /** An address or a phone number. Null when there is nobody to send it to. */
    recipient: text(),
    /** Null until the job that sends the code has made it. */
    codeHash: text(),
    tries: integer().notNull(),
    expiresAt: instant().notNull(),
  },
  (table) => [
    check('one_time_codes_purpose', among(table.purpose, CODE_PURPOSES)),
    check('one_time_codes_channel', among(table.channel, CODE_CHANNELS)),
    uniqueIndex('one_time_codes_live').on(table.email, table.purpose),
  ],
);
