import type { Listing, ListingStatus } from './types';

/** Nothing goes back to being a draft. */
export const MOVE_TARGETS = ['active', 'paused', 'sold'] as const;
export type MoveTarget = (typeof MOVE_TARGETS)[number];

const MOVES: Record<ListingStatus, readonly MoveTarget[]> = {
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
}: Pick<Listing, 'status' | 'pausedReason'>): readonly MoveTarget[] {
  return pausedReason === 'moderation' ? [] : MOVES[status];
}
