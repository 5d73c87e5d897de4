import { randomBytes } from 'node:crypto';

import pg from 'pg';

import { withConnection } from '@/server/platform/database';
import { loadEnvironment, requireSettings } from '@/server/platform/settings';
import { SetupError } from '@/server/platform/setupError';

const DEFAULT_URL = 'postgres://postgres:postgres@localhost:5432/brifka_dev';

export function devDatabaseUrl(): string {
  return requireSettings({ DATABASE_URL: DEFAULT_URL, ...loadEnvironment() }, ['DATABASE_URL'])
    .DATABASE_URL;
}

export const databaseName = (url: string) => decodeURIComponent(new URL(url).pathname.slice(1));

const siblingUrl = (name: string) =>
  Object.assign(new URL(devDatabaseUrl()), { pathname: name }).href;
const onServer = <Result>(work: (client: pg.Client) => Promise<Result>) =>
  withConnection(siblingUrl('postgres'), work);

export function ensureDatabase(name: string): Promise<void> {
  return onServer(async (client) => {
    const { rowCount } = await client.query('select from pg_database where datname = $1', [name]);
    if (rowCount) return;
    await client
      .query(`create database ${pg.escapeIdentifier(name)} template template0 encoding 'UTF8'`)
      .catch((error: Error) => {
        throw new SetupError(
          `Cannot create the database "${name}" (${error.message}). Put a user with CREATEDB in DATABASE_URL.`,
        );
      });
  });
}

/** A new database on the same server as DATABASE_URL, for one test file or benchmark. */
export async function createScratchDatabase(purpose: 'test' | 'bench') {
  const name = `brifka_${purpose}_${randomBytes(6).toString('hex')}`;
  await ensureDatabase(name);
  return {
    url: siblingUrl(name),
    drop: () => onServer((client) => client.query(`drop database ${name} with (force)`)),
  };
}
