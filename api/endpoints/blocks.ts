import type { Block } from '@/domain/chat';
import type { Page } from '@/domain/wire';

import { api, BY_CURSOR, type Cursor } from '../client';

const blocksApi = api.injectEndpoints({
  endpoints: (build) => ({
    blocks: build.infiniteQuery<Page<Block>, void, Cursor>({
      infiniteQueryOptions: BY_CURSOR,
      query: ({ pageParam }) => ({ path: '/blocks', params: { cursor: pageParam } }),
      providesTags: ['Blocks'],
    }),
    setBlocked: build.mutation<null, { memberId: string; blocked: boolean }>({
      query: ({ memberId, blocked }) => ({
        method: blocked ? 'PUT' : 'DELETE',
        path: `/blocks/${memberId}`,
      }),
      invalidatesTags: ['Blocks', 'Threads', 'Incoming', 'Requirements'],
    }),
  }),
});

export const { useBlocksInfiniteQuery, useSetBlockedMutation } = blocksApi;
