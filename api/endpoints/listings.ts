import {
  IDS_PER_CALL,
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
import type { Failure } from '../failure';

/** What goes stale when a seller's stock changes. */
export const STOCK_TAGS = ['Stock', 'Listing', 'Search', 'Analytics', 'Incoming'] as const;

export interface StockQuery {
  status?: ListingStatus;
  q?: string;
}

interface Selection {
  ids: string[];
  onProgress?(done: number): void;
}

const pathOf = (id: string) => `/listings/${encodeURIComponent(id)}`;

/** Sends a selection of any size, stopping at the first call that fails. */
async function inBatches<Reply>(
  { ids, onProgress }: Selection,
  send: (batch: string[]) => Promise<{ data?: unknown; error?: Failure }>,
): Promise<{ replies: Reply[]; error?: Failure }> {
  const replies: Reply[] = [];
  for (let done = 0; done < ids.length; done += IDS_PER_CALL) {
    onProgress?.(done);
    const { data, error } = await send(ids.slice(done, done + IDS_PER_CALL));
    if (error) return { replies, error };
    replies.push(data as Reply);
  }
  return { replies };
}

export const listingsApi = api.injectEndpoints({
  endpoints: (build) => ({
    listing: build.query<Listing, string>({
      query: (id) => ({ path: pathOf(id) }),
      providesTags: ['Listing'],
    }),
    /** Never served from the cache: a form starts from what is stored now. */
    listingToEdit: build.query<Listing, { id: string; openedAt: number }>({
      query: ({ id }) => ({ path: pathOf(id) }),
      keepUnusedDataFor: 0,
    }),
    /** As it stood when the form was opened, at the given time. */
    latestListing: build.query<Page<Listing>, number>({
      query: () => ({ path: '/listings/mine', params: { limit: 1 } }),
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
    /** Gives how many were deleted. */
    deleteDrafts: build.mutation<number, Selection>({
      async queryFn(selection, _api, _options, send) {
        const { replies, error } = await inBatches<{ deletedIds: string[] }>(
          selection,
          async (ids) => send({ method: 'POST', path: '/listings/deletions', body: { ids } }),
        );
        return error ? { error } : { data: replies.flatMap((reply) => reply.deletedIds).length };
      },
      invalidatesTags: ['Stock'],
    }),
    moveStock: build.mutation<MoveOutcome, Selection & { to: MoveTarget }>({
      async queryFn({ to, ...selection }, _api, _options, send) {
        const { replies, error } = await inBatches<MoveOutcome>(selection, async (ids) =>
          send({ method: 'POST', path: '/listings/moves', body: { to, ids } }),
        );
        const movedIds = replies.flatMap((reply) => reply.movedIds);
        const unmoved = replies.flatMap((reply) => reply.unmoved);
        return error ? { error } : { data: { movedIds, unmoved } };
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
  useLatestListingQuery,
  useSimilarStonesQuery,
  useSellerCompanyQuery,
  useStockInfiniteQuery,
  useStockCountsQuery,
} = listingsApi;
export const {
  useStockIdsMutation,
  useSaveListingMutation,
  useDeleteDraftMutation,
  useDeleteDraftsMutation,
  useMoveStockMutation,
} = stockChangesApi;
