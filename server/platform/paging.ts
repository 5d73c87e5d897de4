import { asc, desc, sql, type SQL } from 'drizzle-orm';
import type { AnyPgColumn } from 'drizzle-orm/pg-core';

import { LIMITS } from '@/domain/limits';
import { number, object, problem, string, uuid, type Schema } from '@/domain/validation';
import type { Page } from '@/domain/wire';

import { invalid, parse } from './refusal';

const pageSchema = object({
  cursor: string().max(1000),
  limit: number().integer().min(1).max(LIMITS.pageSize).default(30),
});

function decodeCursor<Position>(cursor: string, position: Schema<Position>): Position {
  try {
    return parse(position, JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw invalid({ cursor: problem('problems.badCursor') });
  }
}

/** Reads `limit`, and the position that `cursor` holds. */
export function readPage<Position>(query: unknown, position: Schema<Position>) {
  const { cursor, limit } = parse(pageSchema, query);
  return { limit, after: cursor ? decodeCursor(cursor, position) : undefined };
}

/** Makes a page of rows that were fetched with `limit + 1`, the extra one proving a next page. */
export function toPage<Row, Item>(
  rows: Row[],
  limit: number,
  positionOf: (row: Row) => object,
  present: (row: Row) => Item,
): Page<Item> {
  const last = rows.length > limit ? rows[limit - 1] : undefined;
  return {
    items: rows.slice(0, limit).map(present),
    nextCursor: last ? Buffer.from(JSON.stringify(positionOf(last))).toString('base64url') : null,
  };
}

const timePosition = object({
  at: number().integer().min(0).max(Date.UTC(9999, 0)).required(),
  id: uuid().required(),
});

const pagedByTime =
  (order: typeof asc, beyond: SQL) => (query: unknown, at: AnyPgColumn | SQL, id: AnyPgColumn) => {
    const { limit, after } = readPage(query, timePosition);
    return {
      where:
        after && sql`(${at}, ${id}) ${beyond} (${new Date(after.at).toISOString()}, ${after.id})`,
      orderBy: [order(at), order(id)],
      fetch: limit + 1,
      toPage<Row, Item>(
        rows: Row[],
        keyOf: (row: Row) => [Date, string],
        present: (row: Row) => Item,
      ) {
        const positionOf = (row: Row) => {
          const [time, rowId] = keyOf(row);
          return { at: time.getTime(), id: rowId };
        };
        return toPage(rows, limit, positionOf, present);
      },
    };
  };

/** The parts of a query that pages by a time column and a UUID. */
export const newestFirst = pagedByTime(desc, sql`<`);
export const oldestFirst = pagedByTime(asc, sql`>`);
