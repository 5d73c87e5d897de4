import { mkdir, readdir, rename, rm } from 'node:fs/promises';
import path from 'node:path';

import { runCommand } from '@/server/platform/setupError';

import { buildServer } from './buildServer';
import { exportApp } from './expo';

/** They hold the app's whole source, so they leave the folder that is served. */
async function moveSourceMaps(from: string, to: string): Promise<void> {
  await rm(to, { recursive: true, force: true });
  await mkdir(to);
  const names = await readdir(from, { recursive: true });
  for (const name of names.filter((one) => one.endsWith('.map')))
    await rename(path.join(from, name), path.join(to, path.basename(name)));
}

runCommand(async () => {
  await buildServer('dist/server');
  await exportApp('.', 'dist/web', ['--platform=web', '--source-maps']);
  await moveSourceMaps('dist/web', 'dist/web-maps');
});
