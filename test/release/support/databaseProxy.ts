import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { pipeline } from 'node:stream';

import { onTestFinished } from 'vitest';

/** Stands between a server and PostgreSQL, so that a test can cut one without touching the other. */
export async function databaseProxy(databaseUrl) {
  const target = new URL(databaseUrl);
  const open = new Set();
  let isCut = false;

  const proxy = createServer({ noDelay: true }, (client) => {
    if (isCut) return client.destroy();
    open.add(client);
    const upstream = connect({
      port: Number(target.port || 5432),
      host: target.hostname,
      noDelay: true,
    });
    pipeline(client, upstream, client, () => open.delete(client));
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void proxy.close());

  return {
    url: Object.assign(new URL(target), { host: `127.0.0.1:${proxy.address().port}` }).href,
    cut() {
      isCut = true;
      for (const client of open) client.destroy();
    },
    mend() {
      isCut = false;
    },
  };
}
