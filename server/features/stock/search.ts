import { inArray, or, sql, type SQL } from 'drizzle-orm';
import type { AnyPgColumn } from 'drizzle-orm/pg-core';

import type { Language } from '@/domain/language';
import { listings } from '@/server/features/listings/tables';
import { matchingFilters } from '@/server/features/search/conditions';
import { readFilters } from '@/server/features/search/request';
import type { Context } from '@/server/platform/context';

const holds = (column: AnyPgColumn, text: string) =>
  sql`strpos(lower(${column}), lower(${text})) > 0`;

/** A column of stock numbers pasted from a sheet. In "2 ct ruby", the 2 is not one. */
function amongStockNumbers(q: string): SQL | undefined {
  const numbers = q.toLowerCase().split(/[,;]/.test(q) ? /\s*[,;]\s*/ : /\s+/);
  const isList = numbers.every((number) => /\d|^$/.test(number));
  return isList ? inArray(sql`lower(${listings.stockNumber})`, numbers) : undefined;
}

/** A seller's own search: part of a stock or report number, several whole ones, or trade words. */
export async function stockSearch(
  ctx: Context,
  q: string,
  language: Language = 'en',
): Promise<SQL | undefined> {
  if (!q) return undefined;
  return or(
    holds(listings.stockNumber, q),
    holds(listings.certNumber, q),
    amongStockNumbers(q),
    await matchingFilters(ctx, await readFilters(ctx, { q }, language)),
  );
}
