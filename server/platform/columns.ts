import { sql, type SQL } from 'drizzle-orm';
import { numeric, text, timestamp, type AnyPgColumn } from 'drizzle-orm/pg-core';

/** Milliseconds, like a JavaScript date, so that a cursor names a row's time exactly. */
export const instant = () => timestamp({ withTimezone: true, precision: 3 });
export const money = () => numeric({ precision: 15, scale: 3, mode: 'number' });
export const carats = () => numeric({ precision: 6, scale: 2, mode: 'number' });

export const keyArray = <Key extends string = string>() =>
  text().array().$type<Key[]>().notNull().default([]);

/** For table definitions, where values cannot be parameters. Takes our own constants only. */
export function among(column: AnyPgColumn | SQL, constants: readonly string[]): SQL {
  return sql`${column} in (${sql.raw(constants.map((value) => `'${value}'`).join(', '))})`;
}
