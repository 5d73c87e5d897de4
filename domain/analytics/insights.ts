import type { PlainDate } from '../wire';

export const STONE_INSIGHTS = ['unasked', 'overpriced', 'unseen'] as const;
export type StoneInsight = (typeof STONE_INSIGHTS)[number];

/** The server applies these thresholds, and the screens quote them. */
export const INSIGHT_RULES = {
  recentDays: 30,
  unaskedViews: 20,
  /** A stone is priced well above like stones when it passes both of these. */
  dearerThanTenths: 8,
  overMedianPercent: 20,
} as const;

/** Open requirements that match the seller's stones and have had no response from them. */
export interface AwaitingOffers {
  count: number;
  firstDeadline: PlainDate | null;
}

/** How many stones on sale each rule picks out. */
export type StoneInsights = Record<StoneInsight, number>;
