import { expect, test } from 'vitest';

import { freshMarketplace } from '@/test/support/freshMarketplace';
import { openConversation, openSocket } from '@/test/support/socketClient';

const market = freshMarketplace();

async function talking(stone = {}) {
  const pair = await openConversation(market, stone);
  const buyerSocket = await openSocket(market.url, pair.buyer);
  const sellerSocket = await openSocket(market.url, pair.seller);
  return { ...pair, buyerSocket, sellerSocket };
}

const idsOf = async (member, query = '') =>
  (await member.get(`/threads?${query}`)).items.map(({ id }) => id);
const threadEvents = () => market.query(`select actor_id from events where type = 'message'`);

test('a listing has one thread for each buyer, which counts and shows at its first message', async () => {
  const { buyer, seller, listing, threadId, buyerSocket, sellerSocket } = await talking();
  expect((await buyer.post('/threads', { listingId: listing.id })).id).toBe(threadId);
  const rival = await market.buyer();
  const raced = await Promise.all(
    [1, 2, 3].map(() => rival.post('/threads', { listingId: listing.id })),
  );
  expect(new Set(raced.map(({ id }) => id)).size).toBe(1);
  expect([await idsOf(buyer), await idsOf(seller), await threadEvents()]).toEqual([
    [threadId],
    [],
    [],
  ]);

  const sent = await buyerSocket.say(threadId, '  Still available?\0 ');
  expect(sent).toMatchObject({ seq: 1, senderId: buyer.id, text: 'Still available?' });
  expect((await sellerSocket.next('message:new')).message).toEqual(sent);
  await sellerSocket.say(threadId, 'It is.');
  expect(await idsOf(seller)).toEqual([threadId]);
  expect(await threadEvents()).toEqual([{ actor_id: buyer.id }]);
});

test('no thread opens about one’s own stone or a withdrawn one, and an open one carries on', async () => {
  const { buyer, seller, listing, threadId } = await openConversation(market, {
    priceOnRequest: true,
  });
  const open = (member) => member.send('POST', '/threads', { listingId: listing.id });
  expect((await open(seller)).body.code).toBe('own_listing');
  await seller.patch(`/listings/${listing.id}`, { status: 'paused' });
  expect((await open(await market.buyer())).status).toBe(404);
  expect((await open(buyer)).body).toMatchObject({
    id: threadId,
    listing: { status: 'paused', price: null, pricePerCarat: null },
  });
});

test('unread counts and read receipts follow the reader, and a reply reads nothing', async () => {
  const { buyer, seller, threadId, buyerSocket, sellerSocket } = await talking();
  for (const text of ['One', 'Two', 'Three']) await buyerSocket.say(threadId, text);
  await sellerSocket.say(threadId, 'Written offline, before those came');
  expect(await seller.get('/threads/unread')).toEqual({ count: 3 });
  expect(await buyer.get(`/threads/${threadId}`)).toMatchObject({
    unreadCount: 1,
    otherReadSeq: 0,
  });

  sellerSocket.unheard.length = 0;
  sellerSocket.send({ type: 'thread:read', threadId, seq: 2 });
  expect(await sellerSocket.next('unread:count')).toMatchObject({ count: 1 });
  expect(await buyerSocket.next('thread:read')).toMatchObject({ readerId: seller.id, seq: 2 });
  expect(await idsOf(seller, 'view=unread')).toEqual([threadId]);

  sellerSocket.send({ type: 'thread:read', threadId, seq: 1 });
  sellerSocket.send({ type: 'thread:read', threadId, seq: 99 });
  expect(await buyerSocket.next('thread:read')).toMatchObject({ seq: 4 });
  expect(await idsOf(seller, 'view=unread')).toEqual([]);
});

test('the list pages by latest message, and narrows by side, company and stock number', async () => {
  const dealer = await market.seller();
  const leman = await market.seller({ companyName: 'Gemmes du Léman' });
  const client = await market.buyer();
  const threadAbout = async (member, listing) =>
    (await member.post('/threads', { listingId: (await listing).id })).id;
  const buying = await threadAbout(dealer, leman.publish());
  const selling = await threadAbout(client, dealer.publish({ stockNumber: 'KV-1042' }));
  const socket = await openSocket(market.url, dealer);
  await socket.say(selling, 'Earlier');
  await socket.say(buying, 'Later');

  const first = await dealer.get('/threads?limit=1');
  expect(first.items).toMatchObject([
    { id: buying, side: 'buyer', lastMessage: { text: 'Later' } },
  ]);
  expect(await idsOf(dealer, `cursor=${first.nextCursor}`)).toEqual([selling]);
  expect(await idsOf(dealer, 'view=selling')).toEqual([selling]);
  expect(await idsOf(dealer, 'q=LEMAN')).toEqual([buying]);
  expect(await idsOf(dealer, 'q=kv-10')).toEqual([selling]);
  expect(await idsOf(dealer, 'q=%25')).toEqual([]);
});

