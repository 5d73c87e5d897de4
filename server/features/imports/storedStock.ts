import { and, eq, gt } from 'drizzle-orm';

import { listings, type ListingRow } from '@/server/features/listings/tables';
import type { Context } from '@/server/platform/context';

// Other requests are answered between pages.
const PAGE = 2000;

/** All of a seller's stones, oldest first. With `lock`, nothing else changes them until commit. */
export async function storedStock(
  ctx: Context,
  sellerId: string,
  { lock = false } = {},
): Promise<ListingRow[]> {
  const stock: ListingRow[] = [];
  let page: ListingRow[];
  do {
    const last = stock.at(-1);
    const query = ctx.db
      .select()
      .from(listings)
      .where(and(eq(listings.sellerId, sellerId), last && gt(listings.id, last.id)))
      .orderBy(listings.id)
      .limit(PAGE);
    page = await (lock ? query.for('no key update') : query);
    stock.push(...page);
  } while (page.length === PAGE);
  return stock.sort((a, b) => a.createdAt.getTime() - b.createdAt.getTime());
}
