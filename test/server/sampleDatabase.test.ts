import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { addYears } from 'date-fns';
import { expect, onTestFinished, test } from 'vitest';

import { apiClient } from '@/dev/apiClient';
import { createScratchDatabase } from '@/dev/databases';
import { localSettings } from '@/dev/localSettings';
import { SAMPLE_LOGINS, SAMPLE_PASSWORD } from '@/dev/sample/logins';
import { prepareSampleDatabase } from '@/dev/sampleDatabase';
import { standIns } from '@/dev/standIns';
import { withConnection } from '@/server/platform/database';
import { createFolderStore } from '@/server/platform/files';
import { createLogger } from '@/server/platform/log';
import { refuseSampleDatabase } from '@/server/platform/sampleMark';
import { startServer } from '@/server/start';

async function devSetUp() {
  const { url, drop } = await createScratchDatabase('test');
  const filesFolder = mkdtempSync(path.join(tmpdir(), 'brifka-test-'));
  onTestFinished(() => drop().then(() => rmSync(filesFolder, { recursive: true })));
  const services = {
    ...standIns,
    settings: localSettings(url),
    now: () => new Date(),
    log: createLogger('error'),
    files: createFolderStore(filesFolder),
  };
  return { url, services, options: { filesFolder, reset: false } };
}

test('dev leaves alone a database that holds other data', async () => {
  const { url, services, options } = await devSetUp();
  await withConnection(url, (client) => client.query('create table ledger as select 1 as entry'));
  await expect(prepareSampleDatabase(services, { ...options, reset: true })).rejects.toThrow(
    'not the sample',
  );
  expect((await withConnection(url, (client) => client.query('table ledger'))).rows).toEqual([
    { entry: 1 },
  ]);
});

test(
  'the sample is marked, and still trades when dev is next started two years on',
  { timeout: 300_000 },
  async () => {
    const { url, services, options } = await devSetUp();
    await prepareSampleDatabase(services, options);
    await expect(refuseSampleDatabase(url)).rejects.toThrow('sample database');

    const later = { ...services, now: () => addYears(new Date(), 2) };
    await prepareSampleDatabase(later, options);
    const server = await startServer(later);
    onTestFinished(() => server.stop());
    const api = `http://127.0.0.1:${server.port}`;
    const { token } = await apiClient(api).post('/auth/login', {
      email: SAMPLE_LOGINS.seller,
      password: SAMPLE_PASSWORD,
    });
    const seller = apiClient(api, token);
    expect((await seller.get('/listings/facets')).total).toBeGreaterThan(1200);
    expect((await seller.get('/analytics?days=7')).totals.views).toBeGreaterThan(0);
    expect((await seller.get('/requirements/incoming')).items).not.toEqual([]);
  },
);
