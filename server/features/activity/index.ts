import { keyOf, object, uuid } from '@/domain/validation';
import { readListing } from '@/server/features/listings/reading';
import type { Feature } from '@/server/platform/feature';
import { parse } from '@/server/platform/refusal';
import { route } from '@/server/platform/route';

import { recordEvent } from './recording';

// Saves, threads and matches come from the actions themselves, so no caller can claim one.
const viewSchema = object({ type: keyOf(['view']).required(), listingId: uuid().required() });

export const activity: Feature = {
  routes: [
    route('POST', '/events', 'member', async ({ ctx, caller, body }) => {
      const { listingId } = parse(viewSchema, body);
      const { sellerId } = await readListing(ctx, caller.id, listingId);
      await recordEvent(ctx, caller.profile, { type: 'view', listingId, sellerId });
    }),
  ],
};
