import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

import { milliseconds } from 'date-fns';

import { createScratchDatabase } from '@/dev/databases';
import { localSettings, withFastCommits } from '@/dev/localSettings';
import { standIns } from '@/dev/standIns';
import { workers } from '@/server/features';
import { createFolderStore } from '@/server/platform/files';
import { createLogger } from '@/server/platform/log';
import { startServer } from '@/server/start';

import { membersOf } from './members';

// Processes that the server forks inherit these, and here they start from TypeScript.
process.execArgv.push('--import', 'tsx');

function movableClock() {
  let offset = 0;
  return {
    now: () => new Date(Date.now() + offset),
    set: (moment) => void (offset = new Date(moment).getTime() - Date.now()),
    advance: (duration) => void (offset += milliseconds(duration)),
  };
}

/** The real server, on a database and a port of its own. */
export async function openMarketplace({ services: overrides = {}, web = {} } = {}) {
  const database = await createScratchDatabase('test');
  const filesFolder = await mkdtemp(path.join(tmpdir(), 'brifka-test-'));
  const clock = movableClock();
  const [mail, texts, logs] = [[], [], []];
  const services = {
    ...standIns,
    settings: localSettings(withFastCommits(database.url)),
    now: clock.now,
    log: createLogger('info', {
      write(line) {
        logs.push(line);
        if (process.env.SERVER_ERRORS && line.includes('"err"')) console.error(line);
      },
    }),
    files: createFolderStore(filesFolder),
    mailer: { send: async (message) => void mail.push(message) },
    sms: { send: async (message) => void texts.push(message) },
    ...overrides,
  };
  const { ctx, port, stop } = await startServer(services, web);
  const url = `http://127.0.0.1:${port}`;
  const query = async (text, values = []) => (await ctx.db.$client.query(text, values)).rows;

  /** Waits until every queued job is done. */
  async function settle() {
    const deadline = Date.now() + 20_000;
    while (
      (
        await query(
          `select from pgboss.job where state < 'completed' and name !~ '^__pgboss' limit 1`,
        )
      ).length > 0
    ) {
      if (Date.now() > deadline)
        throw new Error(`Jobs did not finish: ${logs.findLast((line) => line.includes('"err"'))}`);
      await sleep(15);
    }
  }

  return {
    ...{ url, ctx, services, clock, mail, texts, logs, filesFolder, query, settle },
    ...membersOf(ctx, url),
    /** Runs a recurring job now, and whatever it queues. */
    async runJob(queue) {
      await workers.find((worker) => worker.queue === queue).handle(ctx, {});
      await settle();
    },
    /** Back to an empty marketplace at the present time. */
    async reset() {
      await query(`delete from pgboss.job where state < 'active'`);
      await settle();
      // Threads go first: one statement cannot take both of a thread's members from under it.
      const tables = await query(
        `select tablename from pg_tables where schemaname = 'public' order by tablename <> 'threads'`,
      );
      await ctx.db.$client.query(
        tables.map(({ tablename }) => `delete from ${tablename}`).join(';'),
      );
      clock.set(Date.now());
      for (const list of [mail, texts, logs]) list.length = 0;
    },
    async close() {
      await stop();
      await Promise.all([database.drop(), rm(filesFolder, { recursive: true })]);
    },
  };
}
