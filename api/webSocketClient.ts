import ReconnectingWebSocket from 'partysocket/ws';

import type { Frame } from '@/domain/wire';

import type { ChatSocket } from './chatSocket';

export function createWebSocketClient(address: string): ChatSocket {
  const listeners = new Set<(frame: Frame) => void>();
  let socket: ReconnectingWebSocket | undefined;

  return {
    open(token) {
      socket?.close();
      socket = new ReconnectingWebSocket(`${address.replace(/^http/, 'ws')}/ws`);
      socket.onopen = () => socket?.send(JSON.stringify({ type: 'auth', token }));
      socket.onmessage = ({ data }) => listeners.forEach((listener) => listener(JSON.parse(data)));
    },
    close: () => socket?.close(),
    send(frame) {
      if (socket?.readyState !== ReconnectingWebSocket.OPEN) return false;
      socket.send(JSON.stringify(frame));
      return true;
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
