import { joinMessages, lastBeforeGap, type Message } from '@/domain/chat';
import { LIMITS } from '@/domain/limits';
import type { Page } from '@/domain/wire';

import { api, type Cursor } from '../client';

const SCREENFUL = { sort: 'newest', limit: 40 };

const pathOf = (threadId: string) => `/threads/${encodeURIComponent(threadId)}/messages`;

function heldMessages(state: unknown, threadId: string): Message[] {
  return messagesApi.endpoints.messages.select(threadId)(state as never).data ?? [];
}

export const messagesApi = api.injectEndpoints({
  endpoints: (build) => ({
    /** A thread's latest messages, oldest first. Each refetch asks only for what was missed. */
    messages: build.query<Message[], string>({
      async queryFn(threadId, { getState }, _options, call) {
        const after = lastBeforeGap(heldMessages(getState(), threadId))?.seq;
        const arrived: Message[] = [];
        let cursor: Cursor = null;
        do {
          const params: object = after ? { after, cursor, limit: LIMITS.pageSize } : SCREENFUL;
          const { data, error } = await call({ path: pathOf(threadId), params });
          if (error) return { error };
          const page = data as Page<Message>;
          arrived.push(...page.items);
          cursor = page.nextCursor;
        } while (after && cursor);
        return { data: joinMessages([], arrived) };
      },
      merge: (held, arrived) => joinMessages(held, arrived),
      providesTags: (_messages, _error, id) => [{ type: 'Messages', id }],
    }),
    olderMessages: build.mutation<Page<Message>, { threadId: string; before: number }>({
      query: ({ threadId, before }) => ({
        path: pathOf(threadId),
        params: { ...SCREENFUL, before },
      }),
      async onQueryStarted({ threadId }, { dispatch, queryFulfilled }): Promise<void> {
        const reply = await queryFulfilled.catch(() => null);
        if (reply) dispatch(holdMessages(threadId, reply.data.items));
      },
    }),
  }),
});

/** Adds messages to a thread that is already in the cache. */
export const holdMessages = (threadId: string, arrived: Message[]) =>
  messagesApi.util.updateQueryData('messages', threadId, (held) => joinMessages(held, arrived));

export const { useMessagesQuery, useOlderMessagesMutation } = messagesApi;
