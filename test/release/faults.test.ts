import { setTimeout as sleep } from 'node:timers/promises';

import { expect, onTestFinished, test, vi } from 'vitest';

import { createWebSocketClient } from '@/api/webSocketClient';
import { inTenDays, WANTED } from '@/test/support/scene';
import { openSocket, QuietSocket } from '@/test/support/socketClient';

import { databaseProxy } from './support/databaseProxy';
import { newDeployment } from './support/deployment';

const PATIENTLY = { timeout: 50_000, interval: 200 };

/** Publishes stones and sends messages through `mishap`, then checks that all is well again. */
async function tradeThrough(deployment, server, mishap) {
  const [seller, buyer] = [await server.seller(), await server.buyer()];
  await buyer.post('/requirements', { ...WANTED, deadline: inTenDays() });
  const thread = await buyer.post('/threads', { listingId: (await seller.publish()).id });

  async function say(text) {
    const line = await openSocket(server.url);
    line.send({ type: 'auth', token: buyer.token });
    const answer = await Promise.race([line.say(thread.id, text), line.closed]);
    line.socket.close();
    if (!answer.id) throw new Error('The message was not acknowledged.');
    return answer;
  }

  const [socket, frames] = [createWebSocketClient(server.url, { Socket: QuietSocket }), []];
  socket.subscribe((frame) => frames.push(frame));
  socket.open(seller.token);
  onTestFinished(() => socket.close());
  const connections = () => frames.filter(({ type }) => type === 'ready').length;
  await expect.poll(connections, PATIENTLY).toBe(1);

  const acknowledged = [];
  let [trading, failures] = [true, 0];
  const traders = [seller.publish, seller.publish, seller.publish, () => say('Best price?')].map(
    async (write) => {
      for (let turn = 0; trading && turn < 2000; turn++) {
        await write().then(
          ({ id }) => acknowledged.push(id),
          () => failures++,
        );
        await sleep(15);
      }
    },
  );
  await expect.poll(() => acknowledged.length, PATIENTLY).toBeGreaterThan(20);
  await mishap();
  await expect.poll(() => acknowledged.length, PATIENTLY).toBeGreaterThan(acknowledged.length + 20);
  trading = false;
  await Promise.all(traders);

  expect(failures).toBeGreaterThan(0);
  const stored = await deployment.query(
    'select id from listings union all select id from messages',
  );
  expect(stored.map(({ id }) => id)).toEqual(expect.arrayContaining(acknowledged));
  expect(
    await deployment.query(`select id from listings where status <> 'active'`),
    'half-written',
  ).toEqual([]);

  // An interrupted job is taken up again when its two minutes are over, which the test skips.
  await deployment.query(
    `update pgboss.job set started_on = started_on - expire_in where state = 'active'`,
  );
  const unmatched = `select id from listings except select listing_id from events where type = 'match'`;
  await expect.poll(() => deployment.query(unmatched), PATIENTLY).toEqual([]);

  await expect.poll(connections, PATIENTLY).toBeGreaterThan(1);
  await vi.waitFor(async () => {
    await say('Still there?');
    expect(frames.map((frame) => frame.message?.text)).toContain('Still there?');
  }, PATIENTLY);
}

test(
  'a server killed mid-write loses nothing that it acknowledged',
  { timeout: 120_000 },
  async () => {
    const deployment = await newDeployment();
    const server = await deployment.start();
    await tradeThrough(deployment, server, async () => {
      await server.stop('SIGKILL');
      await deployment.start({ PORT: new URL(server.url).port });
    });
  },
);

test(
  'requests, sockets and jobs recover when the database connections are cut',
  { timeout: 120_000 },
  async () => {
    const deployment = await newDeployment();
    const proxy = await databaseProxy(deployment.settings.DATABASE_URL);
    const server = await deployment.start({ DATABASE_URL: proxy.url });
    await tradeThrough(deployment, server, async () => {
      for (let outage = 0; outage < 3; outage++) {
        proxy.cut();
        await sleep(400);
        expect((await server.guest.send('GET', '/health')).status).toBe(503);
        proxy.mend();
        await sleep(700);
      }
    });
  },
);
