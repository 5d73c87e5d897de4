import { and, eq, ne } from 'drizzle-orm';

import { selectionSchema, stockMoveSchema, type Listing } from '@/domain/listing';
import type { Page } from '@/domain/wire';
import type { Context } from '@/server/platform/context';
import type { Feature } from '@/server/platform/feature';
import { found, parse } from '@/server/platform/refusal';
import { route } from '@/server/platform/route';

import { deleteDraft, deleteDrafts } from './deleting';
import { moveStock } from './moving';
import { readListing } from './reading';
import { readSellerCompany } from './sellerCompany';
import { similarStones } from './similar';
import { listings } from './tables';
import { changeListing, saveListing } from './writing';

/** A stone that has left the market still leads to others like it. */
async function readSimilar(ctx: Context, viewerId: string, id: string): Promise<Page<Listing>> {
  const oncePublished = and(eq(listings.id, id), ne(listings.status, 'draft'));
  const stone = found(await ctx.db.select().from(listings).where(oncePublished));
  return { items: await similarStones(ctx, stone, viewerId), nextCursor: null };
}

export const stock: Feature = {
  routes: [
    route('GET', '/listings/:id', 'member', ({ ctx, caller, params }) =>
      readListing(ctx, caller.id, params.id),
    ),
    route('GET', '/listings/:id/similar', 'member', ({ ctx, caller, params }) =>
      readSimilar(ctx, caller.id, params.id),
    ),
    route('GET', '/companies/:id', 'member', ({ ctx, params }) =>
      readSellerCompany(ctx, params.id),
    ),
    route('POST', '/listings/moves', 'seller', async ({ ctx, caller, body, language }) =>
      moveStock(ctx, caller.id, parse(stockMoveSchema, body), language),
    ),
    route('POST', '/listings/deletions', 'seller', async ({ ctx, caller, body }) => ({
      deletedIds: await deleteDrafts(ctx, caller.id, parse(selectionSchema, body).ids),
    })),
    route('POST', '/listings/:id', 'seller', async ({ ctx, caller, params, body }) => {
      await saveListing(ctx, caller.id, params.id, body);
      return readListing(ctx, caller.id, params.id);
    }),
    route('PATCH', '/listings/:id', 'seller', async ({ ctx, caller, params, body }) => {
      await changeListing(ctx, caller.id, params.id, body);
      return readListing(ctx, caller.id, params.id);
    }),
    route('DELETE', '/listings/:id', 'seller', ({ ctx, caller, params }) =>
      deleteDraft(ctx, caller.id, params.id),
    ),
  ],
};
