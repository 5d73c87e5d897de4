import { setImmediate as nextTurn } from 'node:timers/promises';

import type { ImportProgress } from '@/domain/imports';
import type { Context } from '@/server/platform/context';
import { defineSignal } from '@/server/platform/signals';

const SLICE_MS = 4;
const REPORT_EVERY_MS = 250;

export type Report = (stage: ImportProgress['stage'], done: number, total: number) => void;

const progressed = defineSignal<{ sellerId: string; frame: ImportProgress }>('import-progressed');

export const progressListener = progressed.listener((ctx, { sellerId, frame }) =>
  ctx.sockets.send(sellerId, frame),
);

/** Tells the seller's sockets how far the work is. `ctx` must not be a transaction. */
export function progressFor(ctx: Context, sellerId: string): Report {
  let reportedAt = -Infinity;
  return (stage, done, total) => {
    if (performance.now() - reportedAt < REPORT_EVERY_MS) return;
    reportedAt = performance.now();
    progressed
      .send(ctx, { sellerId, frame: { type: 'import:progress', stage, done, total } })
      .catch((err: unknown) => ctx.log.warn({ err }, 'cannot report progress'));
  };
}

/** Like `map`, but stops every few milliseconds so that other requests are answered. */
export async function mapInSlices<Item, Result>(
  items: Item[],
  work: (item: Item, index: number) => Result,
  onSlice?: (done: number, total: number) => void,
): Promise<Result[]> {
  const results: Result[] = [];
  let sliceStart = performance.now();
  for (const [index, item] of items.entries()) {
    results.push(work(item, index));
    if (performance.now() - sliceStart < SLICE_MS) continue;
    onSlice?.(results.length, items.length);
    await nextTurn();
    sliceStart = performance.now();
  }
  return results;
}
