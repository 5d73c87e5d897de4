import type { Frame } from '@/domain/wire';

import type { ChatSocket } from './chatSocket';

const PING_AFTER_MS = 20_000;
const ANSWER_WITHIN_MS = 10_000;
const LONGEST_BACKOFF_MS = 15_000;

export function createWebSocketClient(
  address: string,
  { Socket = WebSocket, firstBackoffMs = 1000 } = {},
): ChatSocket {
  const listeners = new Set<(frame: never) => void>();
  let token: string | undefined;
  let socket: WebSocket | undefined;
  let isReady = false;
  let awaitsPong = false;
  let failures = 0;
  // Only one thing is ever awaited: an answer, the time to ping, or the time to reconnect.
  let timer: ReturnType<typeof setTimeout> | undefined;

  function schedule(step: () => void, delayMs: number) {
    clearTimeout(timer);
    timer = setTimeout(step, delayMs);
  }

  function announce(frame: Frame) {
    for (const listener of [...listeners]) listener(frame as never);
  }

  function hangUp() {
    clearTimeout(timer);
    if (socket) Object.assign(socket, { onopen: null, onmessage: null, onclose: null }).close();
    socket = undefined;
    isReady = false;
  }

  function backOff() {
    hangUp();
    const ceiling = Math.min(firstBackoffMs * 2 ** failures++, LONGEST_BACKOFF_MS);
    // The chance spreads out the clients of a server that has just restarted.
    schedule(connect, ceiling * (0.5 + Math.random() / 2));
    announce({ type: 'disconnected' });
  }

  // A phone's dead connection can look open for minutes, and apps cannot see protocol pings.
  function ping() {
    socket?.send(JSON.stringify({ type: 'ping' }));
    schedule(backOff, ANSWER_WITHIN_MS);
    awaitsPong = true;
  }

  function hear({ data }: MessageEvent) {
    const frame: Frame = JSON.parse(data);
    if (frame.type === 'ready') [isReady, failures] = [true, 0];
    awaitsPong = false;
    schedule(ping, PING_AFTER_MS);
    announce(frame);
  }

  function connect() {
    hangUp();
    socket = new Socket(`${address.replace(/^http/, 'ws')}/ws`);
    socket.onopen = () => socket?.send(JSON.stringify({ type: 'auth', token }));
    socket.onmessage = hear;
    socket.onclose = backOff;
    schedule(backOff, ANSWER_WITHIN_MS);
  }

  return {
    open(newToken) {
      token = newToken;
      connect();
    },
    close() {
      token = undefined;
      hangUp();
    },
    revive() {
      if (token && !socket) connect();
      else if (isReady && !awaitsPong) ping();
    },
    send(frame) {
      if (isReady) socket?.send(JSON.stringify(frame));
      return isReady;
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
