import type { Notice, NoticeChoices } from '@/domain/notice';
import type { Page } from '@/domain/wire';

import { api, BY_CURSOR, type Cursor } from '../client';

const noticesApi = api.injectEndpoints({
  endpoints: (build) => ({
    notices: build.infiniteQuery<Page<Notice>, void, Cursor>({
      infiniteQueryOptions: BY_CURSOR,
      query: ({ pageParam: cursor }) => ({ path: '/notifications', params: { cursor } }),
      providesTags: ['Notices'],
    }),
    unreadNotices: build.query<{ count: number }, void>({
      query: () => ({ path: '/notifications/unread' }),
      providesTags: ['Notices'],
    }),
    /** One notice, those about one requirement, or with neither, all. */
    readNotices: build.mutation<null, { id?: string; requirementId?: string }>({
      query: (body) => ({ method: 'POST', path: '/notifications/read', body }),
      invalidatesTags: ['Notices'],
    }),
    noticeChoices: build.query<NoticeChoices, void>({
      query: () => ({ path: '/notifications/choices' }),
    }),
    changeNoticeChoices: build.mutation<NoticeChoices, Partial<NoticeChoices>>({
      query: (body) => ({ method: 'PATCH', path: '/notifications/choices', body }),
      onQueryStarted(changes, { dispatch, queryFulfilled }) {
        const { undo } = dispatch(
          noticesApi.util.updateQueryData('noticeChoices', undefined, (choices) => ({
            ...choices,
            ...changes,
          })),
        );
        queryFulfilled.catch(undo);
      },
    }),
  }),
});

export const {
  useNoticesInfiniteQuery,
  useUnreadNoticesQuery,
  useReadNoticesMutation,
  useNoticeChoicesQuery,
  useChangeNoticeChoicesMutation,
} = noticesApi;
