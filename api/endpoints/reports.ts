import { api, BY_CURSOR, type Cursor } from '@/api/client';
import type { ReportInput, ReportPage, ReportStatus, Ruling } from '@/domain/report';

const RULING_TAGS = ['Reports', 'Search', 'Listing'] as const;

export const {
  useReportsInfiniteQuery,
  useReportMutation,
  useDecideReportMutation,
  useLiftReportMutation,
} = api.injectEndpoints({
  endpoints: (build) => ({
    reports: build.infiniteQuery<ReportPage, ReportStatus, Cursor>({
      infiniteQueryOptions: BY_CURSOR,
      query: ({ queryArg, pageParam }) => ({
        path: '/reports',
        params: { status: queryArg, cursor: pageParam },
      }),
      providesTags: ['Reports'],
    }),
    report: build.mutation<{ id: string }, ReportInput>({
      query: (body) => ({ method: 'POST', path: '/reports', body }),
      invalidatesTags: ['Reports'],
    }),
    decideReport: build.mutation<null, Ruling & { id: string }>({
      query: ({ id, ...body }) => ({ method: 'POST', path: `/reports/${id}/decision`, body }),
      invalidatesTags: RULING_TAGS,
    }),
    liftReport: build.mutation<null, string>({
      query: (id) => ({ method: 'POST', path: `/reports/${id}/lift` }),
      invalidatesTags: RULING_TAGS,
    }),
  }),
});
