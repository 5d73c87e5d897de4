import type { Listing } from '@/domain/listing';
import type { SavedIds } from '@/domain/saved';
import type { Page } from '@/domain/wire';

import { api, BY_CURSOR, type Cursor } from '../client';

const savedReads = api.injectEndpoints({
  endpoints: (build) => ({
    savedIds: build.query<SavedIds, void>({ query: () => ({ path: '/saved/ids' }) }),
    savedStones: build.infiniteQuery<Page<Listing>, void, Cursor>({
      infiniteQueryOptions: BY_CURSOR,
      query: ({ pageParam }) => ({ path: '/saved', params: { cursor: pageParam } }),
      providesTags: ['Saved'],
    }),
  }),
});

const savedApi = savedReads.injectEndpoints({
  endpoints: (build) => ({
    /** The heart changes at once, and changes back if the server does not agree. */
    setSaved: build.mutation<null, { listingId: string; saved: boolean }>({
      query: ({ listingId, saved }) => ({
        method: saved ? 'PUT' : 'DELETE',
        path: `/saved/${listingId}`,
      }),
      async onQueryStarted({ listingId, saved }, { dispatch, queryFulfilled }) {
        const show = (asSaved: boolean) =>
          dispatch(
            savedReads.util.updateQueryData('savedIds', undefined, ({ listingIds }) => {
              const others = listingIds.filter((id) => id !== listingId);
              return { listingIds: asSaved ? [...others, listingId] : others };
            }),
          );
        show(saved);
        // Shown again on success, since an older list of ids may have arrived meanwhile.
        await queryFulfilled.then(
          () => show(saved),
          () => show(!saved),
        );
      },
      invalidatesTags: ['Saved'],
    }),
  }),
});

export const { useSavedIdsQuery, useSavedStonesInfiniteQuery, useSetSavedMutation } = savedApi;