test('messages sent at once from both sides take gapless numbers, and page both ways', async () => {
  const { buyer, threadId, buyerSocket, sellerSocket } = await talking();
  for (let index = 0; index < 20; index++) {
    // Every one is sent twice, and both members use the same client ids.
    const clientId = `c${index >> 1}`;
    for (const { send } of [buyerSocket, sellerSocket])
      send({ type: 'message:send', threadId, clientId, text: clientId });
  }
  await Promise.all([buyerSocket.say(threadId, 'end'), sellerSocket.say(threadId, 'end')]);

  const read = (query) => buyer.get(`/threads/${threadId}/messages?${query}`);
  const seqs = async (query) => (await read(query)).items.map(({ seq }) => seq);
  const { items } = await read('');
  expect(items.map(({ seq }) => seq)).toEqual(Array.from({ length: 22 }, (_, index) => index + 1));
  expect(items.flatMap(({ senderId, text }) => (senderId === buyer.id ? text : [])).join(' ')).toBe(
    'c0 c1 c2 c3 c4 c5 c6 c7 c8 c9 end',
  );
  expect(await seqs('after=20')).toEqual([21, 22]);
  expect(await seqs('sort=newest&before=4')).toEqual([3, 2, 1]);
  const { nextCursor } = await read('sort=newest&limit=2');
  expect(await seqs(`sort=newest&limit=2&cursor=${nextCursor}`)).toEqual([20, 19]);
});

test('a thread and its photos belong to its two members alone', async () => {
  const { buyer, seller, threadId, buyerSocket, sellerSocket } = await talking();
  const photoUrl = await buyer.upload('message');
  expect((await seller.send('GET', photoUrl)).status).toBe(404);
  expect(await buyerSocket.say(threadId, '', { photoUrl })).toMatchObject({ photoUrl, text: '' });
  expect((await seller.send('GET', photoUrl)).status).toBe(200);
  expect((await sellerSocket.say(threadId, '', { photoUrl })).fields).toHaveProperty('photoUrl');

  const stranger = await market.buyer();
  for (const path of [photoUrl, `/threads/${threadId}`, `/threads/${threadId}/messages`])
    expect((await stranger.send('GET', path)).status).toBe(404);
  const strangerSocket = await openSocket(market.url, stranger);
  expect(await strangerSocket.say(threadId, 'Hello')).toMatchObject({ status: 404 });
  strangerSocket.send({ type: 'thread:read', threadId });
  expect(await strangerSocket.next('error')).toMatchObject({ status: 404 });
  expect(await seller.get('/threads/unread')).toEqual({ count: 1 });
});

test('a block stops messages both ways until it is undone', async () => {
  const { buyer, seller, threadId, buyerSocket, sellerSocket } = await talking();
  const delivered = await buyerSocket.say(threadId, 'Before');
  await seller.put(`/blocks/${buyer.id}`);
  await seller.put(`/blocks/${buyer.id}`);
  expect((await seller.get('/blocks')).items).toMatchObject([{ company: { id: buyer.id } }]);
  for (const socket of [buyerSocket, sellerSocket])
    expect(await socket.say(threadId, 'During')).toMatchObject({ status: 403, code: 'blocked' });
  expect(await buyerSocket.say(threadId, 'Before', { clientId: delivered.clientId })).toEqual(
    delivered,
  );
  expect((await seller.get(`/threads/${threadId}`)).closedReason).toBe('you_blocked');
  const another = { listingId: (await seller.publish()).id };
  expect((await buyer.send('POST', '/threads', another)).body.code).toBe('blocked');

  await buyer.delete(`/blocks/${seller.id}`);
  expect((await buyer.get(`/threads/${threadId}`)).closedReason).toBe('unavailable');
  await seller.delete(`/blocks/${buyer.id}`);
  expect(await buyerSocket.say(threadId, 'After')).toMatchObject({ seq: 2 });
  expect((await seller.send('PUT', `/blocks/${seller.id}`)).body.code).toBe('block_self');
  expect((await seller.send('PUT', `/blocks/${threadId}`)).status).toBe(404);
});

test('a deleted user leaves a read-only thread, which goes when the other member does', async () => {
  const { buyer, seller, threadId, buyerSocket, sellerSocket } = await talking();
  await sellerSocket.say(threadId, 'In daylight', { photoUrl: await seller.upload('message') });
  await market.query('delete from users where id = $1', [seller.id]);
  await market.runJob('forget-deserted-threads');

  const { items } = await buyer.get('/threads');
  expect(items).toMatchObject([
    {
      other: null,
      closedReason: 'deleted',
      unreadCount: 1,
      lastMessage: { senderId: null, text: 'In daylight', photoUrl: null },
    },
  ]);
  expect(JSON.stringify(items)).not.toContain(seller.id);
  expect(await buyerSocket.say(threadId, 'Hello?')).toMatchObject({ code: 'recipient_deleted' });

  await market.query('delete from users');
  await market.runJob('forget-deserted-threads');
  expect(await market.query('select from messages')).toEqual([]);
});
