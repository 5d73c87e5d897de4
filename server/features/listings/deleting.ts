import { inArray } from 'drizzle-orm';

import type { Context } from '@/server/platform/context';
import { transaction } from '@/server/platform/database';
import { found, Refusal } from '@/server/platform/refusal';

import { releasePictures, urlsOf } from './attachments';
import { listings } from './tables';
import { lockOwnListings } from './writing';

/** Deletes those of the listings that are the seller's drafts, and gives their ids. */
export function deleteDrafts(ctx: Context, sellerId: string, ids: string[]): Promise<string[]> {
  return transaction(ctx, async (tx) => {
    const rows = await lockOwnListings(tx, sellerId, ids);
    const drafts = rows.filter(({ status }) => status === 'draft');
    const draftIds = drafts.map(({ id }) => id);
    await tx.db.delete(listings).where(inArray(listings.id, draftIds));
    await releasePictures(tx, sellerId, drafts.flatMap(urlsOf));
    return draftIds;
  });
}

export function deleteDraft(ctx: Context, sellerId: string, id: string): Promise<void> {
  return transaction(ctx, async (tx) => {
    const { status } = found(await lockOwnListings(tx, sellerId, [id]));
    if (status !== 'draft') throw new Refusal(409, 'stock.refusals.not_a_draft');
    await deleteDrafts(tx, sellerId, [id]);
  });
}
