import { readdirSync, readFileSync } from 'node:fs';

import { generateDrizzleJson } from 'drizzle-kit/api';
import { expect, test } from 'vitest';

// Some tables are built from the vocabulary, so a new word can call for a migration too.
test('the migrations are up to date with the tables: otherwise, npm run db:generate', () => {
  const modules = import.meta.glob('../../server/{features/*,platform}/tables.ts', { eager: true });
  const { tables } = generateDrizzleJson(
    Object.assign({}, ...Object.values(modules)),
    undefined,
    undefined,
    'snake_case',
  );
  const newest = readdirSync('server/migrations/meta').findLast((name) =>
    name.endsWith('snapshot.json'),
  );
  expect(JSON.parse(readFileSync(`server/migrations/meta/${newest}`, 'utf8')).tables).toEqual(
    tables,
  );
});
