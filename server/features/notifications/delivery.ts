import { inArray } from 'drizzle-orm';

import type { NoticeFrame } from '@/domain/notice';
import type { Context } from '@/server/platform/context';
import { defineSignal } from '@/server/platform/signals';

import { presentNotice, selectNotices } from './reading';
import { notices } from './tables';

/** A member has `count` new notices, and this is one of them. */
export type Arrival = { profileId: string; noticeId: string; count: number };

// As many as fit in one signal.
const ARRIVALS_PER_SIGNAL = 60;

const noticesArrived = defineSignal<Arrival[]>('notices-arrived');

/** Tells every server, once the transaction has committed. */
export async function announce(tx: Pick<Context, 'db'>, arrivals: Arrival[]): Promise<void> {
  const batches: Arrival[][] = [];
  for (let start = 0; start < arrivals.length; start += ARRIVALS_PER_SIGNAL) {
    batches.push(arrivals.slice(start, start + ARRIVALS_PER_SIGNAL));
  }
  if (batches.length > 0) await noticesArrived.send(tx, ...batches);
}

/** So that the bell clears on the member's other devices too. */
export const noticesRead = defineSignal<string>('notices-read');

export const tellOfReading = noticesRead.listener((ctx, profileId) =>
  ctx.sockets.send(profileId, { type: 'notice:read' }),
);

export const deliverToSockets = noticesArrived.listener(async (ctx, arrivals) => {
  const connected = arrivals.filter(({ profileId }) => ctx.sockets.has(profileId));
  if (connected.length === 0) return;
  const counts = new Map(connected.map(({ noticeId, count }) => [noticeId, count]));
  for (const found of await selectNotices(ctx).where(inArray(notices.id, [...counts.keys()]))) {
    ctx.sockets.send<NoticeFrame>(found.row.profileId, {
      type: 'notice:new',
      notice: presentNotice(found),
      count: counts.get(found.row.id) ?? 1,
    });
  }
});
