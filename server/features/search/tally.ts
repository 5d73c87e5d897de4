import { sql, type SQL } from 'drizzle-orm';

import type { Context } from '@/server/platform/context';

/** Runs counting queries that have the same columns as one statement. */
export async function tally<Row extends Record<string, unknown>>({ db }: Context, queries: SQL[]) {
  return (await db.execute<Row>(sql.join(queries, sql` union all `))).rows;
}
