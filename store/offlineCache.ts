import type { Middleware } from '@reduxjs/toolkit';

import { api, reachabilityChanged } from '@/api/client';
import { asFailure } from '@/api/failure';

import type { OfflineCopies } from './offlineCopies';

const KEPT_PAGES = 4;
const KEPT_MESSAGES = 200;
// Reviewers' lists hold other members' addresses, phone numbers and private messages.
const NEVER_KEPT = ['reviews', 'reports'];
const NO_ANSWER = ['timeout', 'unreachable'];

interface CacheState {
  api: ReturnType<typeof api.reducer>;
  connection: { online: boolean };
}
type Entry = NonNullable<CacheState['api']['queries'][string]>;

function worthKeeping({ endpointName, data }: Entry): unknown {
  if (endpointName === 'messages') return (data as unknown[]).slice(-KEPT_MESSAGES);
  const { pages, pageParams } = (data ?? {}) as { pages?: unknown[]; pageParams?: unknown[] };
  return pages && pageParams
    ? { pages: pages.slice(0, KEPT_PAGES), pageParams: pageParams.slice(0, KEPT_PAGES) }
    : data;
}

/**
 * Copies every query's data to the device, and brings a copy back only when the server cannot be
 * reached. So no form or gate acts on old data while fresh data can be had.
 */
export const offlineCache =
  (copies: OfflineCopies): Middleware<object, CacheState> =>
  ({ getState, dispatch }) => {
    function restore(name: string, { endpointName, originalArgs }: Entry) {
      const value = copies.read(name);
      if (value === undefined) return;
      const entry = { endpointName, arg: originalArgs, value };
      dispatch(api.util.upsertQueryEntries([entry as never], { keepRequestState: true }));
      dispatch(reachabilityChanged(false));
    }

    function follow(name: string, entry: Entry, before: Entry | undefined) {
      if (NEVER_KEPT.includes(entry.endpointName ?? '')) return;
      const failure = entry.status === 'rejected' ? asFailure(entry.error) : undefined;
      const wasAnswered = entry.status === 'fulfilled' && before?.status !== 'fulfilled';
      if (failure?.status === 403 || failure?.status === 404) {
        copies.forget(name);
      } else if (entry.data === undefined) {
        if (!getState().connection.online || NO_ANSWER.includes(failure?.code ?? ''))
          restore(name, entry);
      } else if (wasAnswered || entry.data !== before?.data) {
        copies.keep(name, worthKeeping(entry), Object.keys(getState().api.queries));
      }
    }

    return (next) => (action) => {
      const before = getState().api.queries;
      const result = next(action);
      const after = getState().api.queries;
      if (after === before) return result;
      for (const [name, entry] of Object.entries(after))
        if (entry && entry !== before[name]) follow(name, entry, before[name]);
      return result;
    };
  };
