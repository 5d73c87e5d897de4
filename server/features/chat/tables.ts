import { sql } from 'drizzle-orm';
import { check, index, integer, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';

import { requirements } from '@/server/features/finder/tables';
import { listings } from '@/server/features/listings/tables';
import { profiles } from '@/server/features/members/tables';
import { instant } from '@/server/platform/columns';

/** Null stands for a deleted user. */
const participant = () => uuid().references(() => profiles.id, { onDelete: 'set null' });

export const threads = pgTable(
  'threads',
  {
    id: uuid().primaryKey().defaultRandom(),
    buyerId: participant(),
    sellerId: participant(),
    listingId: uuid().references(() => listings.id, { onDelete: 'set null' }),
    requirementId: uuid().references(() => requirements.id, { onDelete: 'set null' }),
    lastSeq: integer().notNull().default(0),
    buyerReadSeq: integer().notNull().default(0),
    sellerReadSeq: integer().notNull().default(0),
    lastMessageAt: instant(),
    createdAt: instant().notNull(),
  },
  (table) => [
    check('threads_two_members', sql`buyer_id <> seller_id`),
    uniqueIndex('threads_listing').on(table.listingId, table.buyerId),
    uniqueIndex('threads_requirement').on(table.requirementId, table.sellerId),
    index('threads_buyer').on(table.buyerId),
    index('threads_seller').on(table.sellerId),
    index('threads_buyer_unread')
      .on(table.buyerId)
      .where(sql`buyer_read_seq < last_seq`),
    index('threads_seller_unread')
      .on(table.sellerId)
      .where(sql`seller_read_seq < last_seq`),
  ],
);

export const messages = pgTable(
  'messages',
  {
    id: uuid().primaryKey().defaultRandom(),
    threadId: uuid()
      .notNull()
      .references(() => threads.id, { onDelete: 'cascade' }),
    seq: integer().notNull(),
    senderId: participant(),
    clientId: text().notNull(),
    text: text().notNull(),
    photoUrl: text(),
    createdAt: instant().notNull(),
  },
  (table) => [
    uniqueIndex('messages_seq').on(table.threadId, table.seq),
    uniqueIndex('messages_client_id').on(table.senderId, table.threadId, table.clientId),
  ],
);
