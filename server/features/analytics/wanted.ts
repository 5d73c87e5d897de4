import {
  and,
  arrayContains,
  count,
  eq,
  gte,
  inArray,
  lte,
  min,
  ne,
  not,
  notExists,
  type SQL,
} from 'drizzle-orm';

import {
  OWN_MARKETS,
  wantedSchema,
  WORLD,
  type AwaitingOffers,
  type WantedPage,
  type WantedQuery,
} from '@/domain/analytics';
import type { Profile } from '@/domain/member';
import { CARAT_BANDS } from '@/domain/vocabulary';
import { notBlocked } from '@/server/features/blocking/between';
import { isOpen } from '@/server/features/finder/open';
import { presentRequirement, selectRequirements } from '@/server/features/finder/reading';
import { requirements } from '@/server/features/finder/tables';
import { listings } from '@/server/features/listings/tables';
import { isInStock } from '@/server/features/matching/rule';
import { profiles } from '@/server/features/members/tables';
import { responses } from '@/server/features/offers/tables';
import type { Context } from '@/server/platform/context';
import { newestFirst } from '@/server/platform/paging';
import { found, parse } from '@/server/platform/refusal';

export type Seller = Pick<Profile, 'id' | 'markets'>;

/** Requirements that the seller could answer, from buyers in the chosen market. */
export function fromMarket(ctx: Context, seller: Seller, market = WORLD): SQL | undefined {
  const countries = { [WORLD]: [], [OWN_MARKETS]: seller.markets }[market] ?? [market];
  const buyers = ctx.db
    .select({ id: profiles.id })
    .from(profiles)
    .where(inArray(profiles.country, countries));
  return and(
    ne(requirements.buyerId, seller.id),
    notBlocked(seller.id, requirements.buyerId),
    countries.length > 0 ? inArray(requirements.buyerId, buyers) : undefined,
  );
}

/** The open requirements behind a figure. The figure and its list both come from here. */
export function isWanted(ctx: Context, seller: Seller, query: WantedQuery): SQL | undefined {
  const { market, species, shape, labGrown, listingId, only } = query;
  const band = CARAT_BANDS.find(({ key }) => key === query.band);
  const ownResponse = ctx.db
    .select({ id: responses.id })
    .from(responses)
    .where(and(eq(responses.requirementId, requirements.id), eq(responses.sellerId, seller.id)));
  return and(
    isOpen(ctx),
    fromMarket(ctx, seller, market),
    species && eq(requirements.species, species),
    shape && arrayContains(requirements.shapes, [shape]),
    band && and(lte(requirements.caratMin, band.max), gte(requirements.caratMax, band.min)),
    labGrown === undefined ? undefined : eq(requirements.labGrown, labGrown),
    listingId ? isInStock(ctx, seller.id, eq(listings.id, listingId)) : undefined,
    only === 'awaiting' ? and(isInStock(ctx, seller.id), notExists(ownResponse)) : undefined,
    only === 'unmatched' ? not(isInStock(ctx, seller.id)) : undefined,
  );
}

export async function readAwaitingOffers(ctx: Context, seller: Seller): Promise<AwaitingOffers> {
  return found(
    await ctx.db
      .select({ count: count(), firstDeadline: min(requirements.deadline) })
      .from(requirements)
      .where(isWanted(ctx, seller, { only: 'awaiting' })),
  );
}

export async function listWanted(
  ctx: Context,
  seller: Seller,
  query: unknown,
): Promise<WantedPage> {
  const wanted = isWanted(ctx, seller, parse(wantedSchema, query));
  const page = newestFirst(query, requirements.createdAt, requirements.id);
  const [rows, total] = await Promise.all([
    selectRequirements(ctx)
      .where(and(wanted, page.where))
      .orderBy(...page.orderBy)
      .limit(page.fetch),
    ctx.db.$count(requirements, wanted),
  ]);
  return {
    ...page.toPage(
      rows,
      ({ row }) => [row.createdAt, row.id],
      (requirement) => presentRequirement(requirement, ctx.now()),
    ),
    total,
  };
}
