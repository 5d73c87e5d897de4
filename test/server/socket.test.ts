import { once } from 'node:events';

import { addSeconds } from 'date-fns';
import { expect, onTestFinished, test, vi } from 'vitest';

import { accessChanged, openSession } from '@/server/features/members/sessions';
import { startServer } from '@/server/start';
import { freshMarketplace } from '@/test/support/freshMarketplace';
import { openConversation, openSocket } from '@/test/support/socketClient';

const market = freshMarketplace();

test('members on different servers reach each other, and a stopping server says to reconnect', async () => {
  const { buyer, seller, threadId } = await openConversation(market);
  const second = await startServer(market.services);
  const sellerSocket = await openSocket(`http://127.0.0.1:${second.port}`, seller);
  const sent = await (await openSocket(market.url, buyer)).say(threadId, 'Across');
  expect(await sellerSocket.next('message:new')).toEqual({ type: 'message:new', message: sent });
  expect(await sellerSocket.next('unread:count')).toEqual({ type: 'unread:count', count: 1 });
  await second.stop();
  expect(await sellerSocket.closed).toBe(1012);
});

test('a socket that does not open with a good token is refused and closed', async () => {
  const { buyer, threadId } = await openConversation(market);
  const message = { type: 'message:send', threadId, clientId: 'a', text: 'Hello' };
  for (const first of [
    message,
    { type: 'auth', token: 'wrong' },
    { type: 'auth', token: {} },
    null,
  ]) {
    const { send, next, closed } = await openSocket(market.url);
    [first, { type: 'auth', token: buyer.token }, message].forEach(send);
    expect(await next('error', 'ready')).toMatchObject({ code: 'sign_in_required' });
    expect(await closed).toBe(4401);
  }
  expect(await market.query('select from messages')).toEqual([]);
});

function holdTimers(...toFake) {
  vi.useFakeTimers({ toFake });
  onTestFinished(() => vi.useRealTimers());
}

test('a socket has ten seconds to sign in', async () => {
  const buyer = await market.buyer();
  holdTimers('setTimeout', 'clearTimeout');
  const [silent, signedIn] = [await openSocket(market.url), await openSocket(market.url, buyer)];
  vi.advanceTimersByTime(10_000);
  expect(await silent.closed).toBe(4401);
  signedIn.send({ type: 'ping' });
  expect(await signedIn.next('pong', 'error')).toEqual({ type: 'pong' });
});

test('a socket that lets a heartbeat pass in silence is dropped', async () => {
  const buyer = await market.buyer();
  holdTimers('setInterval', 'clearInterval');
  const [dead, live] = [await openSocket(market.url, buyer), await openSocket(market.url, buyer)];
  dead.socket.pong = () => {};
  for (let beat = 0; beat < 2; beat++) {
    vi.advanceTimersByTime(30_000);
    await once(live.socket, 'ping');
    live.send({ type: 'ping' });
    await live.next('pong');
  }
  expect(await dead.closed).toBe(1006);
  expect(live.socket.readyState).toBe(live.socket.OPEN);
});

test('a member’s fifty-first socket closes their oldest', async () => {
  const buyer = await market.buyer();
  const opened = [];
  while (opened.length < 51) opened.push(await openSocket(market.url, buyer));
  expect(await opened[0].closed).toBe(4429);
  opened[1].send({ type: 'ping' });
  expect(await opened[1].next('pong')).toEqual({ type: 'pong' });
});

test('malformed and oversized frames are refused, and harm nobody else', async () => {
  const { buyer, seller, threadId } = await openConversation(market);
  const bystander = await openSocket(market.url, seller);
  const { socket, next, say, closed } = await openSocket(market.url, buyer);
  const message = (more) =>
    JSON.stringify({ type: 'message:send', threadId, clientId: 'a', text: 'a', ...more });
  const malformed = [
    ...['', '{', 'null', '7', '[]', '{"type":"unknown"}', Buffer.from([0xff, 0x00])],
    ...[{ text: ' ' }, { text: { toString: 1 } }, { threadId: 'x' }, { clientId: null }].map(
      message,
    ),
    message({ photoUrl: 'https://elsewhere.example/a.jpg' }),
    JSON.stringify({ type: 'thread:read', threadId, seq: 1e12 }),
  ];
  for (const frame of malformed) {
    socket.send(frame);
    expect(await next('error', 'message:new'), String(frame)).toMatchObject({ status: 400 });
  }
  expect(await say(threadId, 'é'.repeat(4001), { clientId: 'long', language: 'fr' })).toMatchObject(
    {
      clientId: 'long',
      fields: { text: expect.stringMatching(/4\s000 caractères/) },
    },
  );
  expect(await say(threadId, '宝'.repeat(4000))).toMatchObject({ seq: 1 });

  expect((await say(threadId, 'a'.repeat(40_000))).message).toContain('32 kB');
  expect(await closed).toBe(1009);
  const flooder = await openSocket(market.url, buyer);
  flooder.socket.send('a'.repeat(1_000_000));
  expect(await flooder.closed).toBe(1009);

  expect(await bystander.say(threadId, 'Still here')).toMatchObject({ seq: 2 });
  expect(market.logs.filter((line) => line.includes('"err"'))).toEqual([]);
});

test('a plan that runs out stops an open socket sending and hearing at once', async () => {
  const { buyer, seller, threadId } = await openConversation(market);
  const soon = addSeconds(market.clock.now(), 30);
  await market.query(`update subscriptions set expires_at = $1 where profile_id = $2`, [
    soon,
    buyer.id,
  ]);
  const lapsed = await openSocket(market.url, buyer);
  expect(await lapsed.say(threadId, 'In time')).toMatchObject({ seq: 1 });
  market.clock.set(soon);
  await (await openSocket(market.url, seller)).say(threadId, 'For members only');
  expect(await lapsed.say(threadId, 'Hello')).toMatchObject({ code: 'subscription_required' });
  // Frames come in order, so the message would have come before this one.
  await accessChanged.send(market.ctx, { memberId: buyer.id });
  expect(await lapsed.next('access:changed', 'unread:count')).toEqual({ type: 'access:changed' });
});

test('signing out closes that session’s socket, and revoking approval closes the rest', async () => {
  const buyer = await market.buyer();
  const phone = await openSocket(market.url, buyer);
  const desk = await openSocket(market.url, { token: await openSession(market.ctx, buyer.id) });
  await buyer.post('/auth/logout');
  expect(await phone.closed).toBe(4401);
  desk.send({ type: 'ping' });
  expect(await desk.next('pong')).toEqual({ type: 'pong' });

  await market.query(`update profiles set verification_status = 'rejected'`);
  await accessChanged.send(market.ctx, { memberId: buyer.id });
  expect(await desk.closed).toBe(4403);
});
