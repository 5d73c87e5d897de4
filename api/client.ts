import { createAction, type Dispatch } from '@reduxjs/toolkit';
import { createApi, type BaseQueryFn } from '@reduxjs/toolkit/query/react';

import type { Page, RefusalBody } from '@/domain/wire';
import { i18n } from '@/utils/i18n';

import type { ApiRequest } from './backend';
import { asFailure, type Failure } from './failure';
import type { Services } from './services';

export const tokenRefused = createAction('server/tokenRefused');
export const reachabilityChanged = createAction<boolean>('server/reachabilityChanged');

interface CallerState {
  session: { token: string | null };
  connection: { online: boolean };
}

/** A thunk for one call outside the cache, such as an upload. It rejects with a `Failure`. */
export const callServer =
  <Data>(request: ApiRequest) =>
  async (dispatch: Dispatch, getState: () => CallerState, { backend }: Services): Promise<Data> => {
    const { token } = getState().session;
    const headers = {
      'Accept-Language': i18n.language,
      ...(token && { Authorization: `Bearer ${token}` }),
    };
    const reply = await backend.send(request, headers);

    if (reply.status === null) {
      if (reply.cause === 'unreachable' && !request.signal?.aborted)
        dispatch(reachabilityChanged(false));
      throw {
        status: null,
        code: reply.cause,
        message: i18n.t(`common.failure.${reply.cause}`),
      } satisfies Failure;
    }
    if (!getState().connection.online) dispatch(reachabilityChanged(true));
    if (reply.status < 400) return reply.data as Data;

    // A late refusal of an earlier token must not end the session that followed it.
    if (reply.status === 401 && token && token === getState().session.token)
      dispatch(tokenRefused());
    const {
      code = 'server_error',
      message = i18n.t('refusals.server_error'),
      fields,
    } = (reply.data ?? {}) as Partial<RefusalBody>;
    throw { status: reply.status, code, message, fields } satisfies Failure;
  };

const baseQuery: BaseQueryFn<ApiRequest, unknown, Failure> = async (
  request,
  { dispatch, signal },
) => {
  try {
    return { data: (await dispatch(callServer({ ...request, signal }))) ?? null };
  } catch (error) {
    return { error: asFailure(error) };
  }
};

/** The cache of server data. Each module in api/endpoints adds its subject's calls. */
export const api = createApi({
  baseQuery,
  refetchOnMountOrArgChange: true,
  refetchOnReconnect: true,
  // prettier-ignore
  tagTypes: [
    'Me', 'Verifications', 'Reviews', 'Reports', 'Search', 'SavedSearches', 'Listing', 'Stock',
    'Saved', 'Analytics', 'Requirements', 'Incoming', 'Notices', 'Threads', 'Messages', 'Blocks',
  ],
  endpoints: () => ({}),
});

export type Cursor = string | null;

/** The `infiniteQueryOptions` of any list. */
export const BY_CURSOR = {
  initialPageParam: null as Cursor,
  getNextPageParam: (page: Pick<Page<unknown>, 'nextCursor'>) => page.nextCursor,
};
