import { withConnection } from './database';
import { SetupError } from './setupError';

/** A database that has this table holds sample logins, whose passwords are public. */
export const SAMPLE_MARK = 'sample_database';

export function isSampleDatabase(databaseUrl: string): Promise<boolean> {
  return withConnection(databaseUrl, async (client) => {
    const { rows } = await client.query('select to_regclass($1) as mark', [SAMPLE_MARK]);
    return rows[0].mark !== null;
  });
}

export async function refuseSampleDatabase(databaseUrl: string): Promise<void> {
  if (await isSampleDatabase(databaseUrl)) {
    throw new SetupError(
      'DATABASE_URL names a sample database, whose logins are public. Give production a database of its own.',
    );
  }
}
