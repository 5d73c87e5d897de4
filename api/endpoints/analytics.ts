import type {
  Audience,
  AwaitingOffers,
  Demand,
  DemandQuery,
  ExportQuery,
  Performance,
  PeriodDays,
  RankedPage,
  RankingQuery,
  Scope,
  StoneInsights,
  StoneReport,
  WantedPage,
  WantedQuery,
} from '@/domain/analytics';

import { api, BY_CURSOR, callServer, type Cursor } from '../client';

type Limited<Query> = Query & { limit?: number };

const providesTags = ['Analytics'] as const;
// What rests on requirements also changes when one arrives, closes or is answered.
const withRequirements = ['Analytics', 'Incoming'] as const;

const analyticsApi = api.injectEndpoints({
  endpoints: (build) => ({
    performance: build.query<Performance, Scope>({
      query: (params) => ({ path: '/analytics', params }),
      providesTags,
    }),
    audience: build.query<Audience, PeriodDays>({
      query: (days) => ({ path: '/analytics/audience', params: { days } }),
      providesTags,
    }),
    stoneInsights: build.query<StoneInsights, void>({
      query: () => ({ path: '/analytics/insights' }),
      providesTags,
    }),
    awaitingOffers: build.query<AwaitingOffers, void>({
      query: () => ({ path: '/analytics/awaiting' }),
      providesTags: withRequirements,
    }),
    rankedStones: build.infiniteQuery<RankedPage, Limited<RankingQuery>, Cursor>({
      infiniteQueryOptions: BY_CURSOR,
      query: ({ queryArg, pageParam }) => ({
        path: '/analytics/listings',
        params: { ...queryArg, cursor: pageParam },
      }),
      providesTags,
    }),
    stoneReport: build.query<StoneReport, string>({
      query: (id) => ({ path: `/analytics/listings/${encodeURIComponent(id)}` }),
      providesTags,
    }),
    demand: build.query<Demand, DemandQuery>({
      query: (params) => ({ path: '/analytics/demand', params }),
      providesTags: withRequirements,
    }),
    wanted: build.infiniteQuery<WantedPage, Limited<WantedQuery>, Cursor>({
      infiniteQueryOptions: BY_CURSOR,
      query: ({ queryArg, pageParam }) => ({
        path: '/analytics/requirements',
        params: { ...queryArg, cursor: pageParam },
      }),
      providesTags: withRequirements,
    }),
  }),
});

export const {
  usePerformanceQuery,
  useAudienceQuery,
  useStoneInsightsQuery,
  useAwaitingOffersQuery,
  useRankedStonesInfiniteQuery,
  useStoneReportQuery,
  useDemandQuery,
  useWantedInfiniteQuery,
} = analyticsApi;

export const exportFigures = (params: ExportQuery) =>
  callServer<string>({ path: '/analytics/export', params });
