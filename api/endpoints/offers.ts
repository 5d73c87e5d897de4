import type { Decision } from '@/domain/finder/lifecycle';
import type { OfferInput } from '@/domain/finder/schema';
import type { IncomingRequirement, IncomingView, Offer } from '@/domain/finder/types';
import { LIMITS } from '@/domain/limits';
import type { Page } from '@/domain/wire';

import { api, BY_CURSOR, type Cursor } from '../client';
import { requirementPath } from './finder';

const incomingPath = (id: string) => `/requirements/incoming/${encodeURIComponent(id)}`;

const offersApi = api.injectEndpoints({
  endpoints: (build) => ({
    incoming: build.infiniteQuery<
      Page<IncomingRequirement>,
      { view: IncomingView; inStock?: boolean; listingId?: string },
      Cursor
    >({
      infiniteQueryOptions: BY_CURSOR,
      query: ({ queryArg, pageParam: cursor }) => ({
        path: '/requirements/incoming',
        params: { ...queryArg, cursor },
      }),
      providesTags: ['Incoming'],
    }),
    incomingRequirement: build.query<IncomingRequirement, string>({
      query: (id) => ({ path: incomingPath(id) }),
      providesTags: ['Incoming'],
    }),
    markOpened: build.mutation<null, string>({
      query: (id) => ({ method: 'PUT', path: `${incomingPath(id)}/opened` }),
      invalidatesTags: (_result, error) => (error ? [] : ['Incoming']),
    }),
    offers: build.infiniteQuery<Page<Offer>, string, Cursor>({
      infiniteQueryOptions: BY_CURSOR,
      query: ({ queryArg: id, pageParam: cursor }) => ({
        path: `${requirementPath(id)}/responses`,
        params: { cursor, limit: LIMITS.pageSize },
      }),
      providesTags: ['Requirements'],
    }),
    respond: build.mutation<Offer, OfferInput & { requirementId: string }>({
      query: ({ requirementId, ...body }) => ({
        method: 'POST',
        path: `${requirementPath(requirementId)}/responses`,
        body,
      }),
      invalidatesTags: ['Incoming', 'Analytics'],
    }),
    withdrawOffer: build.mutation<Offer, string>({
      query: (id) => ({ method: 'POST', path: `/responses/${id}/withdrawal` }),
      invalidatesTags: ['Incoming', 'Analytics'],
    }),
    decideOffer: build.mutation<Offer, { id: string; decision: Decision; version: number }>({
      query: ({ id, ...body }) => ({ method: 'POST', path: `/responses/${id}/decision`, body }),
      invalidatesTags: ['Requirements', 'Threads'],
    }),
    discussOffer: build.mutation<Offer, string>({
      query: (id) => ({ method: 'POST', path: `/responses/${id}/thread` }),
      invalidatesTags: ['Requirements', 'Threads'],
    }),
  }),
});

export const {
  useIncomingInfiniteQuery,
  useIncomingRequirementQuery,
  useMarkOpenedMutation,
  useOffersInfiniteQuery,
  useRespondMutation,
  useWithdrawOfferMutation,
  useDecideOfferMutation,
  useDiscussOfferMutation,
} = offersApi;
