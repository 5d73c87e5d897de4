import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { pipeline } from 'node:stream';

/**
 * A way to the server that can really be cut. The browser's own offline switch alone leaves a
 * WebSocket that is already open alive.
 */
export async function cuttableLine(serverUrl) {
  const { hostname, port } = new URL(serverUrl);
  const clients = new Set();
  let isCut = false;
  const relay = createServer((client) => {
    if (isCut) return client.destroy();
    clients.add(client);
    pipeline(client, connect(Number(port), hostname), client, () => clients.delete(client));
  });
  await once(relay.listen(0, hostname).unref(), 'listening');

  return {
    url: `http://${hostname}:${relay.address().port}`,
    cut() {
      isCut = true;
      for (const client of clients) client.destroy();
    },
    mend: () => void (isCut = false),
  };
}
