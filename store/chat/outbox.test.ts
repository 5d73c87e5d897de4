import { afterEach, beforeEach, expect, test, vi } from 'vitest';

import { memoryPhotoShelf, memoryStorage } from '@/test/fakes/memoryDevice';
import { scriptedSocket } from '@/test/fakes/scriptedSocket';

import { startCourier } from './courier';
import { createOutbox, standingOf } from './outbox';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

const pass = (seconds) => vi.advanceTimersByTimeAsync(seconds * 1000);
const accept = ({ clientId }, senderId) => [
  { type: 'message:new', message: { clientId, senderId } },
];
const refuse =
  (status) =>
  ({ clientId }) => [{ type: 'error', status, code: 'no', message: 'No.', clientId }];

function startApp({
  memberId = 'ada',
  storage = memoryStorage(),
  shelf = memoryPhotoShelf(),
} = {}) {
  const socket = scriptedSocket(accept);
  const outbox = createOutbox(storage, shelf);
  const upload = vi.fn(async (uri) => ({ fileUrl: `/files/${uri}` }));
  const stop = startCourier({ memberId, outbox, socket, upload });
  outbox.open(memberId);
  socket.open(memberId);
  return {
    ...{ socket, outbox, upload, stop, storage, shelf },
    standings: () => outbox.entries().map(standingOf),
    sentTexts: () => socket.sent.map(({ text }) => text),
  };
}

test('three failed tries mark every waiting message, and a reconnection sends them in order', async () => {
  const { socket, outbox, storage, standings, sentTexts } = startApp();
  socket.drop();
  await outbox.add('thread', 'One');
  await pass(3);
  expect(outbox.entries()).toMatchObject([{ failedTries: 2 }]);
  await outbox.add('thread', 'Two');
  await pass(2);
  expect(standings()).toEqual(['failed', 'sending']);
  await pass(60);
  expect(standings()).toEqual(['failed', 'failed']);

  socket.restore();
  await pass(0);
  expect(sentTexts()).toEqual(['One', 'Two']);
  expect([outbox.entries(), storage.items.size]).toEqual([[], 0]);
});

test.each([
  ['says nothing', () => []],
  ['fails', refuse(500)],
  ['no longer takes the token', refuse(401)],
])('when the server %s, a message is tried three times and again on a tap', async (_, answer) => {
  const { socket, outbox, upload, standings } = startApp();
  socket.answer = answer;
  await outbox.add('thread', 'One', 'ruby.jpg');
  await pass(60);
  expect([socket.sent.length, standings()]).toEqual([3, ['failed']]);

  socket.answer = accept;
  outbox.retry(outbox.entries()[0]);
  await pass(0);
  expect(standings()).toEqual([]);
  expect(new Set(socket.sent.map(({ clientId }) => clientId)).size).toBe(1);
  expect(upload).toHaveBeenCalledOnce();
});

test('a refused message keeps its reason, holds up no other, and is not resent unasked', async () => {
  const { socket, outbox, sentTexts } = startApp();
  socket.answer = (frame, token) => (frame.text === 'Refused' ? refuse(403) : accept)(frame, token);
  await Promise.all([outbox.add('thread', 'Refused'), outbox.add('thread', 'Next')]);
  await pass(60);
  socket.drop();
  socket.restore();
  await pass(60);
  expect(sentTexts()).toEqual(['Refused', 'Next']);
  expect(outbox.entries()).toMatchObject([{ text: 'Refused', refusal: 'No.' }]);
});

test('messages and photos outlast a restart, and are sent only by the account that wrote them', async () => {
  const { socket, outbox, upload, stop, storage, shelf } = startApp();
  socket.drop();
  upload.mockRejectedValue({ status: null, code: 'unreachable' });
  await Promise.all([outbox.add('thread', 'Look', 'ruby.jpg'), outbox.add('thread', 'Well?')]);
  await pass(60);
  stop();

  const colleague = startApp({ memberId: 'ben', storage, shelf });
  await pass(60);
  await colleague.outbox.empty();
  expect(colleague.socket.sent).toEqual([]);

  const again = startApp({ storage, shelf });
  await pass(0);
  expect(again.socket.sent).toMatchObject([
    { text: 'Look', photoUrl: '/files/ruby.jpg' },
    { text: 'Well?', photoUrl: null },
  ]);
  expect([storage.items.size, shelf.uris.size]).toEqual([0, 0]);
});

test('emptying the outbox leaves nothing on the device, whichever tab wrote it', async () => {
  const first = startApp();
  const second = startApp(first);
  for (const { socket, outbox } of [first, second]) {
    socket.drop();
    await outbox.add('thread', 'Private', 'ruby.jpg');
  }
  expect(first.storage.items.size).toBe(2);
  await first.outbox.empty();
  expect([first.storage.items.size, first.shelf.uris.size]).toEqual([0, 0]);
});
