import type { Listing, ListingStatus } from './types';

const MOVES: Record<ListingStatus, readonly ListingStatus[]> = {
  draft: ['active'],
  active: ['paused', 'sold'],
  paused: ['active', 'sold'],
  // Sales fall through and stones come back from memo.
  sold: ['active'],
};

/** Where the seller may take a listing. The server enforces it and screens draw buttons from it. */
export function listingMoves({
  status,
  pausedReason,
}: Pick<Listing, 'status' | 'pausedReason'>): readonly ListingStatus[] {
  return pausedReason === 'moderation' ? [] : MOVES[status];
}
