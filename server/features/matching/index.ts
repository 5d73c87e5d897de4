import { criteriaSchema } from '@/domain/finder/schema';
import type { Feature } from '@/server/platform/feature';
import { parse } from '@/server/platform/refusal';
import { route } from '@/server/platform/route';

import { matchingWorkers } from './jobs';
import { listMatches, previewMatches } from './stones';

export const matching: Feature = {
  routes: [
    route('POST', '/requirements/preview', 'member', async ({ ctx, caller, body }) =>
      previewMatches(ctx, { ...parse(criteriaSchema, body), buyerId: caller.id }),
    ),
    route('GET', '/requirements/:id/matches', 'member', ({ ctx, caller, params, query }) =>
      listMatches(ctx, caller.id, params.id, query),
    ),
  ],
  workers: matchingWorkers,
};
