import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { onTestFinished } from 'vitest';

import { createScratchDatabase } from '@/dev/databases';
import { spawnServer } from '@/dev/serverProcess';
import { openDatabase } from '@/server/platform/database';
import { membersOf } from '@/test/support/members';

/** An empty database and folder on which one test starts the built server. */
export async function newDeployment() {
  const database = await createScratchDatabase('test');
  const settings = {
    DATABASE_URL: database.url,
    FILES_DIR: await mkdtemp(path.join(tmpdir(), 'brifka-test-')),
  };
  const { db, close } = openDatabase(database.url, 2);
  const servers = [];

  onTestFinished(async () => {
    await Promise.all([close(), ...servers.map((server) => server.stop('SIGKILL'))]);
    await Promise.all([database.drop(), rm(settings.FILES_DIR, { recursive: true })]);
  });

  return {
    settings,
    pool: db.$client,
    query: async (text, values = []) => (await db.$client.query(text, values)).rows,
    async start(more = {}) {
      const server = await spawnServer('dist/server', { ...settings, ...more });
      servers.push(server);
      return { ...server, ...membersOf({ db, now: () => new Date() }, server.url) };
    },
  };
}
