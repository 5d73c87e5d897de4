import { tz } from '@date-fns/tz';
import { differenceInCalendarDays } from 'date-fns';

import type { StoneReport } from '@/domain/analytics';
import { presentListing, selectListings } from '@/server/features/listings/reading';
import type { Context } from '@/server/platform/context';
import { found } from '@/server/platform/refusal';

import { readPriceStanding } from './likeStones';
import { ownListing } from './performance';

export async function readStoneReport(
  ctx: Context,
  sellerId: string,
  listingId: string,
): Promise<StoneReport> {
  const row = found(await selectListings(ctx).where(ownListing(sellerId, listingId)));
  const listing = presentListing(row, sellerId);
  const { status, publishedAt } = listing;
  return {
    listing,
    daysListed:
      status === 'active' && publishedAt
        ? differenceInCalendarDays(ctx.now(), publishedAt, { in: tz('UTC') }) + 1
        : null,
    price: await readPriceStanding(ctx, listing),
  };
}
