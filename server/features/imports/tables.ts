import { json, pgTable } from 'drizzle-orm/pg-core';

import type { ImportSettings, WordChoice } from '@/domain/imports';
import { ownedBy } from '@/server/features/members/tables';

/** What a seller chose in earlier imports, the latest last. The files themselves are never kept. */
export const importChoices = pgTable('import_choices', {
  sellerId: ownedBy().primaryKey(),
  /** A seller's words mean the same in all their files. */
  words: json().$type<WordChoice[]>().notNull(),
  /** "Price" may mean something else in another file, so the rest is kept by layout. */
  layouts: json().$type<(ImportSettings & { layout: string })[]>().notNull(),
});
