import type { Feature } from '@/server/platform/feature';
import { route } from '@/server/platform/route';

import { listSaved, savedIds, saveStone, unsaveStone } from './shortlist';

export const saved: Feature = {
  routes: [
    route('GET', '/saved', 'member', ({ ctx, caller, query }) => listSaved(ctx, caller.id, query)),
    route('GET', '/saved/ids', 'member', ({ ctx, caller }) => savedIds(ctx, caller.id)),
    route('PUT', '/saved/:listingId', 'member', ({ ctx, caller, params }) =>
      saveStone(ctx, caller.profile, params.listingId),
    ),
    route('DELETE', '/saved/:listingId', 'member', ({ ctx, caller, params }) =>
      unsaveStone(ctx, caller.id, params.listingId),
    ),
  ],
};
