import { once } from 'node:events';

import cors from 'cors';
import express from 'express';
import { WebSocketServer } from 'ws';

/** Gives a `memoryBackend` an address, which an app can take in place of the real server's. */
export async function serveFake(backend) {
  const app = express().use(cors(), express.json(), async (request, response) => {
    const { method, path, query: params, body } = request;
    const reply = await backend.send(
      { method, path, params, body },
      { Authorization: request.get('Authorization') },
    );
    if (reply.status) response.status(reply.status).send(reply.data);
    else response.destroy();
  });
  const server = app.listen(0, '127.0.0.1');
  const sockets = new WebSocketServer({ server, path: '/ws' }).on('connection', (socket) => {
    let token;
    socket.on('message', (text) => {
      const frame = JSON.parse(String(text));
      token ??= frame.token;
      const type = { auth: 'ready', ping: 'pong' }[frame.type];
      for (const answer of type ? [{ type }] : backend.answerFrame(frame, token))
        socket.send(JSON.stringify(answer));
    });
  });
  await once(server, 'listening');

  return {
    url: `http://127.0.0.1:${server.address().port}`,
    close() {
      for (const socket of sockets.clients) socket.terminate();
      server.close();
    },
  };
}
