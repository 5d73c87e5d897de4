import {
  and,
  eq,
  getTableColumns,
  lte,
  notInArray,
  sql,
  type Placeholder,
  type SQL,
} from 'drizzle-orm';

import type { Listing } from '@/domain/listing';
import type { Company } from '@/domain/member';
import { pricePerCarat } from '@/domain/money';
import { companyColumns } from '@/server/features/members/present';
import { profiles, subscriptions } from '@/server/features/members/tables';
import type { Context } from '@/server/platform/context';
import { prepared } from '@/server/platform/prepared';
import { notFound } from '@/server/platform/refusal';

import { listings, type ListingRow } from './tables';

/** A prepared query is built once, and is told the time whenever it runs. */
type Reader = Pick<Context, 'db'> & { now(): Date | Placeholder };
const atAnyTime = (db: Context['db']): Reader => ({ db, now: () => sql.placeholder('now') });

/** Sellers whose plan ran out so lately that the job has not paused their stock. Usually none. */
function justLapsedSellers(ctx: Reader) {
  return ctx.db
    .select({ id: subscriptions.profileId })
    .from(subscriptions)
    .where(and(sql`${subscriptions.active}`, lte(subscriptions.expiresAt, ctx.now())));
}

const justLapsed = prepared((db) => justLapsedSellers(atAnyTime(db)).prepare('just_lapsed'));

export async function justLapsedSellerIds(ctx: Context): Promise<string[]> {
  return (await justLapsed(ctx).execute({ now: ctx.now() })).map(({ id }) => id);
}

/** The listings that buyers can see now. */
export function onSale(ctx: Reader): SQL<boolean> {
  return sql`(${listings.status} = 'active' and ${notInArray(listings.sellerId, justLapsedSellers(ctx))})`;
}

// Those named here serve only filters and sorts.
const {
  keywords,
  traits,
  longSideMm,
  shortSideMm,
  namedLocality,
  askingPerCarat,
  ...shownColumns
} = getTableColumns(listings);
export type ShownRow = Pick<ListingRow, keyof typeof shownColumns>;

export function selectListings(ctx: Reader) {
  return ctx.db
    .select({ row: shownColumns, seller: companyColumns, isOnSale: onSale(ctx) })
    .from(listings)
    .innerJoin(profiles, eq(profiles.id, listings.sellerId));
}

/** The one way out for a listing, which withholds what only its seller may know. */
export function presentListing(
  { row, seller, isOnSale }: { row: ShownRow; seller: Company; isOnSale: boolean },
  viewerId: string,
): Listing {
  const isOwn = row.sellerId === viewerId;
  const price = isOwn ? row.price : row.askingPrice;
  // Written out: built from a list of names, a page of these cost more than its query.
  return {
    id: row.id,
    sellerId: row.sellerId,
    seller,
    status: row.status === 'active' && !isOnSale ? 'paused' : row.status,
    pausedReason: isOwn ? row.pausedReason : null,
    species: row.species,
    variety: row.variety,
    shape: row.shape,
    carat: row.carat,
    pieces: row.pieces,
    lengthMm: row.lengthMm,
    widthMm: row.widthMm,
    depthMm: row.depthMm,
    colour: row.colour,
    clarity: row.clarity,
    treatment: row.treatment,
    treatmentNote: row.treatmentNote,
    origin: row.origin,
    locality: row.locality,
    labGrown: row.labGrown,
    certLab: row.certLab,
    certNumber: row.certNumber,
    certImageUrl: row.certImageUrl,
    currency: row.currency,
    priceOnRequest: row.priceOnRequest,
    market: row.market,
    stockNumber: row.stockNumber,
    photos: row.photos,
    price,
    pricePerCarat: price && row.carat ? pricePerCarat(price, row.carat, row.currency) : null,
    publishedAt: row.publishedAt?.toISOString() ?? null,
    createdAt: row.createdAt.toISOString(),
    updatedAt: row.updatedAt.toISOString(),
  };
}

const byIds = prepared((db) =>
  selectListings(atAnyTime(db))
    .where(sql`${listings.id} = any(${sql.placeholder('ids')})`)
    .prepare('listings_by_ids'),
);

/** Listings by id, whatever their status. The caller has decided that the viewer may see them. */
export async function listingsById(
  ctx: Context,
  ids: string[],
  viewerId: string,
): Promise<Map<string, Listing>> {
  const rows = ids.length > 0 ? await byIds(ctx).execute({ ids, now: ctx.now() }) : [];
  return new Map(rows.map((found) => [found.row.id, presentListing(found, viewerId)]));
}

/** Those of these listings that are on sale, in the order given. */
export async function listingsOnSale(
  ctx: Context,
  ids: string[],
  viewerId: string,
): Promise<Listing[]> {
  const byId = await listingsById(ctx, ids, viewerId);
  return ids.flatMap((id) => byId.get(id) ?? []).filter(({ status }) => status === 'active');
}

/** A listing that is on sale or is the viewer's own, or else a 404. */
export async function readListing(ctx: Context, viewerId: string, id: string): Promise<Listing> {
  const listing = (await listingsById(ctx, [id], viewerId)).get(id);
  if (!listing || (listing.status !== 'active' && listing.sellerId !== viewerId)) throw notFound();
  return listing;
}
