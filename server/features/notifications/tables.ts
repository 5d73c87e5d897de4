import { sql } from 'drizzle-orm';
import { boolean, index, jsonb, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';

import type { NoticeSubject } from '@/domain/notice';
import { requirements } from '@/server/features/finder/tables';
import { ownedBy, profiles } from '@/server/features/members/tables';
import { instant } from '@/server/platform/columns';

export const notices = pgTable(
  'notices',
  {
    id: uuid().primaryKey().defaultRandom(),
    profileId: ownedBy(),
    senderId: uuid().references(() => profiles.id, { onDelete: 'cascade' }),
    subject: jsonb().$type<NoticeSubject>().notNull(),
    kind: text().generatedAlwaysAs(sql`subject ->> 'kind'`),
    requirementId: uuid()
      .references(() => requirements.id, { onDelete: 'cascade' })
      .generatedAlwaysAs(sql`(subject ->> 'requirementId')::uuid`),
    readAt: instant(),
    createdAt: instant().notNull(),
  },
  (table) => [
    uniqueIndex('notices_once').on(
      table.requirementId,
      table.profileId,
      table.senderId,
      table.kind,
    ),
    index('notices_profile').on(table.profileId, table.createdAt, table.id),
    index('notices_unread')
      .on(table.profileId, table.senderId)
      .where(sql`read_at is null`),
    index('notices_sender').on(table.senderId),
  ],
);

/** Only members who have changed a choice have a row. */
export const noticeChoices = pgTable('notice_choices', {
  profileId: ownedBy().primaryKey(),
  responses: boolean().notNull(),
  matches: boolean().notNull(),
  specialties: boolean().notNull(),
  outcomes: boolean().notNull(),
  popUps: boolean().notNull(),
});
