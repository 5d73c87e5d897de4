import { index, pgTable, primaryKey, uuid } from 'drizzle-orm/pg-core';

import { listings } from '@/server/features/listings/tables';
import { ownedBy } from '@/server/features/members/tables';
import { instant } from '@/server/platform/columns';

export const savedListings = pgTable(
  'saved_listings',
  {
    profileId: ownedBy(),
    listingId: uuid()
      .notNull()
      .references(() => listings.id, { onDelete: 'cascade' }),
    savedAt: instant().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.profileId, table.listingId] }),
    index('saved_listings_listing').on(table.listingId),
  ],
);
