import { and, count, eq, sql } from 'drizzle-orm';

import type { MatchPage, MatchPreview } from '@/domain/finder/types';
import { notBlocked } from '@/server/features/blocking/between';
import { statusAt } from '@/server/features/finder/reading';
import { requirements } from '@/server/features/finder/tables';
import { listingsById } from '@/server/features/listings/reading';
import { listings } from '@/server/features/listings/tables';
import type { Context } from '@/server/platform/context';
import { newestFirst } from '@/server/platform/paging';
import { found } from '@/server/platform/refusal';

import { suits, type Wanted } from './rule';

export const PREVIEW_PHOTOS = 3;
export const coverPhoto = sql<string>`${listings.photos}[1]`;

export async function previewMatches(ctx: Context, wanted: Wanted): Promise<MatchPreview> {
  const bySeller = ctx.db
    .select({ stones: count().as('stones') })
    .from(listings)
    .where(suits(ctx, wanted))
    .groupBy(listings.sellerId)
    .as('by_seller');
  const totals = found(
    await ctx.db
      .select({
        stones: sql`coalesce(sum(${bySeller.stones}), 0)`.mapWith(Number),
        sellers: count(),
      })
      .from(bySeller),
  );
  // Asking for no more than there are ends the search at the last of them.
  const covers = await ctx.db
    .select({ photo: coverPhoto })
    .from(listings)
    .where(suits(ctx, wanted))
    .limit(Math.min(totals.stones, PREVIEW_PHOTOS));
  return { ...totals, photos: covers.map(({ photo }) => photo) };
}

/** A requirement's buyer gets every stone that matches it. Anyone else gets only their own. */
export async function listMatches(
  ctx: Context,
  viewerId: string,
  requirementId: string,
  query: unknown,
): Promise<MatchPage> {
  const page = newestFirst(query, listings.publishedAt, listings.id);
  const wanted = found(
    await ctx.db
      .select()
      .from(requirements)
      .where(and(eq(requirements.id, requirementId), notBlocked(viewerId, requirements.buyerId))),
  );
  if (statusAt(ctx.now(), wanted) !== 'open') return { items: [], nextCursor: null, total: 0 };

  const matching = and(
    suits(ctx, wanted),
    wanted.buyerId === viewerId ? undefined : eq(listings.sellerId, viewerId),
  );
  const [rows, total] = await Promise.all([
    ctx.db
      .select({ id: listings.id, at: sql`${listings.publishedAt}`.mapWith(listings.publishedAt) })
      .from(listings)
      .where(and(matching, page.where))
      .orderBy(...page.orderBy)
      .limit(page.fetch),
    ctx.db.$count(listings, matching),
  ]);
  const { items: ids, nextCursor } = page.toPage(
    rows,
    ({ at, id }) => [at, id],
    ({ id }) => id,
  );
  const stones = await listingsById(ctx, ids, viewerId);
  return { items: ids.flatMap((id) => stones.get(id) ?? []), nextCursor, total };
}
