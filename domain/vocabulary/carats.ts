export const MIN_CARAT = 0.01;
export const MAX_CARAT = 9999.99;

/** The weight bands that the trade prices by. Both bounds are inclusive. */
export const CARAT_BANDS = [
  { key: 'under_half', min: MIN_CARAT, max: 0.49 },
  { key: 'from_half', min: 0.5, max: 0.99 },
  { key: 'from_1', min: 1, max: 1.99 },
  { key: 'from_2', min: 2, max: 2.99 },
  { key: 'from_3', min: 3, max: 4.99 },
  { key: 'from_5', min: 5, max: 9.99 },
  { key: 'from_10', min: 10, max: MAX_CARAT },
] as const;
export type CaratBand = (typeof CARAT_BANDS)[number]['key'];
