import { and, eq, ne } from 'drizzle-orm';

import type { Listing } from '@/domain/listing';
import type { Profile } from '@/domain/member';
import { MAX_SAVED_STONES, type SavedIds } from '@/domain/saved';
import type { Page } from '@/domain/wire';
import { recordEvent } from '@/server/features/activity/recording';
import { onSale, presentListing } from '@/server/features/listings/reading';
import { listings } from '@/server/features/listings/tables';
import { companyColumns } from '@/server/features/members/present';
import { profiles } from '@/server/features/members/tables';
import type { Context } from '@/server/platform/context';
import { transaction } from '@/server/platform/database';
import { newestFirst } from '@/server/platform/paging';
import { found, Refusal } from '@/server/platform/refusal';

import { savedListings } from './tables';

const savedBy = (profileId: string) => eq(savedListings.profileId, profileId);

/** A stone that has left the market can be recognised, but its terms are private again. */
const WITHHELD_ONCE_GONE = {
  price: null,
  pricePerCarat: null,
  certNumber: null,
  certImageUrl: null,
  stockNumber: null,
} satisfies Partial<Listing>;

export function saveStone(
  ctx: Context,
  member: Pick<Profile, 'id' | 'country' | 'companyType'>,
  listingId: string,
): Promise<void> {
  return transaction(ctx, async (tx) => {
    const { sellerId } = found(
      await tx.db
        .select({ sellerId: listings.sellerId })
        .from(listings)
        .where(and(eq(listings.id, listingId), onSale(tx)))
        .for('key share'),
    );
    const others = and(savedBy(member.id), ne(savedListings.listingId, listingId));
    if ((await tx.db.$count(savedListings, others)) >= MAX_SAVED_STONES)
      throw new Refusal(409, 'discover.refusals.too_many_saved_stones', {
        params: { max: MAX_SAVED_STONES },
      });
    await tx.db
      .insert(savedListings)
      .values({ profileId: member.id, listingId, savedAt: tx.now() })
      .onConflictDoNothing();
    await recordEvent(tx, member, { type: 'save', sellerId, listingId });
  });
}

export async function unsaveStone(ctx: Context, profileId: string, listingId: string) {
  await ctx.db
    .delete(savedListings)
    .where(and(savedBy(profileId), eq(savedListings.listingId, listingId)));
}

export async function savedIds(ctx: Context, profileId: string): Promise<SavedIds> {
  const rows = await ctx.db
    .select({ id: savedListings.listingId })
    .from(savedListings)
    .where(savedBy(profileId));
  return { listingIds: rows.map(({ id }) => id) };
}

/** Last saved first. A stone whose status is not `active` is no longer available. */
export async function listSaved(
  ctx: Context,
  profileId: string,
  query: unknown,
): Promise<Page<Listing>> {
  const { savedAt, listingId } = savedListings;
  const page = newestFirst(query, savedAt, listingId);
  const rows = await ctx.db
    .select({ savedAt, row: listings, seller: companyColumns, isOnSale: onSale(ctx) })
    .from(savedListings)
    .innerJoin(listings, eq(listings.id, listingId))
    .innerJoin(profiles, eq(profiles.id, listings.sellerId))
    .where(and(savedBy(profileId), page.where))
    .orderBy(...page.orderBy)
    .limit(page.fetch);
  return page.toPage(
    rows,
    (stone) => [stone.savedAt, stone.row.id],
    (stone) => ({
      ...presentListing(stone, profileId),
      ...(!stone.isOnSale && WITHHELD_ONCE_GONE),
    }),
  );
}
