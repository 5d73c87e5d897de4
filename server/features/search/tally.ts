import { sql, type SQL } from 'drizzle-orm';

import type { Context } from '@/server/platform/context';
import { transaction } from '@/server/platform/database';

/** Runs counting queries that have the same columns as one, so that they see the same stock. */
export function tally<Row extends Record<string, unknown>>(ctx: Context, queries: SQL[]) {
  return transaction(ctx, async ({ db }) => {
    // By default PostgreSQL spends longer compiling these than running them, and prices an index
    // as if on a spinning disk, so that it reads the whole table in its place.
    await db.execute(sql`set local jit = off; set local random_page_cost = 1.1`);
    return (await db.execute<Row>(sql.join(queries, sql` union all `))).rows;
  });
}
