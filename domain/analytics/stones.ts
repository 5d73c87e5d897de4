import { LIMITS } from '../limits';
import type { Listing } from '../listing';
import { keyOf, text, type InferType } from '../validation';
import type { Page } from '../wire';
import { METRICS, periodSchema, type Figures } from './figures';
import { STONE_INSIGHTS } from './insights';

export const RANKINGS = [...METRICS, 'fewest_views', 'newest', 'oldest'] as const;
export type Ranking = (typeof RANKINGS)[number];

export const rankingSchema = periodSchema.shape({
  sort: keyOf(RANKINGS).default('views'),
  q: text(LIMITS.searchLength),
  insight: keyOf(STONE_INSIGHTS),
});
export type RankingQuery = InferType<typeof rankingSchema>;

export interface RankedStone {
  listing: Listing;
  totals: Figures;
  /** Oldest first. */
  dailyViews: number[];
}

export interface RankedPage extends Page<RankedStone> {
  total: number;
  /** Threads from accepted offers that named no stone. With them, the stones add up to the totals. */
  threadsWithoutStone: number;
}

/** With fewer like stones than this, no prices are compared. */
export const FEWEST_LIKE_STONES = 5;

/** The prices per carat of like stones, in the stone's own currency. */
export interface PriceSpread {
  lowest: number;
  lowerQuartile: number;
  median: number;
  upperQuartile: number;
  highest: number;
}

export interface PriceStanding {
  likeStones: number;
  /** Null when there are too few like stones. */
  spread: PriceSpread | null;
  /** How many of them cost less per carat. Null with no spread, or with no price to compare. */
  cheaper: number | null;
}

export interface StoneReport {
  listing: Listing;
  /** UTC days since it was first published, counting that day. Null unless it is on sale. */
  daysListed: number | null;
  /** Null for a pair, a parcel or a draft, which have no like stones. */
  price: PriceStanding | null;
}
