import type { Offer, RequirementFields } from './types';

export const OFFER_SORTS = ['newest', 'price', 'pricePerCarat'] as const;
export type OfferSort = (typeof OFFER_SORTS)[number];

type Budget = Pick<RequirementFields, 'budgetMax' | 'currency'>;

const RANKS = { accepted: 0, sent: 1, declined: 2, withdrawn: 2 };

export const stands = ({ status }: Offer) => status === 'sent' || status === 'accepted';

/**
 * Accepted offers first, and those that fell away last. Nothing is converted, so prices are
 * compared within each currency, the requirement's own first.
 */
export function sortOffers(offers: Offer[], sort: OfferSort, currency: string): Offer[] {
  function compare(a: Offer, b: Offer): number {
    if (sort === 'newest') return b.updatedAt.localeCompare(a.updatedAt);
    return (
      Number(!a[sort]) - Number(!b[sort]) ||
      Number(a.currency !== currency) - Number(b.currency !== currency) ||
      a.currency.localeCompare(b.currency) ||
      Number(a[sort]) - Number(b[sort])
    );
  }
  return [...offers].sort((a, b) => RANKS[a.status] - RANKS[b.status] || compare(a, b));
}

/** The standing offer that costs least per carat, when all of them can be compared and one wins. */
export function lowestPerCarat(offers: Offer[]): Offer | undefined {
  const [best, ...rest] = offers
    .filter(stands)
    .sort((a, b) => Number(a.pricePerCarat) - Number(b.pricePerCarat));
  const lowest = best?.pricePerCarat;
  if (!lowest || rest.length === 0) return undefined;
  const beaten = (other: Offer) =>
    other.currency === best.currency && Number(other.pricePerCarat) > lowest;
  return rest.every(beaten) ? best : undefined;
}

/** Null where there is nothing to compare: no ceiling, no price, or another currency. */
export function isWithinBudget(
  { price, currency }: Pick<Offer, 'price' | 'currency'>,
  budget: Budget,
): boolean | null {
  if (!price || !budget.budgetMax || currency !== budget.currency) return null;
  return price <= budget.budgetMax;
}
