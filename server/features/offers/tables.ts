import { sql } from 'drizzle-orm';
import {
  check,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';

import { RESPONSE_STATUSES } from '@/domain/finder/statuses';
import { requirements } from '@/server/features/finder/tables';
import { listings } from '@/server/features/listings/tables';
import { ownedBy } from '@/server/features/members/tables';
import { among, carats, instant, money } from '@/server/platform/columns';

export const responses = pgTable(
  'responses',
  {
    id: uuid().primaryKey().defaultRandom(),
    requirementId: uuid()
      .notNull()
      .references(() => requirements.id, { onDelete: 'cascade' }),
    sellerId: ownedBy(),
    listingId: uuid().references(() => listings.id, { onDelete: 'set null' }),
    offeredPrice: money(),
    // Copied from a linked listing, so that repricing it cannot change an offer behind its version.
    price: money(),
    carat: carats(),
    currency: text().notNull(),
    note: text().notNull().default(''),
    status: text({ enum: RESPONSE_STATUSES }).notNull().default('sent'),
    version: integer().notNull().default(1),
    createdAt: instant().notNull(),
    updatedAt: instant().notNull(),
  },
  (table) => [
    check('responses_status', among(table.status, RESPONSE_STATUSES)),
    check('responses_price', sql`offered_price > 0`),
    uniqueIndex('responses_one_per_seller').on(table.requirementId, table.sellerId),
    index('responses_seller').on(table.sellerId, table.updatedAt),
    index('responses_listing').on(table.listingId),
  ],
);

export type ResponseRow = typeof responses.$inferSelect;

/** The requirements that a seller has opened, which are no longer new to them. */
export const openedRequirements = pgTable(
  'opened_requirements',
  {
    sellerId: ownedBy(),
    requirementId: uuid()
      .notNull()
      .references(() => requirements.id, { onDelete: 'cascade' }),
  },
  (table) => [
    primaryKey({ columns: [table.sellerId, table.requirementId] }),
    index('opened_requirements_requirement').on(table.requirementId),
  ],
);
