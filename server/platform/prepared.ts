import type { Database } from './database';

/**
 * For a query that runs so often that building and planning it would cost more than running it.
 * `build` ends in Drizzle's `prepare`, and runs once for the pool and once for each connection.
 */
export function prepared<Query>(build: (db: Database) => Query) {
  const byClient = new WeakMap<Database['$client'], Query>();
  return ({ db }: { db: Database }): Query => {
    const query = byClient.get(db.$client) ?? build(db);
    byClient.set(db.$client, query);
    return query;
  };
}
