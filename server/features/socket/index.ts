import { WebSocketServer, type WebSocket } from 'ws';

import { CLOSE_CODES, type ServerFrame } from '@/domain/chat';
import { accessChanged } from '@/server/features/members/sessions';
import type { Feature } from '@/server/platform/feature';
import { createTurns } from '@/server/platform/turns';

import { serveSocket } from './connection';
import { MAX_FRAME_BYTES } from './frames';

const HEARTBEAT_MS = 30_000;
const CLOSE_GRACE_MS = 1000;

/** Drops a socket that lets a whole beat pass in silence. */
function watchPulse(client: WebSocket): void {
  let wasHeard = true;
  for (const event of ['pong', 'message']) client.on(event, () => (wasHeard = true));
  const heartbeat = setInterval(() => {
    if (!wasHeard) return client.terminate();
    wasHeard = false;
    client.ping();
  }, HEARTBEAT_MS);
  client.once('close', () => clearInterval(heartbeat));
}

export const socket: Feature = {
  attach(server, ctx) {
    const sockets = new WebSocketServer({
      noServer: true,
      path: '/ws',
      // ws cuts off anything larger without a word. Below this, the refusal names the limit.
      maxPayload: MAX_FRAME_BYTES * 4,
    });
    const inMembersTurn = createTurns();
    server.on('upgrade', (request, stream, head) =>
      sockets.handleUpgrade(request, stream, head, (client) => {
        watchPulse(client);
        serveSocket(ctx, client, inMembersTurn);
      }),
    );

    return async function detach() {
      const closed = new Promise((resolve) => sockets.close(resolve));
      for (const client of sockets.clients) client.close(CLOSE_CODES.restart);
      const deadline = setTimeout(() => {
        for (const client of sockets.clients) client.terminate();
      }, CLOSE_GRACE_MS);
      await closed;
      clearTimeout(deadline);
    };
  },
  listeners: [
    accessChanged.listener((ctx, { memberId }) =>
      ctx.sockets.deliver<ServerFrame>(memberId, 'account', async () => {
        for (const connection of ctx.sockets.connectionsOf(memberId)) await connection.recheck();
        return [{ type: 'access:changed' }];
      }),
    ),
  ],
};
