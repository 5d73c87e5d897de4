import { and, eq, inArray, isNotNull, isNull, ne, or, sql, type SQL } from 'drizzle-orm';

import { INCOMING_VIEWS, type IncomingRequirement } from '@/domain/finder/types';
import type { Profile } from '@/domain/member';
import { boolean, keyOf, object, uuid } from '@/domain/validation';
import type { Page } from '@/domain/wire';
import { notBlocked } from '@/server/features/blocking/between';
import { isOpen } from '@/server/features/finder/open';
import { presentRequirement, requirementColumns } from '@/server/features/finder/reading';
import { requirements } from '@/server/features/finder/tables';
import { listings } from '@/server/features/listings/tables';
import { fromOwnMatches, isInStock } from '@/server/features/matching/rule';
import { coverPhoto, PREVIEW_PHOTOS } from '@/server/features/matching/stones';
import { profiles } from '@/server/features/members/tables';
import { notices } from '@/server/features/notifications/tables';
import type { Context } from '@/server/platform/context';
import { newestFirst } from '@/server/platform/paging';
import { found, parse } from '@/server/platform/refusal';

import { readOffers } from './reading';
import { openedRequirements, responses } from './tables';

type Seller = Pick<Profile, 'id' | 'specialties'>;

const filterSchema = object({ view: keyOf(INCOMING_VIEWS), inStock: boolean(), listingId: uuid() });

function wasOpenedBy(sellerId: string) {
  const { sellerId: opener, requirementId } = openedRequirements;
  return sql<boolean>`exists (select from ${openedRequirements} where ${opener} = ${sellerId} and ${requirementId} = ${requirements.id})`;
}

const wasAnnouncedTo = (sellerId: string) =>
  sql`exists (select from ${notices} where ${notices.profileId} = ${sellerId} and ${notices.requirementId} = ${requirements.id})`;

/** Other members' requirements, each beside this seller's response if there is one. */
function selectForSeller(ctx: Context, sellerId: string, which?: SQL) {
  const matches = fromOwnMatches(ctx, sellerId);
  return ctx.db
    .select({
      ...requirementColumns,
      answeredAt: responses.updatedAt,
      wasOpened: wasOpenedBy(sellerId),
      matchCount: sql`(select count(*) ${matches})`.mapWith(Number),
      matchPhotos: sql<string[]>`array(select ${coverPhoto} ${matches} limit ${PREVIEW_PHOTOS})`,
    })
    .from(requirements)
    .innerJoin(profiles, eq(profiles.id, requirements.buyerId))
    .leftJoin(
      responses,
      and(eq(responses.requirementId, requirements.id), eq(responses.sellerId, sellerId)),
    )
    .where(
      and(ne(requirements.buyerId, sellerId), notBlocked(sellerId, requirements.buyerId), which),
    );
}

async function presentIncoming(
  ctx: Context,
  seller: Seller,
  rows: Awaited<ReturnType<typeof selectForSeller>>,
): Promise<IncomingRequirement[]> {
  const answered = rows.filter(({ answeredAt }) => answeredAt).map(({ row }) => row.id);
  const offers = await readOffers(ctx, seller.id, inArray(responses.requirementId, answered));
  return rows.map(({ row, buyer, answeredAt, wasOpened, ...matches }) => ({
    ...presentRequirement({ row, buyer }, ctx.now()),
    ...matches,
    isSpecialty: seller.specialties.includes(row.species),
    isNew: !wasOpened && !answeredAt,
    response: offers.find(({ requirementId }) => requirementId === row.id) ?? null,
  }));
}

/** Any open requirement, whether or not it is in Incoming, and any ended one that the seller knew of. */
export async function readIncoming(ctx: Context, seller: Seller, id: string) {
  const known = or(isNotNull(responses.id), wasOpenedBy(seller.id), wasAnnouncedTo(seller.id));
  const visible = and(eq(requirements.id, id), or(isOpen(ctx), known));
  return found(await presentIncoming(ctx, seller, await selectForSeller(ctx, seller.id, visible)));
}

/** Read from the stock as it stands, so a stone that sells takes its requirements with it. */
export async function listIncoming(
  ctx: Context,
  seller: Seller,
  query: unknown,
): Promise<Page<IncomingRequirement>> {
  const { view, inStock, listingId } = parse(filterSchema, query);
  const forStone = listingId ? isInStock(ctx, seller.id, eq(listings.id, listingId)) : undefined;
  const bySpecialty = inStock ? undefined : inArray(requirements.species, seller.specialties);
  const relevant = forStone ?? or(bySpecialty, isInStock(ctx, seller.id));

  // Answered ones stay after they end, so that the outcome can be seen.
  const [which, since] =
    view === 'answered'
      ? [and(eq(responses.sellerId, seller.id), forStone), responses.updatedAt]
      : [
          and(isOpen(ctx), view && isNull(responses.requirementId), relevant),
          requirements.createdAt,
        ];

  const page = newestFirst(query, since, requirements.id);
  const rows = await selectForSeller(ctx, seller.id, and(which, page.where))
    .orderBy(...page.orderBy)
    .limit(page.fetch);
  const { items, nextCursor } = page.toPage(
    rows,
    ({ row, answeredAt }) => [(view === 'answered' && answeredAt) || row.createdAt, row.id],
    (incoming) => incoming,
  );
  return { items: await presentIncoming(ctx, seller, items), nextCursor };
}

export async function markOpened(ctx: Context, seller: Seller, id: string): Promise<void> {
  await readIncoming(ctx, seller, id);
  await ctx.db
    .insert(openedRequirements)
    .values({ sellerId: seller.id, requirementId: id })
    .onConflictDoNothing();
}
