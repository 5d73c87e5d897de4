import { and, eq } from 'drizzle-orm';

import { boolean, object, uuid } from '@/domain/validation';
import type { Feature } from '@/server/platform/feature';
import { recurring } from '@/server/platform/jobs';
import { parse } from '@/server/platform/refusal';
import { route } from '@/server/platform/route';

import { changeChoices, choicesOf } from './choices';
import { forgetOldNotices, markRead } from './clearing';
import { deliverToSockets, tellOfReading } from './delivery';
import { countUnread, listNotices } from './reading';
import { notices } from './tables';

const readSchema = object({ id: uuid(), requirementId: uuid() });

const choicesSchema = object({
  responses: boolean(),
  matches: boolean(),
  specialties: boolean(),
  outcomes: boolean(),
  popUps: boolean(),
});

// Notices tell of reviews and lapses, so they need neither approval nor a subscription.
export const notifications: Feature = {
  routes: [
    route('GET', '/notifications', 'profile', ({ ctx, caller, query }) =>
      listNotices(ctx, caller.id, query),
    ),
    route('GET', '/notifications/unread', 'profile', async ({ ctx, caller }) => ({
      count: await countUnread(ctx, caller.id),
    })),
    route('POST', '/notifications/read', 'profile', async ({ ctx, caller, body }) => {
      const { id, requirementId } = parse(readSchema, body);
      const which = and(
        id ? eq(notices.id, id) : undefined,
        requirementId ? eq(notices.requirementId, requirementId) : undefined,
      );
      await markRead(ctx, caller.id, which);
    }),
    route('GET', '/notifications/choices', 'profile', ({ ctx, caller }) =>
      choicesOf(ctx, caller.id),
    ),
    route('PATCH', '/notifications/choices', 'profile', async ({ ctx, caller, body }) => {
      await changeChoices(ctx, caller.id, parse(choicesSchema, body));
      return choicesOf(ctx, caller.id);
    }),
  ],
  listeners: [deliverToSockets, tellOfReading],
  workers: [recurring('forget-notices', '40 3 * * *', forgetOldNotices)],
};
