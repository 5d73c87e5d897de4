import type { Profile } from '@/domain/member';
import type { Context } from '@/server/platform/context';

import { events } from './tables';

type Happening = { sellerId: string } & (
  | { type: 'view' | 'save'; listingId: string }
  | { type: 'message'; threadId: string; listingId: string | null; requirementId: string | null }
);

/** Counts something for a seller. Repeats, and the seller's own doings, count for nothing. */
export async function recordEvent(
  ctx: Context,
  actor: Pick<Profile, 'id' | 'country' | 'companyType'>,
  happening: Happening,
): Promise<void> {
  if (actor.id === happening.sellerId) return;
  await ctx.db
    .insert(events)
    .values({
      ...happening,
      actorId: actor.id,
      actorCountry: actor.country,
      actorCompanyType: actor.companyType,
      at: ctx.now(),
    })
    .onConflictDoNothing();
}
