import { inArray, or, sql, type SQL } from 'drizzle-orm';
import type { AnyPgColumn } from 'drizzle-orm/pg-core';

import { listings } from '@/server/features/listings/tables';
import type { Context } from '@/server/platform/context';

const holds = (column: AnyPgColumn, text: string) =>
  sql`strpos(lower(${column}), lower(${text})) > 0`;

/** What a seller's own search finds among their listings, whatever their status. */
export async function stockSearch(_ctx: Context, q: string): Promise<SQL | undefined> {
  if (!q) return undefined;
  const words = q.toLowerCase().split(/[\s,;]+/);
  return or(
    holds(listings.stockNumber, q),
    holds(listings.certNumber, q),
    inArray(sql`lower(${listings.stockNumber})`, words),
  );
}
