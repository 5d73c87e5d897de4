import { check, index, pgTable, text } from 'drizzle-orm/pg-core';

import { PLANS } from '@/domain/member';
import { ownedBy } from '@/server/features/members/tables';
import { among, instant } from '@/server/platform/columns';

/** What a member has paid for, in a store or by invoice. Their subscription is the best of these. */
export const purchases = pgTable(
  'purchases',
  {
    id: text().primaryKey(),
    profileId: ownedBy(),
    plan: text({ enum: PLANS }).notNull(),
    expiresAt: instant().notNull(),
  },
  (table) => [
    check('purchases_plan', among(table.plan, PLANS)),
    index('purchases_profile').on(table.profileId),
  ],
);
