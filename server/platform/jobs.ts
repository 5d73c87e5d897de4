import { sql } from 'drizzle-orm';
import PgBoss from 'pg-boss';
import type { Logger } from 'pino';

import type { Context, JobSink } from './context';
import { transaction, type Database } from './database';
import { defineSignal } from './signals';

/** A job may run twice, after a crash or a timeout, so every handler is repeatable. */
export interface Worker {
  queue: string;
  cron?: string;
  handle(ctx: Context, data: object): Promise<void>;
}

/** Work for later. It is queued in the caller's transaction, so it exists only if that commits. */
export function defineQueue<Data extends object>(queue: string) {
  return {
    add: (ctx: Pick<Context, 'db' | 'jobs'>, data: Data) => ctx.jobs.add(ctx.db, queue, data),
    worker: (handle: (ctx: Context, data: Data) => Promise<void>): Worker => ({ queue, handle }),
  };
}

/** Runs on one server at each `cron` time (UTC), and at every start to make up for downtime. */
export function recurring(
  queue: string,
  cron: string,
  handle: (ctx: Context) => Promise<void>,
): Worker {
  return { queue, cron, handle: (ctx) => handle(ctx) };
}

const RETRIES = { retryLimit: 12, retryDelay: 1, retryBackoff: true, expireInSeconds: 120 };

const UPKEEP = {
  maintenanceIntervalSeconds: 5,
  archiveCompletedAfterSeconds: 120,
  deleteAfterDays: 2,
};

const jobQueued = defineSignal<string>('job-queued');

const connectionOf = (db: Database): PgBoss.Db => ({
  executeSql: (text, values) => db.$client.query(text, values),
});

export async function openJobs(pool: Database, log: Logger, workers: Worker[]) {
  const boss = new PgBoss({ db: connectionOf(pool), ...UPKEEP });
  boss.on('error', (err) => log.error({ err }, 'job queue failed'));
  await transaction({ db: pool }, async ({ db }) => {
    // Two servers that create the same queues at once can deadlock.
    await db.execute(sql`select pg_advisory_xact_lock(hashtext('brifka queues'))`);
    await boss.start();
    for (const { queue } of workers) await boss.createQueue(queue, { name: queue, ...RETRIES });
  });

  const workerIds = new Map<string, string>();
  const wake = (queue: string) => {
    const id = workerIds.get(queue);
    if (id) boss.notifyWorker(id);
  };

  const sink: JobSink = {
    async add(db, queue, data) {
      await boss.send(queue, data, { db: connectionOf(db) });
      await jobQueued.send({ db }, queue);
    },
  };

  async function startWorker(ctx: Context, { queue, cron, handle }: Worker) {
    const id = await boss.work<object | null>(queue, async (jobs) => {
      try {
        for (const job of jobs) await handle(ctx, job.data ?? {});
      } catch (err) {
        log.error({ err, queue }, 'job failed');
        // The queue stores what is thrown, and a query's error holds its parameters.
        throw new Error('The job failed; see the log.');
      } finally {
        // Otherwise a backlog would wait a whole polling interval between jobs.
        wake(queue);
      }
    });
    workerIds.set(queue, id);
    if (!cron) return;
    await boss.schedule(queue, cron);
    await sink.add(pool, queue, {});
  }

  return {
    sink,
    wakeListener: jobQueued.listener((_ctx, queue) => wake(queue)),
    async work(ctx: Context) {
      for (const worker of workers) await startWorker(ctx, worker);
    },
    stop: () => boss.stop({ timeout: 10_000 }),
  };
}
