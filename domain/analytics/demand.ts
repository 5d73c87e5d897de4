import type { Requirement } from '../finder/types';
import { boolean, keyOf, object, uuid, type InferType } from '../validation';
import {
  CARAT_BANDS,
  COUNTRIES,
  SHAPES,
  SPECIES,
  type CaratBand,
  type Shape,
  type Species,
} from '../vocabulary';
import type { Page, PlainDate } from '../wire';
import { periodSchema } from './figures';

/** Demand is read for the seller's own markets, for the world, or for one country's code. */
export const OWN_MARKETS = 'mine';
export const WORLD = 'world';
export const MARKET_CHOICES = [OWN_MARKETS, WORLD, ...COUNTRIES];

export const demandSchema = periodSchema.shape({
  market: keyOf(MARKET_CHOICES).default(OWN_MARKETS),
});
export type DemandQuery = InferType<typeof demandSchema>;

export interface DemandRow<Key extends string = string> {
  key: Key;
  requirements: number;
  /** The seller's own stones on sale. */
  stock: number;
}

/** A kind of stone that buyers ask for, and of which the seller has none on sale. */
export interface StockGap {
  species: Species;
  band: CaratBand;
  labGrown: boolean;
  requirements: number;
}

interface DayCount {
  date: PlainDate;
  count: number;
}

export interface Demand {
  open: number;
  species: DemandRow<Species>[];
  shapes: DemandRow<Shape>[];
  bands: DemandRow<CaratBand>[];
  gaps: StockGap[];
  /** Requirements by the day they were posted, whatever has become of them since. */
  posted: { series: DayCount[]; previous: DayCount[] };
}

/** Names the open requirements behind one figure. */
export const wantedSchema = object({
  market: keyOf(MARKET_CHOICES),
  species: keyOf(SPECIES),
  shape: keyOf(SHAPES),
  band: keyOf(CARAT_BANDS.map(({ key }) => key)),
  labGrown: boolean(),
  listingId: uuid(),
  only: keyOf(['awaiting', 'unmatched']),
});
export type WantedQuery = InferType<typeof wantedSchema>;

export interface WantedPage extends Page<Requirement> {
  total: number;
}
