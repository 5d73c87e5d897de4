import { createHash, randomUUID } from 'node:crypto';
import { existsSync, mkdirSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import type pg from 'pg';

import { migrateDatabase } from '@/server/migrate';
import type { Services } from '@/server/platform/context';
import { withConnection } from '@/server/platform/database';
import { isSampleDatabase, SAMPLE_MARK } from '@/server/platform/sampleMark';
import { SetupError } from '@/server/platform/setupError';

import { databaseName, ensureDatabase } from './databases';
import { seedSample, topUpSample } from './sample';

/** Changes whenever the schema or the sample does. */
function currentRecipe(): string {
  const hash = createHash('sha256');
  for (const folder of [
    path.join(__dirname, 'sample'),
    path.join(__dirname, '../server/migrations'),
  ]) {
    const sources = readdirSync(folder, { recursive: true, encoding: 'utf8' }).filter((name) =>
      /\.(ts|sql)$/.test(name),
    );
    for (const name of sources.sort()) hash.update(readFileSync(path.join(folder, name)));
  }
  return hash.digest('hex');
}

async function refuseIfUsed(client: pg.Client): Promise<void> {
  const { rowCount } = await client.query(
    `select from pg_tables where schemaname not in ('pg_catalog', 'information_schema')`,
  );
  if (rowCount) {
    throw new SetupError(
      `The database "${client.database}" holds data that is not the sample. Set DATABASE_URL to a new or empty database.`,
    );
  }
}

export async function prepareSampleDatabase(
  services: Services,
  { filesFolder, reset }: { filesFolder: string; reset: boolean },
): Promise<void> {
  const { databaseUrl } = services.settings;
  const recipe = currentRecipe();
  await ensureDatabase(databaseName(databaseUrl));

  await withConnection(databaseUrl, async (client) => {
    if (await isSampleDatabase(databaseUrl)) {
      // The row is written last, and names a file that proves the pictures are from the same run.
      const { rows } = await client.query(`select run from ${SAMPLE_MARK} where recipe = $1`, [
        recipe,
      ]);
      if (!reset && rows[0] && existsSync(path.join(filesFolder, rows[0].run))) return;
    } else {
      await refuseIfUsed(client);
    }

    console.log('Making the sample marketplace…');
    await client.query(`
      drop schema if exists public, drizzle, pgboss cascade;
      create schema public;
      create table ${SAMPLE_MARK} (recipe text not null, run text not null)`);
    rmSync(filesFolder, { recursive: true, force: true });
    mkdirSync(filesFolder, { recursive: true });
    await migrateDatabase(databaseUrl);
    await seedSample(services);

    const run = randomUUID();
    writeFileSync(path.join(filesFolder, run), '');
    await client.query(`insert into ${SAMPLE_MARK} values ($1, $2)`, [recipe, run]);
  });
  await topUpSample(services);
}
