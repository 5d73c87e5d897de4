import { eq } from 'drizzle-orm';

import { DECISIONS } from '@/domain/finder/lifecycle';
import { keyOf, number, object } from '@/domain/validation';
import type { Context } from '@/server/platform/context';
import type { Feature } from '@/server/platform/feature';
import { found, parse } from '@/server/platform/refusal';
import { route } from '@/server/platform/route';

import { decide, discuss } from './deciding';
import { listIncoming, markOpened, readIncoming } from './incoming';
import { listOwnRequirements, readOwnRequirement } from './ownRequirements';
import { listOffers, readOffers } from './reading';
import { respond, withdraw } from './responding';
import { responses } from './tables';

const decisionSchema = object({
  decision: keyOf(DECISIONS).required(),
  version: number().integer().required(),
});

const readOffer = async (ctx: Context, viewerId: string, id: string) =>
  found(await readOffers(ctx, viewerId, eq(responses.id, id)));

const buyerRoutes = [
  route('GET', '/requirements', 'member', ({ ctx, caller, query }) =>
    listOwnRequirements(ctx, caller.id, query),
  ),
  route('GET', '/requirements/:id', 'member', ({ ctx, caller, params }) =>
    readOwnRequirement(ctx, caller.id, params.id),
  ),
  route('GET', '/requirements/:id/responses', 'member', ({ ctx, caller, params, query }) =>
    listOffers(ctx, caller.id, params.id, query),
  ),
  route('POST', '/responses/:id/decision', 'member', async ({ ctx, caller, params, body }) => {
    await decide(ctx, caller.profile, params.id, parse(decisionSchema, body));
    return readOffer(ctx, caller.id, params.id);
  }),
  route('POST', '/responses/:id/thread', 'member', async ({ ctx, caller, params }) => {
    await discuss(ctx, caller.id, params.id);
    return readOffer(ctx, caller.id, params.id);
  }),
];

const sellerRoutes = [
  route('GET', '/requirements/incoming', 'seller', ({ ctx, caller, query }) =>
    listIncoming(ctx, caller.profile, query),
  ),
  route('GET', '/requirements/incoming/:id', 'seller', ({ ctx, caller, params }) =>
    readIncoming(ctx, caller.profile, params.id),
  ),
  route('PUT', '/requirements/incoming/:id/opened', 'seller', ({ ctx, caller, params }) =>
    markOpened(ctx, caller.profile, params.id),
  ),
  route('POST', '/requirements/:id/responses', 'seller', async ({ ctx, caller, params, body }) =>
    readOffer(ctx, caller.id, await respond(ctx, caller.id, params.id, body)),
  ),
  route('POST', '/responses/:id/withdrawal', 'seller', async ({ ctx, caller, params }) => {
    await withdraw(ctx, caller.id, params.id);
    return readOffer(ctx, caller.id, params.id);
  }),
];

export const offers: Feature = { routes: [...buyerRoutes, ...sellerRoutes] };
