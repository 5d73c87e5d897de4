import { and, isNull } from 'drizzle-orm';

import { object, uuid } from '@/domain/validation';
import type { Feature } from '@/server/platform/feature';
import { recurring } from '@/server/platform/jobs';
import { parse } from '@/server/platform/refusal';
import { route } from '@/server/platform/route';

import { deliveries } from './delivery';
import { listMessages } from './history';
import { listThreads, readThread } from './inbox';
import { openListingThread } from './opening';
import { threads } from './tables';
import { countUnread } from './unread';

const openingSchema = object({ listingId: uuid().required() });

export const chat: Feature = {
  routes: [
    route('GET', '/threads', 'member', ({ ctx, caller, query }) =>
      listThreads(ctx, caller.id, query),
    ),
    route('POST', '/threads', 'member', async ({ ctx, caller, body }) => {
      const { listingId } = parse(openingSchema, body);
      return readThread(ctx, caller.id, await openListingThread(ctx, caller.id, listingId));
    }),
    route('GET', '/threads/unread', 'member', ({ ctx, caller }) => countUnread(ctx, caller.id)),
    route('GET', '/threads/:id', 'member', ({ ctx, caller, params }) =>
      readThread(ctx, caller.id, params.id),
    ),
    route('GET', '/threads/:id/messages', 'member', ({ ctx, caller, params, query }) =>
      listMessages(ctx, caller.id, params.id, query),
    ),
  ],
  listeners: deliveries,
  workers: [
    recurring('forget-deserted-threads', '20 3 * * *', async ({ db }) => {
      await db.delete(threads).where(and(isNull(threads.buyerId), isNull(threads.sellerId)));
    }),
  ],
};
