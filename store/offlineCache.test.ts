import { expect, test } from 'vitest';

import { threadsApi } from '@/api/endpoints/threads';
import { memoryStorage } from '@/test/fakes/memoryDevice';
import { headlessStore } from '@/test/support/headlessApp';

import { offlineCache } from './offlineCache';
import { createOfflineCopies } from './offlineCopies';

const UNREACHABLE = { status: null, cause: 'unreachable' };
const SEEN = { status: 200, data: { id: 'one' } };

/** Starts the app afresh on this storage, and gives what it shows of a thread after this reply. */
async function coldStart(storage, reply, token = 'token-of-ada') {
  const copies = createOfflineCopies(storage);
  await copies.open(token);
  const store = headlessStore({ send: async () => reply }, token, [offlineCache(copies)]);
  const shown = () => threadsApi.endpoints.thread.select('one')(store.getState()).data;
  const request = store.dispatch(threadsApi.endpoints.thread.initiate('one'));
  const whileWaiting = shown();
  await request;
  return { whileWaiting, data: shown(), online: store.getState().connection.online };
}

test.each(['unreachable', 'timeout'])(
  'a copy is shown, marked offline, only once the server is %s',
  async (cause) => {
    const storage = memoryStorage();
    await coldStart(storage, SEEN);
    expect(await coldStart(storage, { status: null, cause })).toEqual({
      whileWaiting: undefined,
      data: SEEN.data,
      online: false,
    });
  },
);

test.each([403, 404])(
  'what the server has answered with %i is not shown offline',
  async (status) => {
    const storage = memoryStorage();
    await coldStart(storage, SEEN);
    await coldStart(storage, { status, data: {} });
    expect((await coldStart(storage, UNREACHABLE)).data).toBeUndefined();
  },
);

test('another session sees none of the copies, and erases them', async () => {
  const storage = memoryStorage();
  await coldStart(storage, SEEN);
  expect((await coldStart(storage, UNREACHABLE, 'token-of-ben')).data).toBeUndefined();
  expect(storage.items.size).toBe(0);
});

test('the least recently seen copies go first, and those in use last', async () => {
  const storage = memoryStorage();
  const copies = createOfflineCopies(storage, { copies: 3, characters: 200, charactersEach: 180 });
  await copies.open('token');
  const kept = () => [...storage.items.keys()].map((key) => key.split('.').at(-1)).sort();
  for (const name of ['me', 'a', 'b', 'a', 'c']) copies.keep(name, name, ['me']);
  expect(kept()).toEqual(['a', 'c', 'me']);
  copies.keep('huge', 'x'.repeat(200), ['me', 'huge']);
  expect(kept()).toEqual(['a', 'c', 'me']);
  copies.keep('large', 'x'.repeat(160), ['me', 'large']);
  expect(kept()).toEqual(['large', 'me']);
});
