import { sql } from 'drizzle-orm';
import { check, index, pgTable, primaryKey } from 'drizzle-orm/pg-core';

import { ownedBy } from '@/server/features/members/tables';
import { instant } from '@/server/platform/columns';

export const blocks = pgTable(
  'blocks',
  { blockerId: ownedBy(), blockedId: ownedBy(), createdAt: instant().notNull() },
  (table) => [
    primaryKey({ columns: [table.blockerId, table.blockedId] }),
    check('blocks_not_self', sql`blocker_id <> blocked_id`),
    index('blocks_blocked').on(table.blockedId, table.blockerId),
  ],
);
