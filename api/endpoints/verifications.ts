import type {
  Application,
  ApplicationKind,
  Decision,
  Review,
  ReviewList,
  Submission,
} from '@/domain/verification';
import type { Page } from '@/domain/wire';

import { api, BY_CURSOR, type Cursor } from '../client';

const verificationsApi = api.injectEndpoints({
  endpoints: (build) => ({
    submissions: build.query<Page<Submission>, void>({
      query: () => ({ path: '/verifications' }),
      providesTags: ['Verifications'],
    }),
    apply: build.mutation<Submission, Application>({
      query: (body) => ({ method: 'POST', path: '/verifications', body }),
      invalidatesTags: ['Me', 'Verifications'],
    }),
    withdrawChange: build.mutation<null, string>({
      query: (id) => ({ method: 'DELETE', path: `/verifications/${id}` }),
      invalidatesTags: ['Verifications'],
    }),
    reviews: build.infiniteQuery<Page<Review>, ReviewList, Cursor>({
      infiniteQueryOptions: BY_CURSOR,
      query: ({ queryArg: list, pageParam: cursor }) => ({
        path: '/reviews',
        params: { list, cursor },
      }),
      providesTags: ['Reviews'],
    }),
    reviewCounts: build.query<Record<ApplicationKind, number>, void>({
      query: () => ({ path: '/reviews/counts' }),
      providesTags: ['Reviews'],
    }),
    decideReview: build.mutation<null, Decision & { id: string }>({
      query: ({ id, ...body }) => ({ method: 'POST', path: `/reviews/${id}/decision`, body }),
      invalidatesTags: ['Reviews'],
    }),
  }),
});

export const {
  useSubmissionsQuery,
  useApplyMutation,
  useWithdrawChangeMutation,
  useReviewsInfiniteQuery,
  useReviewCountsQuery,
  useDecideReviewMutation,
} = verificationsApi;
