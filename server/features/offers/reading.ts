import { and, eq, or, type SQL } from 'drizzle-orm';

import type { Offer } from '@/domain/finder/types';
import { pricePerCarat } from '@/domain/money';
import type { Page } from '@/domain/wire';
import { notBlocked } from '@/server/features/blocking/between';
import { threads } from '@/server/features/chat/tables';
import { requirements } from '@/server/features/finder/tables';
import { listingsById } from '@/server/features/listings/reading';
import { companyColumns } from '@/server/features/members/present';
import { profiles } from '@/server/features/members/tables';
import type { Context } from '@/server/platform/context';
import { newestFirst } from '@/server/platform/paging';

import { responses } from './tables';

/** The responses that a member sent or received. Sellers never see each other's. */
function selectOffers(ctx: Context, viewerId: string, which?: SQL) {
  return ctx.db
    .select({ row: responses, seller: companyColumns, threadId: threads.id })
    .from(responses)
    .innerJoin(requirements, eq(requirements.id, responses.requirementId))
    .innerJoin(profiles, eq(profiles.id, responses.sellerId))
    .leftJoin(
      threads,
      and(eq(threads.requirementId, requirements.id), eq(threads.sellerId, responses.sellerId)),
    )
    .where(
      and(
        or(
          eq(responses.sellerId, viewerId),
          and(eq(requirements.buyerId, viewerId), notBlocked(viewerId, responses.sellerId)),
        ),
        which,
      ),
    );
}

type FoundOffer = Awaited<ReturnType<typeof selectOffers>>[number];

async function presentOffers(ctx: Context, viewerId: string, found: FoundOffer[]) {
  const listingIds = found.flatMap(({ row }) => row.listingId ?? []);
  const stones = await listingsById(ctx, listingIds, viewerId);
  return found.map(({ row, seller, threadId }): Offer => {
    const listing = stones.get(row.listingId ?? '') ?? null;
    const carat = listing?.carat ?? row.carat;
    return {
      ...row,
      ...{ seller, threadId, listing, carat },
      pricePerCarat: row.price && carat && pricePerCarat(row.price, carat, row.currency),
      createdAt: row.createdAt.toISOString(),
      updatedAt: row.updatedAt.toISOString(),
    };
  });
}

export async function readOffers(ctx: Context, viewerId: string, which: SQL): Promise<Offer[]> {
  return presentOffers(ctx, viewerId, await selectOffers(ctx, viewerId, which));
}

export async function listOffers(
  ctx: Context,
  viewerId: string,
  requirementId: string,
  query: unknown,
): Promise<Page<Offer>> {
  const page = newestFirst(query, responses.createdAt, responses.id);
  const which = and(eq(responses.requirementId, requirementId), page.where);
  const rows = await selectOffers(ctx, viewerId, which)
    .orderBy(...page.orderBy)
    .limit(page.fetch);
  const { items, nextCursor } = page.toPage(
    rows,
    ({ row }) => [row.createdAt, row.id],
    (found) => found,
  );
  return { items: await presentOffers(ctx, viewerId, items), nextCursor };
}
