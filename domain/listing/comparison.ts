import type { Listing } from './types';

type Priced = Pick<Listing, 'pricePerCarat' | 'priceOnRequest' | 'currency'>;

/** The one stone that costs least per carat. Nothing is converted, so mixed currencies have none. */
export function lowestPerCarat<Stone extends Priced>(stones: Stone[]): Stone | undefined {
  const priced = stones.filter((stone) => stone.pricePerCarat && !stone.priceOnRequest);
  if (new Set(priced.map(({ currency }) => currency)).size > 1) return undefined;
  const [lowest, next] = priced.sort((a, b) => Number(a.pricePerCarat) - Number(b.pricePerCarat));
  return next && next.pricePerCarat !== lowest?.pricePerCarat ? lowest : undefined;
}
