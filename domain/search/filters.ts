import {
  CLARITIES,
  COLOURS,
  COUNTRIES,
  LABS,
  LOCALITIES,
  LOTS,
  SHAPES,
  SPECIES,
  TREATMENTS,
  VARIETIES,
  varietiesOf,
  type Species,
} from '../vocabulary';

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

/** Every filter that is a list, with the values that it takes. */
export const CHOICES = {
  species: SPECIES,
  variety: VARIETIES,
  shape: SHAPES,
  colour: COLOURS,
  clarity: CLARITIES,
  treatment: TREATMENTS,
  origin: COUNTRIES,
  locality: LOCALITIES,
  certLab: LABS,
  market: COUNTRIES,
  lot: LOTS,
};
export type ListFilter = keyof typeof CHOICES;
export type Choice<List extends ListFilter> = (typeof CHOICES)[List][number];
export const LIST_FILTERS = Object.keys(CHOICES) as ListFilter[];

/** The lists whose values are counted. A locality is one more origin, with no count of its own. */
export type Facet = Exclude<ListFilter, 'locality'>;
export const FACETS = LIST_FILTERS.filter((list) => list !== 'locality');

export const RANGES = ['carat', 'price', 'pricePerCarat'] as const;
export type RangeFilter = (typeof RANGES)[number];

export const FLAGS = ['labGrown', 'certified', 'priceOnRequest'] as const;
export type Flag = (typeof FLAGS)[number];

/** `origin` means "any of these". `originNot` means "none of these", which an unknown one passes. */
type Lists = { [List in ListFilter as List | `${List}Not`]?: Choice<List>[] };

/** Bounds are inclusive. */
type Ranges = { [Range in RangeFilter as `${Range}Min` | `${Range}Max`]?: number };

/** What a buyer asks of Discover, under the names of the query parameters. */
export interface Filters extends Lists, Ranges {
  /** Species that pass the `variety` list whole: the rubies of "ruby or tsavorite". */
  anyVarietyOf?: Species[];
  /** The currency of the price ranges, and the first group of a price sort. Alone it hides nothing. */
  currency?: string;
  lengthMm?: number;
  widthMm?: number;
  depthMm?: number;
  toleranceMm?: number;
  /** Natural stones unless this is true. */
  labGrown?: boolean;
  /** With a lab report, or without one. */
  certified?: boolean;
  priceOnRequest?: boolean;
  sellerId?: string;
  /** Words to find in the seller's name, the locality, the stock number or the report number. */
  text?: string;
}

export const DEFAULT_CURRENCY = 'USD';
export const DEFAULT_TOLERANCE_MM = 0.25;
export const MAX_MM = 999.99;

/** Where each bar of the carat histogram starts. It ends below the next, and the last never does. */
export const CARAT_STOPS = [0, 0.3, 0.5, 0.7, 1, 1.5, 2, 2.5, 3, 4, 5, 7, 10, 15, 20];

/** Those of `species` to which none of the chosen varieties belongs. */
export const withNoChosenVariety = (species: Species[], { variety = [] }: Filters) =>
  species.filter((one) => !varietiesOf([one]).some((own) => variety.includes(own)));

export function hasPriceRange(filters: Filters): boolean {
  const { priceMin, priceMax, pricePerCaratMin, pricePerCaratMax } = filters;
  return (priceMin ?? priceMax ?? pricePerCaratMin ?? pricePerCaratMax) !== undefined;
}
