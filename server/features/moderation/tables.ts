import { sql } from 'drizzle-orm';
import { boolean, check, index, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';

import { REPORT_ACTIONS, REPORT_TARGETS } from '@/domain/report';
import { ownedBy, profiles } from '@/server/features/members/tables';
import { among, instant } from '@/server/platform/columns';

const memberOrDeleted = () => uuid().references(() => profiles.id, { onDelete: 'set null' });

export const reports = pgTable(
  'reports',
  {
    id: uuid().primaryKey().defaultRandom(),
    reporterId: memberOrDeleted(),
    accusedId: ownedBy(),
    targetType: text({ enum: REPORT_TARGETS }).notNull(),
    targetId: uuid().notNull(),
    reason: text().notNull(),
    createdAt: instant().notNull(),
    action: text({ enum: REPORT_ACTIONS }),
    decidedBy: memberOrDeleted(),
    decidedAt: instant(),
    /** What the decision paused, so that lifting it frees nothing that another report holds. */
    heldListingIds: uuid().array().notNull().default([]),
    /** Whether the seller had already withdrawn it, in which case it is not put back on sale. */
    wasWithdrawn: boolean().notNull().default(false),
    liftedAt: instant(),
  },
  (table) => [
    check('reports_target_type', among(table.targetType, REPORT_TARGETS)),
    check('reports_action', among(table.action, REPORT_ACTIONS)),
    uniqueIndex('reports_one_open')
      .on(table.reporterId, table.targetId)
      .where(sql`action is null`),
    index('reports_accused').on(table.accusedId),
  ],
);
