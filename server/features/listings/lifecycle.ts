import { sql } from 'drizzle-orm';

import { listingMoves, type ListingStatus } from '@/domain/listing';
import { isOneOf } from '@/domain/text';
import { Refusal } from '@/server/platform/refusal';

import { listings, type ListingRow } from './tables';

/** Why the seller may not give a listing this status, or null. Staying put is always allowed. */
export function refusalOfMove(row: ListingRow, to: ListingStatus): Refusal | null {
  if (to === row.status || isOneOf(listingMoves(row), to)) return null;
  return row.pausedReason === 'moderation'
    ? new Refusal(409, 'stock.refusals.under_moderation')
    : new Refusal(409, 'stock.refusals.move_not_allowed');
}

export function columnsAfterMove(status: ListingStatus, now: Date) {
  return {
    status,
    pausedReason: status === 'paused' ? ('seller' as const) : null,
    // "Newest" means first published, so pausing and resuming buys no place at the top.
    publishedAt: sql`coalesce(${listings.publishedAt}, ${now.toISOString()})`,
  };
}
