import { index, jsonb, pgTable, uuid } from 'drizzle-orm/pg-core';

import type { NoticeSubject } from '@/domain/notice';
import { ownedBy } from '@/server/features/members/tables';
import { instant } from '@/server/platform/columns';

export const notices = pgTable(
  'notices',
  {
    id: uuid().primaryKey().defaultRandom(),
    profileId: ownedBy(),
    subject: jsonb().$type<NoticeSubject>().notNull(),
    readAt: instant(),
    createdAt: instant().notNull(),
  },
  (table) => [index('notices_profile').on(table.profileId, table.createdAt, table.id)],
);
