import { sql, type SQL } from 'drizzle-orm';

import type { Context } from '@/server/platform/context';
import { transaction } from '@/server/platform/database';

/**
 * By default PostgreSQL prices an index as if it were on a spinning disk, and may read the whole
 * table in its place. It also stops to compile any query that it takes for a long one.
 */
export function favouringIndexes<Result>(ctx: Context, work: (tx: Context) => Promise<Result>) {
  return transaction(ctx, async (tx) => {
    await tx.db.execute(sql`set local jit = off; set local random_page_cost = 1.1`);
    return work(tx);
  });
}

/** Runs counting queries that have the same columns as one statement. */
export function tally<Row extends Record<string, unknown>>(ctx: Context, queries: SQL[]) {
  const all = sql.join(queries, sql` union all `);
  return favouringIndexes(ctx, async ({ db }) => (await db.execute<Row>(all)).rows);
}
