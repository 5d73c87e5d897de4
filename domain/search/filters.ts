import type { Listing } from '../listing';
import type { Clarity, Colour, Lab, Shape, Species, Treatment, Variety } from '../vocabulary';
import type { Page } from '../wire';

export const SORTS = [
  'newest',
  'oldest',
  'price_asc',
  'price_desc',
  'price_per_carat_asc',
  'price_per_carat_desc',
  'carat_asc',
  'carat_desc',
] as const;
export type Sort = (typeof SORTS)[number];

export const LOTS = ['single', 'pair', 'parcel'] as const;
export type Lot = (typeof LOTS)[number];

/** What a buyer asks of Discover. A list means "any of these", and bounds are inclusive. */
export interface Filters {
  species?: Species[];
  variety?: Variety[];
  shape?: Shape[];
  colour?: Colour[];
  clarity?: Clarity[];
  treatment?: Treatment[];
  origin?: string[];
  certLab?: Lab[];
  market?: string[];
  lot?: Lot[];
  caratMin?: number;
  caratMax?: number;
  priceMin?: number;
  priceMax?: number;
  pricePerCaratMin?: number;
  pricePerCaratMax?: number;
  currency?: string;
  lengthMm?: number;
  widthMm?: number;
  toleranceMm?: number;
  /** Natural stones unless this is true. */
  labGrown?: boolean;
  sellerId?: string;
  /** Words to find in the seller's name, the locality, the stock number or the report number. */
  text?: string;
}

export interface SearchPage extends Page<Listing> {
  /** What was applied, once `q` had been read. */
  filters: Filters;
}
