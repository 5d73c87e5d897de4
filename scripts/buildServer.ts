import { cp, rm } from 'node:fs/promises';
import path from 'node:path';

import { build } from 'esbuild';

export async function buildServer(folder: string): Promise<void> {
  await rm(folder, { recursive: true, force: true });
  await build({
    entryPoints: {
      main: 'server/main.ts',
      admin: 'server/admin.ts',
      workbookProcess: 'server/features/imports/workbookProcess.ts',
    },
    outdir: folder,
    bundle: true,
    platform: 'node',
    target: 'node20',
    sourcemap: true,
    sourcesContent: false,
    external: ['sharp', '@node-rs/argon2', 'pg-native'],
  });
  await cp('server/migrations', path.join(folder, 'migrations'), { recursive: true });
}
