import type { Ending } from '@/domain/finder/lifecycle';
import type {
  Criteria,
  MatchPage,
  MatchPreview,
  OwnRequirement,
  OwnView,
  Requirement,
  RequirementFields,
} from '@/domain/finder/types';
import type { Page } from '@/domain/wire';

import { api, BY_CURSOR, type Cursor } from '../client';

export const requirementPath = (id: string) => `/requirements/${encodeURIComponent(id)}`;

const finderApi = api.injectEndpoints({
  endpoints: (build) => ({
    requirements: build.infiniteQuery<Page<OwnRequirement>, OwnView, Cursor>({
      infiniteQueryOptions: BY_CURSOR,
      query: ({ queryArg: view, pageParam: cursor }) => ({
        path: '/requirements',
        params: { view, cursor },
      }),
      providesTags: ['Requirements'],
    }),
    requirement: build.query<OwnRequirement, string>({
      query: (id) => ({ path: requirementPath(id) }),
      providesTags: ['Requirements'],
    }),
    matchingStones: build.infiniteQuery<MatchPage, string, Cursor>({
      infiniteQueryOptions: BY_CURSOR,
      query: ({ queryArg: id, pageParam: cursor }) => ({
        path: `${requirementPath(id)}/matches`,
        params: { cursor },
      }),
      providesTags: ['Requirements', 'Incoming'],
    }),
    matchPreview: build.query<MatchPreview, Criteria>({
      query: (body) => ({ method: 'POST', path: '/requirements/preview', body }),
    }),
    postRequirement: build.mutation<
      Requirement,
      RequirementFields & Pick<Requirement, 'id' | 'timeZone'>
    >({
      query: (body) => ({ method: 'POST', path: '/requirements', body }),
      invalidatesTags: ['Requirements'],
    }),
    endRequirement: build.mutation<Requirement, { id: string; status: Ending }>({
      query: ({ id, ...body }) => ({ method: 'PATCH', path: requirementPath(id), body }),
      invalidatesTags: ['Requirements'],
    }),
  }),
});

export const {
  useRequirementsInfiniteQuery,
  useRequirementQuery,
  useMatchingStonesInfiniteQuery,
  useMatchPreviewQuery,
  usePostRequirementMutation,
  useEndRequirementMutation,
} = finderApi;
