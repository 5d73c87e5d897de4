import { CARAT_STOPS, type RangeFilter } from '../search/filters';

// prettier-ignore
const DOLLAR_STOPS = {
  price: [0, 100, 250, 500, 1e3, 2e3, 3e3, 5e3, 7500, 1e4, 15e3, 25e3, 5e4, 1e5, 25e4],
  pricePerCarat: [0, 50, 100, 250, 500, 750, 1e3, 1500, 2e3, 3e3, 4e3, 5e3, 1e4, 2e4, 5e4],
};

/** Not exchange rates: only how many noughts a currency's prices carry beside the dollar's. */
// prettier-ignore
const NOUGHTS: Record<string, number> = {
  BRL: 1, CNY: 1, HKD: 1, THB: 1, TWD: 1, ZAR: 1, ZMW: 1,
  INR: 2, JPY: 2, KES: 2, LKR: 2, MZN: 2, PKR: 2, RUB: 2,
  COP: 3, KRW: 3, MGA: 3, MMK: 3, NGN: 3, TZS: 3,
  IDR: 4, VND: 4,
};

/** What a slider rests on. The first stop means no minimum, and one past the last no maximum. */
export function stopsOf(range: RangeFilter, currency: string): number[] {
  if (range === 'carat') return CARAT_STOPS;
  return DOLLAR_STOPS[range].map((stop) => stop * 10 ** (NOUGHTS[currency] ?? 0));
}

/** Where a value lies on the slider. A typed one may fall between two stops. */
export function positionOf(value: number, stops: number[]): number {
  const below = stops.filter((stop) => stop <= value).length - 1;
  const [from = 0, to] = stops.slice(below, below + 2);
  if (value === from) return below;
  return below + (to === undefined ? 0.5 : (value - from) / (to - from));
}

/** How many of the histogram's stones lie in a band that starts and ends on its stops. */
export function stonesInBand(histogram: number[], band: { min: number; max: number }): number {
  const bar = (carat: number) => Math.floor(positionOf(carat, CARAT_STOPS));
  return histogram.slice(bar(band.min), bar(band.max) + 1).reduce((sum, count) => sum + count, 0);
}
