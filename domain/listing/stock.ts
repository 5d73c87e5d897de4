import { LIMITS } from '../limits';
import { array, keyOf, object, text, uuid } from '../validation';
import type { RefusalBody } from '../wire';
import { MOVE_TARGETS } from './lifecycle';
import { LISTING_STATUSES, type Listing, type ListingStatus } from './types';

/** The most listings that one call moves or deletes. The app sends a larger selection in several. */
export const IDS_PER_CALL = 1000;

export const stockQuerySchema = object({
  status: keyOf(LISTING_STATUSES).nullable(),
  q: text(LIMITS.searchLength).default(''),
});

export const selectionSchema = object({
  ids: array(uuid().required()).min(1).max(IDS_PER_CALL).required(),
});
export const stockMoveSchema = selectionSchema.shape({ to: keyOf(MOVE_TARGETS).required() });

export type StockCounts = Record<ListingStatus, number>;

/** A listing that stayed where it was, with the refusal that it would have met alone. */
export type UnmovedListing = Pick<Listing, 'id' | 'stockNumber' | 'species' | 'carat'> &
  RefusalBody;

export interface MoveOutcome {
  /** Includes any that were there already, so that a repeated call answers alike. */
  movedIds: string[];
  unmoved: UnmovedListing[];
}
