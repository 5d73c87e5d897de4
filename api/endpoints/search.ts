import type { Company } from '@/domain/member';
import type { Filters, Sort } from '@/domain/search/filters';
import { filtersToParams } from '@/domain/search/params';
import type {
  Relaxation,
  SavedSearch,
  SavedSearchFields,
  SearchCounts,
  SearchPage,
} from '@/domain/search/types';
import type { Page } from '@/domain/wire';

import { api, BY_CURSOR, type Cursor } from '../client';

const itemsOf = <Item>(page: Page<Item>) => page.items;

export const searchApi = api.injectEndpoints({
  endpoints: (build) => ({
    stones: build.infiniteQuery<SearchPage, Filters & { sort?: Sort; limit?: number }, Cursor>({
      infiniteQueryOptions: BY_CURSOR,
      query: ({ queryArg: { sort, limit, ...filters }, pageParam }) => ({
        path: '/listings',
        params: { ...filtersToParams(filters), sort, limit, cursor: pageParam },
      }),
      providesTags: ['Search'],
    }),
    searchCounts: build.query<SearchCounts, Filters>({
      query: (filters) => ({ path: '/listings/facets', params: filtersToParams(filters) }),
      providesTags: ['Search'],
    }),
    relaxations: build.query<Relaxation[], Filters>({
      query: (filters) => ({ path: '/listings/relaxations', params: filtersToParams(filters) }),
      transformResponse: itemsOf<Relaxation>,
      providesTags: ['Search'],
    }),
    sellersNamed: build.query<Company[], string>({
      query: (q) => ({ path: '/listings/sellers', params: { q } }),
      transformResponse: itemsOf<Company>,
    }),
    savedSearches: build.query<SavedSearch[], void>({
      query: () => ({ path: '/searches' }),
      transformResponse: itemsOf<SavedSearch>,
      providesTags: ['SavedSearches'],
    }),
    saveSearch: build.mutation<SavedSearch, SavedSearchFields>({
      query: (body) => ({ method: 'POST', path: '/searches', body }),
      invalidatesTags: ['SavedSearches'],
    }),
    renameSearch: build.mutation<SavedSearch, { id: string; name: string }>({
      query: ({ id, name }) => ({ method: 'PATCH', path: `/searches/${id}`, body: { name } }),
      invalidatesTags: ['SavedSearches'],
    }),
    markSearchOpened: build.mutation<SavedSearch, string>({
      query: (id) => ({ method: 'POST', path: `/searches/${id}/opened` }),
      invalidatesTags: ['SavedSearches'],
    }),
    deleteSearch: build.mutation<null, string>({
      query: (id) => ({ method: 'DELETE', path: `/searches/${id}` }),
      invalidatesTags: ['SavedSearches'],
    }),
  }),
});

export const {
  useStonesInfiniteQuery,
  useSearchCountsQuery,
  useRelaxationsQuery,
  useSellersNamedQuery,
  useLazySellersNamedQuery,
  useSavedSearchesQuery,
  useSaveSearchMutation,
  useRenameSearchMutation,
  useMarkSearchOpenedMutation,
  useDeleteSearchMutation,
} = searchApi;
