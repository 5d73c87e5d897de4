import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import pg from 'pg';

import { SetupError } from './setupError';

export type Database = NodePgDatabase & { $client: pg.Pool | pg.PoolClient };

const CONNECT_TIMEOUT_MS = 8000;

// A cut connection also rejects its query, which is where it is handled. Unheard, the event
// would end the process.
const ignoreEvent = () => {};

const wrap = (client: pg.Pool | pg.PoolClient): Database =>
  drizzle(client, { casing: 'snake_case' });

/**
 * By default PostgreSQL prices an index as if it were on a spinning disk, stops to compile any
 * query that it takes for a long one, and lets a badly planned one keep its connection for good.
 */
export const SERVER_SESSION = `set random_page_cost = 1.1; set jit = off; set statement_timeout = '110s'`;

export function openDatabase(connectionString: string, max: number, sessionSetUp?: string) {
  const pool = new pg.Pool({
    connectionString,
    max,
    onConnect: (client) => sessionSetUp && client.query(sessionSetUp),
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    keepAlive: true,
  });
  pool.on('error', ignoreEvent);
  pool.on('connect', (client) => client.on('error', ignoreEvent));
  return { db: wrap(pool), close: () => pool.end() };
}

/** Runs `work` in a transaction, or in the one that `ctx` is already in. */
export async function transaction<Ctx extends { db: Database }, Result>(
  ctx: Ctx,
  work: (tx: Ctx) => Promise<Result>,
): Promise<Result> {
  if (!(ctx.db.$client instanceof pg.Pool)) return work(ctx);
  const client = await ctx.db.$client.connect();
  try {
    // Jobs are queued on the raw connection, which Drizzle's own transaction object hides.
    const db = wrap(client);
    return await db.transaction(() => work({ ...ctx, db }));
  } finally {
    client.release();
  }
}

function databaseErrorIn(error: unknown): pg.DatabaseError | undefined {
  const cause = error instanceof Error ? (error.cause ?? error) : undefined;
  return cause instanceof pg.DatabaseError ? cause : undefined;
}

/** The name of the constraint that a failed query broke, if it broke one. */
export const brokenConstraint = (error: unknown) => databaseErrorIn(error)?.constraint;

/** True when a write pointed at a row that someone else had just deleted. */
export const pointsAtDeletedRow = (error: unknown) => databaseErrorIn(error)?.code === '23503';

function connectionAdvice(error: unknown, { host, username, pathname }: URL): string {
  if (error instanceof pg.DatabaseError && error.code === '3D000') {
    return `The database "${pathname.slice(1)}" does not exist at ${host}. Create it, or correct DATABASE_URL.`;
  }
  if (error instanceof pg.DatabaseError || String(error).includes('SASL')) {
    return `PostgreSQL at ${host} refused the login for "${username}" (${(error as Error).message}). Put a working user and password in DATABASE_URL.`;
  }
  return `PostgreSQL does not answer at ${host}. Start it, or set DATABASE_URL to your server's address.`;
}

/** One connection of its own. A failure to connect says how to fix it. */
export async function connect(connectionString: string): Promise<pg.Client> {
  const client = new pg.Client({
    connectionString,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    keepAlive: true,
  });
  client.on('error', ignoreEvent);
  try {
    await client.connect();
    return client;
  } catch (cause) {
    throw new SetupError(connectionAdvice(cause, new URL(connectionString)), { cause });
  }
}

export async function withConnection<Result>(
  connectionString: string,
  work: (client: pg.Client) => Promise<Result>,
): Promise<Result> {
  const client = await connect(connectionString);
  try {
    return await work(client);
  } finally {
    await client.end();
  }
}
