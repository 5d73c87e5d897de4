import type { ChatFrame } from '@/api/chatSocket';
import { api } from '@/api/client';
import { holdMessages, messagesApi } from '@/api/endpoints/messages';
import { THREAD_LISTS, threadsApi } from '@/api/endpoints/threads';
import { asFailure } from '@/api/failure';
import { lastBeforeGap, type Message } from '@/domain/chat';

import type { AppStore } from '..';

const { invalidateTags } = api.util;
const ACCESS = ['Me', 'Verifications'] as const;
const CHAT = ['Threads', 'Messages'] as const;

function takeMessage({ dispatch, getState }: AppStore, message: Message) {
  const { threadId, seq } = message;
  dispatch(holdMessages(threadId, [message]));
  dispatch(invalidateTags([THREAD_LISTS]));
  const { data = [], isLoading } = messagesApi.endpoints.messages.select(threadId)(getState());
  if ((lastBeforeGap(data)?.seq ?? 0) >= seq) return;
  // A thread that is not open is fetched too, so that it can be read once the signal has gone.
  if (isLoading) dispatch(invalidateTags([{ type: 'Messages', id: threadId }]));
  else dispatch(messagesApi.util.prefetch('messages', threadId, { force: true }));
}

/** A catch-up can time out or meet a server fault while the socket itself stays up. */
function catchUpFailed({ getState }: AppStore): boolean {
  return api.util.selectInvalidatedBy(getState(), CHAT).some(({ queryCacheKey }) => {
    const entry = getState().api.queries[queryCacheKey];
    return entry?.status === 'rejected' && (asFailure(entry.error).status ?? 500) >= 500;
  });
}

/** Keeps the cache in step with a frame. After each connection it catches up over the API. */
export function applyFrame(store: AppStore, frame: ChatFrame): void {
  const { dispatch } = store;
  switch (frame.type) {
    case 'ready':
      dispatch(invalidateTags([...ACCESS, ...CHAT]));
      break;
    case 'pong':
      if (catchUpFailed(store)) dispatch(invalidateTags([...CHAT]));
      break;
    case 'access:changed':
      dispatch(invalidateTags([...ACCESS, 'Threads']));
      break;
    case 'error':
      // The API's own answer then signs the member out, locks the screen or closes the thread.
      if (frame.status === 401 || frame.status === 403) dispatch(invalidateTags(['Me', 'Threads']));
      break;
    case 'message:new':
      takeMessage(store, frame.message);
      break;
    case 'thread:read':
      dispatch(invalidateTags([THREAD_LISTS, { type: 'Threads', id: frame.threadId }]));
      break;
    case 'unread:count':
      dispatch(
        threadsApi.util.upsertQueryEntries([
          { endpointName: 'unreadMessages', arg: undefined, value: { count: frame.count } },
        ]),
      );
  }
}
