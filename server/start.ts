import { once } from 'node:events';
import { createServer, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';

import { createApp, type WebOptions } from './app';
import { features, listeners, workers } from './features';
import { migrateDatabase } from './migrate';
import type { Context, Services } from './platform/context';
import { openDatabase, SERVER_SESSION } from './platform/database';
import { openJobs } from './platform/jobs';
import type { Settings } from './platform/settings';
import { SetupError } from './platform/setupError';
import { listenForSignals } from './platform/signals';
import { SocketHub } from './platform/socketHub';

const SERVICE_RESTART = 1012;
const SHUTDOWN_GRACE_MS = 10_000;
const IDLE_SWEEP_MS = 100;
// Longer than the 60 s for which proxies commonly keep an idle connection.
const KEEP_ALIVE_MS = 65_000;

export interface RunningServer {
  ctx: Context;
  port: number;
  stop(): Promise<void>;
}

async function listen(server: Server, { host, port }: Settings): Promise<number> {
  try {
    await once(server.listen(port, host), 'listening');
    return (server.address() as AddressInfo).port;
  } catch (error) {
    const { code } = error as NodeJS.ErrnoException;
    throw new SetupError(
      code === 'EADDRINUSE'
        ? `Port ${port} is in use. Stop what is using it, or set PORT to a free one.`
        : `Cannot listen on ${host}:${port} (${code}). Check HOST and PORT.`,
    );
  }
}

/** Lets the requests under way finish, for a while. */
async function drain(server: Server): Promise<void> {
  const sweep = setInterval(() => server.closeIdleConnections(), IDLE_SWEEP_MS);
  const deadline = setTimeout(() => server.closeAllConnections(), SHUTDOWN_GRACE_MS);
  await once(server.close(), 'close');
  clearInterval(sweep);
  clearTimeout(deadline);
}

/** Migrates, then serves HTTP, sockets and jobs with the services that an entry point chose. */
export async function startServer(
  services: Services,
  web: WebOptions = {},
): Promise<RunningServer> {
  const { settings, log } = services;
  await migrateDatabase(settings.databaseUrl);
  const database = openDatabase(settings.databaseUrl, settings.databasePoolSize, SERVER_SESSION);
  const jobs = await openJobs(database.db, log, workers);
  const ctx: Context = { ...services, db: database.db, jobs: jobs.sink, sockets: new SocketHub() };

  // After missed signals, every client reconnects and so catches up over the API.
  const stopSignals = await listenForSignals(ctx, [jobs.wakeListener, ...listeners], () =>
    ctx.sockets.closeAll(SERVICE_RESTART),
  );
  await jobs.work(ctx);

  const server = createServer({ keepAliveTimeout: KEEP_ALIVE_MS }, createApp(ctx, web));
  const detachers = features.flatMap((feature) => feature.attach?.(server, ctx) ?? []);
  const port = await listen(server, settings);

  return {
    ctx,
    port,
    async stop() {
      await Promise.all([drain(server), ...detachers.map((detach) => detach())]);
      await Promise.all([jobs.stop(), stopSignals()]);
      await database.close();
    },
  };
}
