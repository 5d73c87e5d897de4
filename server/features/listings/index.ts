import { and, eq, or } from 'drizzle-orm';

import type { Listing } from '@/domain/listing';
import type { Context } from '@/server/platform/context';
import type { Feature } from '@/server/platform/feature';
import { found } from '@/server/platform/refusal';
import { route } from '@/server/platform/route';

import { onSale, presentListing, selectListings } from './reading';
import { listings } from './tables';
import { changeListing, deleteDraft, saveListing } from './writing';

async function readListing(ctx: Context, viewerId: string, id: string): Promise<Listing> {
  const visible = or(onSale(ctx), eq(listings.sellerId, viewerId));
  return presentListing(
    found(await selectListings(ctx).where(and(eq(listings.id, id), visible))),
    viewerId,
  );
}

export const stock: Feature = {
  routes: [
    route('GET', '/listings/:id', 'member', ({ ctx, caller, params }) =>
      readListing(ctx, caller.id, params.id),
    ),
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
