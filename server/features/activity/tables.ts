import { sql } from 'drizzle-orm';
import { bigint, check, date, index, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';

import { COMPANY_TYPES } from '@/domain/member';
import { listings } from '@/server/features/listings/tables';
import { ownedBy } from '@/server/features/members/tables';
import { among, instant } from '@/server/platform/columns';

export const EVENT_TYPES = ['view', 'save', 'message', 'match'] as const;

/**
 * What happened to a seller's stones. The actor, requirement and thread have no foreign key, so
 * that a seller's figures stay as they were when another member leaves.
 */
export const events = pgTable(
  'events',
  {
    id: bigint({ mode: 'number' }).primaryKey().generatedAlwaysAsIdentity(),
    type: text({ enum: EVENT_TYPES }).notNull(),
    sellerId: ownedBy(),
    listingId: uuid().references(() => listings.id, { onDelete: 'cascade' }),
    requirementId: uuid(),
    threadId: uuid(),
    actorId: uuid().notNull(),
    actorCountry: text(),
    actorCompanyType: text({ enum: COMPANY_TYPES }),
    at: instant().notNull(),
    day: date()
      .notNull()
      .generatedAlwaysAs(sql`("at" at time zone 'UTC')::date`),
  },
  (table) => [
    check('events_type', among(table.type, EVENT_TYPES)),
    uniqueIndex('events_one_view')
      .on(table.listingId, table.actorId, table.day)
      .where(sql`type = 'view'`),
    uniqueIndex('events_one_save')
      .on(table.listingId, table.actorId)
      .where(sql`type = 'save'`),
    uniqueIndex('events_one_thread')
      .on(table.threadId)
      .where(sql`type = 'message'`),
    uniqueIndex('events_one_match')
      .on(table.requirementId, table.listingId)
      .where(sql`type = 'match'`),
    // Each figure is counted from one of these alone, without visiting the table. The first is
    // a prefix of the second, but its keys repeat, so it is stored small and read twice as fast.
    index('events_seller_day').on(table.sellerId, table.type, table.day),
    index('events_seller_listing').on(table.sellerId, table.type, table.day, table.listingId),
    index('events_listing_day').on(table.listingId, table.day, table.type),
    index('events_viewers')
      .on(table.sellerId, table.day, table.actorId, table.actorCountry, table.actorCompanyType)
      .where(sql`type = 'view'`),
  ],
);
