import { mkdir, open, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { Readable } from 'node:stream';

/** Keys are made by the server and start with a random id. */
export interface FileStore {
  write(key: string, bytes: Uint8Array): Promise<void>;
  read(key: string): Promise<Readable>;
  remove(key: string): Promise<void>;
}

export function createFolderStore(root: string): FileStore {
  const pathOf = (key: string) => path.join(root, key.slice(0, 2), key);
  return {
    async write(key, bytes) {
      await mkdir(path.dirname(pathOf(key)), { recursive: true, mode: 0o700 });
      await writeFile(pathOf(key), bytes, { flush: true, mode: 0o600 });
    },
    read: async (key) => (await open(pathOf(key))).createReadStream(),
    remove: (key) => rm(pathOf(key), { force: true }),
  };
}
