import {
  MOVES_PER_CALL,
  type Listing,
  type ListingChanges,
  type ListingStatus,
  type MoveOutcome,
  type MoveTarget,
  type SellerCompany,
  type StockCounts,
} from '@/domain/listing';
import type { Page } from '@/domain/wire';

import { api, BY_CURSOR, type Cursor } from '../client';

/** What goes stale when a seller's stock changes. */
export const STOCK_TAGS = ['Stock', 'Listing', 'Search', 'Analytics', 'Incoming'] as const;

export interface StockQuery {
  status?: ListingStatus;
  q?: string;
}

interface StockMove {
  to: MoveTarget;
  ids: string[];
  onProgress?(done: number): void;
}

const pathOf = (id: string) => `/listings/${encodeURIComponent(id)}`;

export const listingsApi = api.injectEndpoints({
  endpoints: (build) => ({
    listing: build.query<Listing, string>({
      query: (id) => ({ path: pathOf(id) }),
      providesTags: ['Listing'],
    }),
    /** Never served from the cache, or a save could put back what was changed elsewhere. */
    listingToEdit: build.query<Listing, { id: string; openedAt: number }>({
      query: ({ id }) => ({ path: pathOf(id) }),
      keepUnusedDataFor: 0,
    }),
    similarStones: build.query<Page<Listing>, string>({
      query: (id) => ({ path: `${pathOf(id)}/similar` }),
      providesTags: ['Search'],
    }),
    sellerCompany: build.query<SellerCompany, string>({
      query: (id) => ({ path: `/companies/${encodeURIComponent(id)}` }),
    }),
    stock: build.infiniteQuery<Page<Listing>, StockQuery, Cursor>({
      infiniteQueryOptions: BY_CURSOR,
      query: ({ queryArg, pageParam }) => ({
        path: '/listings/mine',
        params: { ...queryArg, cursor: pageParam },
      }),
      providesTags: ['Stock'],
    }),
    stockCounts: build.query<StockCounts, Pick<StockQuery, 'q'>>({
      query: (params) => ({ path: '/listings/mine/counts', params }),
      providesTags: ['Stock'],
    }),
  }),
});

const stockChangesApi = listingsApi.injectEndpoints({
  endpoints: (build) => ({
    /** Declared as a mutation because it is asked for on a press, and must never be cached. */
    stockIds: build.mutation<{ ids: string[] }, StockQuery>({
      query: (params) => ({ path: '/listings/mine/ids', params }),
    }),
    saveListing: build.mutation<Listing, { id: string; changes: ListingChanges }>({
      query: ({ id, changes }) => ({ method: 'POST', path: pathOf(id), body: changes }),
      invalidatesTags: (saved) => (saved ? STOCK_TAGS : []),
    }),
    deleteDraft: build.mutation<null, string>({
      query: (id) => ({ method: 'DELETE', path: pathOf(id) }),
      invalidatesTags: ['Stock'],
    }),
    moveStock: build.mutation<MoveOutcome, StockMove>({
      async queryFn({ to, ids, onProgress }, _api, _options, send) {
        const outcome: MoveOutcome = { movedIds: [], unmoved: [] };
        for (let done = 0; done < ids.length; done += MOVES_PER_CALL) {
          onProgress?.(done);
          const body = { to, ids: ids.slice(done, done + MOVES_PER_CALL) };
          const { data, error } = await send({ method: 'POST', path: '/listings/moves', body });
          if (error) return { error };
          const { movedIds, unmoved } = data as MoveOutcome;
          outcome.movedIds.push(...movedIds);
          outcome.unmoved.push(...unmoved);
        }
        return { data: outcome };
      },
      // A long list is fetched again page by page, so the moved rows leave it without waiting.
      async onQueryStarted({ to }, { dispatch, getState, queryFulfilled }) {
        const outcome = await queryFulfilled.catch(() => null);
        const moved = new Set(outcome?.data.movedIds);
        for (const list of listingsApi.util.selectCachedArgsForQuery(getState(), 'stock')) {
          if (!list.status || list.status === to) continue;
          dispatch(
            listingsApi.util.updateQueryData('stock', list, ({ pages }) => {
              for (const page of pages) page.items = page.items.filter(({ id }) => !moved.has(id));
            }),
          );
        }
      },
      invalidatesTags: STOCK_TAGS,
    }),
  }),
});

export const {
  useListingQuery,
  useListingToEditQuery,
  useSimilarStonesQuery,
  useSellerCompanyQuery,
  useStockInfiniteQuery,
  useStockCountsQuery,
} = listingsApi;
export const {
  useStockIdsMutation,
  useSaveListingMutation,
  useDeleteDraftMutation,
  useMoveStockMutation,
} = stockChangesApi;
