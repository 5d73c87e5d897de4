import type { Listing } from '@/domain/listing';

import { api } from '../client';

/** What goes stale when a seller's stock changes. */
export const STOCK_TAGS = ['Stock', 'Listing', 'Search', 'Analytics', 'Incoming'] as const;

export const listingsApi = api.injectEndpoints({
  endpoints: (build) => ({
    listing: build.query<Listing, string>({
      query: (id) => ({ path: `/listings/${encodeURIComponent(id)}` }),
      providesTags: ['Listing'],
    }),
  }),
});

export const { useListingQuery } = listingsApi;
