import { workers } from '@/server/features';
import type { Context, Services } from '@/server/platform/context';
import { openDatabase, SERVER_SESSION } from '@/server/platform/database';
import { SocketHub } from '@/server/platform/socketHub';

import { withFastCommits } from '../localSettings';

const DAY_MS = 86_400_000;

/** Lets the sample use the server's own rules at any moment of the past. */
export interface Timeline {
  daysAgo(days: number): Context;
  /** Does the work that those rules queued, each job at the moment when it was queued. */
  runJobs(): Promise<void>;
}

export async function withTimeline(
  services: Services,
  work: (timeline: Timeline) => Promise<void>,
): Promise<void> {
  const { db, close } = openDatabase(
    withFastCommits(services.settings.databaseUrl),
    4,
    SERVER_SESSION,
  );
  const start = services.now().getTime();
  const queued: (() => Promise<void> | undefined)[] = [];

  function daysAgo(days: number): Context {
    const ctx: Context = {
      ...services,
      db,
      now: () => new Date(start - days * DAY_MS),
      // Nobody is waiting for the past's mail.
      mailer: { async send() {} },
      sockets: new SocketHub(),
      jobs: {
        async add(_db, queue, data) {
          queued.push(() => workers.find((worker) => worker.queue === queue)?.handle(ctx, data));
        },
      },
    };
    return ctx;
  }

  async function runJobs() {
    while (queued.length > 0) await queued.shift()?.();
  }

  try {
    await work({ daysAgo, runJobs });
    await runJobs();
  } finally {
    await close();
  }
}
