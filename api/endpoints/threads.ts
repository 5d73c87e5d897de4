import type { Thread, ThreadView } from '@/domain/chat';
import type { Page } from '@/domain/wire';

import { api, BY_CURSOR, type Cursor } from '../client';

/** The lists alone. The bare tag also takes in each thread and the unread count. */
export const THREAD_LISTS = { type: 'Threads', id: 'lists' } as const;

export const threadsApi = api.injectEndpoints({
  endpoints: (build) => ({
    threads: build.infiniteQuery<Page<Thread>, { view: ThreadView; q: string }, Cursor>({
      infiniteQueryOptions: BY_CURSOR,
      query: ({ queryArg, pageParam }) => ({
        path: '/threads',
        params: { ...queryArg, cursor: pageParam },
      }),
      providesTags: [THREAD_LISTS],
    }),
    thread: build.query<Thread, string>({
      query: (id) => ({ path: `/threads/${encodeURIComponent(id)}` }),
      providesTags: (_thread, _error, id) => [{ type: 'Threads', id }],
    }),
    unreadMessages: build.query<{ count: number }, void>({
      query: () => ({ path: '/threads/unread' }),
      providesTags: ['Threads'],
    }),
    openListingThread: build.mutation<Thread, string>({
      query: (listingId) => ({ method: 'POST', path: '/threads', body: { listingId } }),
      invalidatesTags: [THREAD_LISTS],
    }),
  }),
});

export const {
  useThreadsInfiniteQuery,
  useThreadQuery,
  useUnreadMessagesQuery,
  useOpenListingThreadMutation,
} = threadsApi;
