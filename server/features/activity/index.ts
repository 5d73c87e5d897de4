import { and, eq, or } from 'drizzle-orm';

import { keyOf, object, uuid } from '@/domain/validation';
import { onSale } from '@/server/features/listings/reading';
import { listings } from '@/server/features/listings/tables';
import type { Feature } from '@/server/platform/feature';
import { found, parse } from '@/server/platform/refusal';
import { route } from '@/server/platform/route';

import { recordEvent } from './recording';

// Saves, threads and matches come from the actions themselves, so no caller can claim one.
const viewSchema = object({ type: keyOf(['view']).required(), listingId: uuid().required() });

export const activity: Feature = {
  routes: [
    route('POST', '/events', 'member', async ({ ctx, caller, body }) => {
      const { listingId } = parse(viewSchema, body);
      const visible = or(onSale(ctx), eq(listings.sellerId, caller.id));
      const { sellerId } = found(
        await ctx.db
          .select({ sellerId: listings.sellerId })
          .from(listings)
          .where(and(eq(listings.id, listingId), visible)),
      );
      await recordEvent(ctx, caller.profile, { type: 'view', listingId, sellerId });
    }),
  ],
};
