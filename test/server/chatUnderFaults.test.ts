import { setTimeout as sleep } from 'node:timers/promises';

import { expect, onTestFinished, test } from 'vitest';

import { messagesApi } from '@/api/endpoints/messages';
import { createWebSocketClient } from '@/api/webSocketClient';
import { apiClient } from '@/dev/apiClient';
import { seededRandom } from '@/dev/random';
import { startServer } from '@/server/start';
import { createOutbox } from '@/store/chat/outbox';
import { startChat } from '@/store/chat/startChat';
import { memoryPhotoShelf, memoryStorage } from '@/test/fakes/memoryDevice';
import { freshMarketplace } from '@/test/support/freshMarketplace';
import { headlessStore } from '@/test/support/headlessApp';
import { openConversation, QuietSocket } from '@/test/support/socketClient';

const SEED = Number(process.env.SEED ?? 6);
const MESSAGES = 1000;
const RESTART_EVERY = 240;
const MOST_UNSENT = 12;

const market = freshMarketplace();

/** The app's own socket client, outbox and cache, on a network that is cut when `isCut` says so. */
async function startPhone(member, threadIds, { address, isCut }) {
  let current;

  class FaultySocket extends QuietSocket {
    constructor() {
      super(`ws://${address()}/ws`);
      current = this;
    }
    send(text) {
      if (text.includes('message:send') && isCut('before the send', 0.03)) this.terminate();
      else super.send(text);
    }
    emit(event, ...details) {
      if (event !== 'message') return super.emit(event, ...details);
      const senderId = JSON.parse(details[0]).message?.senderId;
      const point = senderId === member.id ? 'before the acknowledgement' : 'before the delivery';
      if (senderId && isCut(point, 0.03)) this.terminate();
      return this.readyState === this.OPEN && super.emit(event, ...details);
    }
  }

  const backend = {
    async send({ path, params }) {
      const query = new URLSearchParams(Object.entries(params).filter(([, value]) => value));
      const reply = await apiClient(`http://${address()}`, member.token)
        .send('GET', `${path}?${query}`)
        .catch(() => null);
      if (reply && !(params.after && isCut('during catch-up', 0.1)))
        return { status: reply.status, data: reply.body };
      current.terminate();
      return { status: null, cause: 'unreachable' };
    },
  };

  const store = headlessStore(backend, member.token);
  const { messages } = messagesApi.endpoints;
  for (const id of threadIds) await store.dispatch(messages.initiate(id));
  const storage = memoryStorage();
  const socket = createWebSocketClient('', { Socket: FaultySocket, firstBackoffMs: 2 });

  const phone = {
    id: member.id,
    outbox: undefined,
    stop() {},
    /** Forgets the outbox, and reads it back from storage. */
    restart() {
      phone.stop();
      phone.outbox = createOutbox(storage, memoryPhotoShelf());
      const parts = { memberId: member.id, outbox: phone.outbox, socket, retryMs: 20 };
      phone.stop = startChat(store, member.token, parts);
    },
    shows: (threadId) => messages.select(threadId)(store.getState()).data,
  };
  phone.restart();
  return phone;
}

test(`1,000 messages each arrive once and in order, through cuts and restarts (seed ${SEED})`, async () => {
  const { buyer, seller, threadId } = await openConversation(market);
  const second = await buyer.post('/threads', { listingId: (await seller.publish()).id });
  const threadIds = [threadId, second.id];
  const [script, faults] = [seededRandom(SEED), seededRandom(-SEED)];
  const cuts = {};

  let server = await startServer(market.services);
  const network = {
    address: () => `127.0.0.1:${server.port}`,
    isCut: (point, chance) => faults.chance(chance) && (cuts[point] = (cuts[point] ?? 0) + 1),
  };
  const phones = await Promise.all(
    [buyer, seller].map((one) => startPhone(one, threadIds, network)),
  );
  onTestFinished(() => {
    for (const phone of phones) phone.stop();
    return server.stop();
  });

  const written = [];
  for (let number = 1; number <= MESSAGES; number++) {
    const [phone, inThread] = [script.pick(phones), script.pick(threadIds)];
    if (script.chance(0.01)) phone.restart();
    await phone.outbox.add(inThread, String(number));
    written.push({ senderId: phone.id, threadId: inThread, text: String(number) });
    if (number % RESTART_EVERY === 0) {
      await server.stop();
      server = await startServer(market.services);
    }
    while (phone.outbox.entries().length > MOST_UNSENT) await sleep(2);
  }

  const patiently = { timeout: 60_000 };
  await expect.poll(() => phones.flatMap(({ outbox }) => outbox.entries()), patiently).toEqual([]);
  const textsOf = (messages) => messages.map(({ text }) => text);
  for (const id of threadIds) {
    const stored = await market.query(
      'select seq, text, sender_id as "senderId" from messages where thread_id = $1 order by seq',
      [id],
    );
    expect(stored.at(-1).seq).toBe(stored.length);
    for (const phone of phones) {
      const isOwn = ({ senderId }) => senderId === phone.id;
      const inOrderWritten = written.filter((message) => message.threadId === id && isOwn(message));
      expect(textsOf(stored.filter(isOwn))).toEqual(textsOf(inOrderWritten));
      await expect.poll(() => textsOf(phone.shows(id)), patiently).toEqual(textsOf(stored));
    }
  }
  expect(
    Object.values(cuts).filter((count) => count >= 10),
    JSON.stringify(cuts),
  ).toHaveLength(4);
}, 240_000);
