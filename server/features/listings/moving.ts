import { setImmediate as letOthersRun } from 'node:timers/promises';

import { inArray } from 'drizzle-orm';

import type { Language } from '@/domain/language';
import { fieldsOf, publishSchema, type MoveOutcome, type MoveTarget } from '@/domain/listing';
import { check } from '@/domain/validation';
import type { Context } from '@/server/platform/context';
import { transaction } from '@/server/platform/database';
import { invalid, notFound, type Refusal } from '@/server/platform/refusal';

import { columnsAfterMove, refusalOfMove } from './lifecycle';
import { listings, type ListingRow } from './tables';
import { listingsOffered, lockOwnListings } from './writing';

const CHECKS_PER_TURN = 25;

function refusalOf(row: ListingRow | undefined, to: MoveTarget): Refusal | null {
  if (!row) return notFound();
  const refusal = refusalOfMove(row, to);
  // Whatever is not a draft has met the publishing rules at every edit.
  if (refusal || row.status !== 'draft') return refusal;
  const checked = check(publishSchema, fieldsOf(row));
  return checked.ok ? null : invalid(checked.problems);
}

/** Moves those of a seller's listings that may move, and says why each of the others may not. */
export function moveStock(
  ctx: Context,
  sellerId: string,
  { to, ids }: { to: MoveTarget; ids: string[] },
  language: Language,
): Promise<MoveOutcome> {
  return transaction(ctx, async (tx) => {
    const rows = await lockOwnListings(tx, sellerId, ids);
    const rowsById = new Map(rows.map((row) => [row.id, row]));

    const outcome: MoveOutcome = { movedIds: [], unmoved: [] };
    for (const [index, id] of [...new Set(ids)].entries()) {
      if (index % CHECKS_PER_TURN === 0) await letOthersRun();
      const row = rowsById.get(id);
      const refusal = refusalOf(row, to)?.toBody(language);
      const { stockNumber = null, species = null, carat = null } = row ?? {};
      if (refusal) outcome.unmoved.push({ id, stockNumber, species, carat, ...refusal });
      else outcome.movedIds.push(id);
    }

    const listingIds = outcome.movedIds.filter((id) => rowsById.get(id)?.status !== to);
    if (listingIds.length === 0) return outcome;
    await tx.db
      .update(listings)
      .set({ ...columnsAfterMove(to, tx.now()), updatedAt: tx.now() })
      .where(inArray(listings.id, listingIds));
    if (to === 'active') await listingsOffered.add(tx, { listingIds });
    return outcome;
  });
}
