import { and, count, eq, type SQL } from 'drizzle-orm';

import { stockQuerySchema, type Listing, type StockCounts } from '@/domain/listing';
import type { Page } from '@/domain/wire';
import { presentListing, selectListings } from '@/server/features/listings/reading';
import { listings } from '@/server/features/listings/tables';
import type { Feature } from '@/server/platform/feature';
import { newestFirst } from '@/server/platform/paging';
import { parse } from '@/server/platform/refusal';
import { route, type Call } from '@/server/platform/route';

import { stockSearch } from './search';

type StockCall = Call<'member', never>;

async function wantedStock({ ctx, caller, query, language }: StockCall): Promise<SQL | undefined> {
  const { status, q } = parse(stockQuerySchema, query);
  return and(
    eq(listings.sellerId, caller.id),
    status ? eq(listings.status, status) : undefined,
    await stockSearch(ctx, q, language),
  );
}

/** Last changed first, so a stone that was just moved tops its new list. */
async function listStock(call: StockCall): Promise<Page<Listing>> {
  const page = newestFirst(call.query, listings.updatedAt, listings.id);
  const rows = await selectListings(call.ctx)
    .where(and(await wantedStock(call), page.where))
    .orderBy(...page.orderBy)
    .limit(page.fetch);
  return page.toPage(
    rows,
    ({ row }) => [row.updatedAt, row.id],
    (found) => presentListing(found, call.caller.id),
  );
}

async function countStock(call: StockCall): Promise<StockCounts> {
  const rows = await call.ctx.db
    .select({ status: listings.status, stones: count() })
    .from(listings)
    .where(await wantedStock(call))
    .groupBy(listings.status);
  const counts = { draft: 0, active: 0, paused: 0, sold: 0 };
  for (const { status, stones } of rows) counts[status] = stones;
  return counts;
}

async function listStockIds(call: StockCall): Promise<{ ids: string[] }> {
  const rows = await call.ctx.db
    .select({ id: listings.id })
    .from(listings)
    .where(await wantedStock(call));
  return { ids: rows.map(({ id }) => id) };
}

// Reading needs no Pro plan, so that a seller who has left it can see why their stock is paused.
export const myStock: Feature = {
  routes: [
    route('GET', '/listings/mine', 'member', listStock),
    route('GET', '/listings/mine/counts', 'member', countStock),
    route('GET', '/listings/mine/ids', 'member', listStockIds),
  ],
};
