import { afterEach, beforeEach, expect, test, vi } from 'vitest';

import { createWebSocketClient } from './webSocketClient';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

function openClient() {
  const lines = [];
  const heard = [];
  class Socket {
    sent = [];
    constructor(url) {
      lines.push(Object.assign(this, { url, dialledAt: Date.now() }));
    }
    send = (text) => this.sent.push(JSON.parse(text));
    close() {}
    reply = (type) => this.onmessage({ data: JSON.stringify({ type }) });
  }
  const client = createWebSocketClient('https://brifka.test', { Socket });
  client.subscribe(({ type }) => heard.push(type));
  client.open('secret');
  return { client, lines, heard };
}

test('the token goes in the first frame, and nothing else goes before the server is ready', () => {
  const {
    client,
    lines: [line],
  } = openClient();
  line.onopen();
  expect(client.send({ type: 'early' })).toBe(false);
  line.reply('ready');
  expect(client.send({ type: 'timely' })).toBe(true);
  expect(line.url).toBe('wss://brifka.test/ws');
  expect(line.sent).toEqual([{ type: 'auth', token: 'secret' }, { type: 'timely' }]);
});

test('a connection that stops answering pings is replaced', () => {
  const { lines, heard } = openClient();
  lines[0].reply('ready');
  vi.advanceTimersByTime(29_000);
  lines[0].reply('pong');
  vi.advanceTimersByTime(29_000);
  expect([lines.length, lines[0].sent]).toEqual([1, [{ type: 'ping' }, { type: 'ping' }]]);
  vi.advanceTimersByTime(2000);
  expect([lines.length, heard]).toEqual([2, ['ready', 'pong', 'disconnected']]);
});

test('reconnection backs off to 15 seconds, can be hurried, and ends on closing', () => {
  const { client, lines } = openClient();
  for (const ceiling of [1000, 2000, 4000, 8000, 15_000, 15_000]) {
    lines.at(-1).onclose();
    vi.advanceTimersToNextTimer();
    const wait = lines.at(-1).dialledAt - lines.at(-2).dialledAt;
    expect(wait).toBeGreaterThanOrEqual(ceiling / 2);
    expect(wait).toBeLessThanOrEqual(ceiling);
  }
  lines.at(-1).onclose();
  client.revive();
  expect(lines).toHaveLength(8);
  client.close();
  client.revive();
  expect([lines.length, vi.getTimerCount()]).toEqual([8, 0]);
});
