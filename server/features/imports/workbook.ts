import { fork } from 'node:child_process';
import path from 'node:path';

import pLimit from 'p-limit';

import { IMPORT_LIMITS } from '@/domain/imports';

import type { Sheet } from './cells';
import { tooLargeUnpacked, tooManyColumns, tooManyRows, unreadableWorkbook } from './refusals';
import { MAX_FILLED_ROWS } from './table';

const REFUSALS = {
  size: tooLargeUnpacked,
  rows: tooManyRows,
  columns: tooManyColumns,
  unreadable: unreadableWorkbook,
};

export interface WorkbookTask {
  bytes: Uint8Array;
  maxBytes: number;
  maxRows: number;
}

export type WorkbookReply = { sheets: Sheet[] } | { refused: keyof typeof REFUSALS };

const HEAP_MEGABYTES = 512;
const TIMEOUT_MS = 60_000;
const inTurn = pLimit(2);

/**
 * The parser holds its thread for seconds, and one stray cell in a far corner makes it fill
 * gigabytes. In a process of its own, neither reaches other requests.
 */
function parseApart(task: WorkbookTask): Promise<WorkbookReply> {
  const child = fork(path.join(__dirname, 'workbookProcess'), {
    execArgv: [...process.execArgv, `--max-old-space-size=${HEAP_MEGABYTES}`],
    serialization: 'advanced',
    stdio: 'ignore',
    timeout: TIMEOUT_MS,
  });
  return new Promise<WorkbookReply>((resolve, reject) => {
    child.on('error', reject);
    child.once('message', resolve);
    child.once('close', (code, signal) =>
      signal ? resolve({ refused: 'size' }) : reject(new Error(`Workbook reader exited: ${code}`)),
    );
    child.send(task);
  }).finally(() => child.kill());
}

export async function readWorkbook(bytes: Uint8Array): Promise<Sheet[]> {
  const maxBytes = IMPORT_LIMITS.unpackedMegabytes * 1024 * 1024;
  const reply = await inTurn(parseApart, { bytes, maxBytes, maxRows: MAX_FILLED_ROWS });
  if ('refused' in reply) throw REFUSALS[reply.refused]();
  return reply.sheets;
}
