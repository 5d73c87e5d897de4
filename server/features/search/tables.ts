import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import type { Sort } from '@/domain/search/filters';
import { ownedBy } from '@/server/features/members/tables';
import { instant } from '@/server/platform/columns';

export const savedSearches = pgTable(
  'saved_searches',
  {
    id: uuid().primaryKey().defaultRandom(),
    profileId: ownedBy(),
    name: text().notNull(),
    /** The filters as a query string, a form that `GET /listings` must go on reading anyway. */
    query: text().notNull(),
    sort: text().$type<Sort>().notNull(),
    openedAt: instant().notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [index('saved_searches_profile').on(table.profileId)],
);
