import type { Filters, SearchPage, Sort } from '@/domain/search/filters';

import { api, BY_CURSOR, type Cursor } from '../client';

export const searchApi = api.injectEndpoints({
  endpoints: (build) => ({
    stones: build.infiniteQuery<SearchPage, Filters & { sort?: Sort }, Cursor>({
      infiniteQueryOptions: BY_CURSOR,
      query: ({ queryArg, pageParam }) => ({
        path: '/listings',
        params: { ...queryArg, cursor: pageParam },
      }),
      providesTags: ['Search'],
    }),
  }),
});

export const { useStonesInfiniteQuery } = searchApi;
