import { and, eq, inArray } from 'drizzle-orm';

import {
  BLANK_LISTING,
  draftSchema,
  fieldsOf,
  LISTING_STATUSES,
  mergeEdit,
  publishSchema,
  type ListingFields,
  type ListingStatus,
} from '@/domain/listing';
import { boolean, keyOf, object, problem } from '@/domain/validation';
import type { Context } from '@/server/platform/context';
import { brokenConstraint, transaction } from '@/server/platform/database';
import { defineQueue } from '@/server/platform/jobs';
import { found, invalid, parse, Refusal } from '@/server/platform/refusal';

import { updateAttachments } from './attachments';
import { columnsAfterMove, refusalOfMove } from './lifecycle';
import { listings, type ListingRow } from './tables';

/** Listings that were published, restored, or edited while on sale. Matching works this queue. */
export const listingsOffered = defineQueue<{ listingIds: string[] }>('listings-offered');

const statusSchema = object({ status: keyOf(LISTING_STATUSES) });
const basisSchema = object({ basedOn: draftSchema.default(undefined), overrule: boolean() });

/** Always in one order, so that two overlapping selections cannot deadlock. */
export function lockOwnListings(
  tx: Context,
  sellerId: string,
  ids: string[],
): Promise<ListingRow[]> {
  return tx.db
    .select()
    .from(listings)
    .where(and(inArray(listings.id, ids), eq(listings.sellerId, sellerId)))
    .orderBy(listings.id)
    .for('no key update');
}

function explainConflict(error: unknown): never {
  if (brokenConstraint(error) !== 'listings_stock_number') throw error;
  throw invalid({ stockNumber: problem('problems.stockNumberTaken') });
}

function fieldsAfter(stored: ListingFields, changes: object, status: ListingStatus): ListingFields {
  const valid = (fields: object) =>
    status === 'draft' ? parse(draftSchema, fields) : parse(publishSchema, fields);
  const { basedOn, overrule } = parse(basisSchema, changes);
  const edited = valid({ ...(basedOn ?? stored), ...changes });
  if (!basedOn) return edited;

  const { merged, clashes } = mergeEdit(basedOn, edited, stored);
  if (overrule || clashes.length === 0) return valid(merged);
  const fields = clashes.map((name) => [name, problem('stock.refusals.changed_elsewhere')]);
  throw new Refusal(409, 'stock.refusals.changed_elsewhere', {
    fields: Object.fromEntries(fields),
  });
}

/** Applies changes, which may include a new `status`. Nothing is stored if any is refused. */
export function changeListing(
  ctx: Context,
  sellerId: string,
  id: string,
  changes: object,
): Promise<void> {
  return transaction(ctx, async (tx) => {
    const row = found(await lockOwnListings(tx, sellerId, [id]));
    const { status = row.status } = parse(statusSchema, changes);
    const refusal = refusalOfMove(row, status);
    if (refusal) throw refusal;
    const move = status !== row.status && columnsAfterMove(status, tx.now());
    const fields = fieldsAfter(fieldsOf(row), changes, status);
    await tx.db
      .update(listings)
      .set({ ...fields, ...move, updatedAt: tx.now() })
      .where(eq(listings.id, id))
      .catch(explainConflict);
    await updateAttachments(tx, sellerId, row, fields);
    if (status === 'active') await listingsOffered.add(tx, { listingIds: [id] });
  });
}

/** Creates a listing under the client's id. Sent again, it changes the same one. */
export function saveListing(
  ctx: Context,
  sellerId: string,
  id: string,
  changes: object,
): Promise<void> {
  return transaction(ctx, async (tx) => {
    const { rowCount: isNew } = await tx.db
      .insert(listings)
      .values({ ...BLANK_LISTING, id, sellerId, createdAt: tx.now(), updatedAt: tx.now() })
      .onConflictDoNothing();
    // A draft that was deleted elsewhere comes back whole, with nothing to be merged into.
    await changeListing(tx, sellerId, id, isNew ? { ...changes, basedOn: undefined } : changes);
  });
}
