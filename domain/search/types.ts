import type { Group } from './criteria';
import type { Facet, Filters, Sort } from './filters';
import type { Listing } from '../listing';
import type { Instant, Page } from '../wire';

export interface SearchPage extends Page<Listing> {
  /** What was applied, once `q` had been read. */
  filters: Filters;
}

export interface SearchCounts {
  total: number;
  /** What each value would find in place of its facet's own selection. Zeros are left out. */
  facets: Record<Facet, Record<string, number>>;
  /** A count for each of `CARAT_STOPS`, whatever the carat range. */
  caratHistogram: number[];
  /** What the same search finds among natural stones, and among lab-grown ones. */
  natural: number;
  labGrown: number;
  /** Stones that a price range hides because it cannot judge them. Without a range, none. */
  hiddenByPrice: { otherCurrency: number; onRequest: number };
}

/** Filters to drop from a search that found nothing. */
export interface Relaxation {
  /** One group, or the fewest that are enough. Dropping `labGrown` turns it the other way. */
  without: Group[];
  total: number;
  /** The search that finds them. */
  filters: Filters;
}

export interface SavedSearchFields {
  name: string;
  filters: Filters;
  sort: Sort;
}

export interface SavedSearch extends SavedSearchFields {
  id: string;
  /** Matching stones first published since `openedAt`. */
  newCount: number;
  openedAt: Instant;
  createdAt: Instant;
}
