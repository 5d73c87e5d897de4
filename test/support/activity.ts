import { randomUUID } from 'node:crypto';

import { postMessage } from '@/server/features/chat/posting';

/** The UTC date `days` after a moment. */
export const utcDate = (moment, days = 0) =>
  new Date(new Date(moment).getTime() + days * 86_400_000).toISOString().slice(0, 10);

export const view = (member, { id }) => member.post('/events', { type: 'view', listingId: id });

/** Opens a thread about a stone, and writes in it. */
export async function askAbout(market, buyer, { id }) {
  const thread = await buyer.post('/threads', { listingId: id });
  const message = { threadId: thread.id, clientId: randomUUID(), text: 'Is it available?' };
  await postMessage(market.ctx, buyer.id, message);
}

/** Posts a requirement that the usual test stone matches, unless `criteria` says otherwise. */
export const want = (market, buyer, criteria = {}) =>
  buyer.post('/requirements', {
    species: 'sapphire',
    caratMin: 2,
    caratMax: 2.5,
    currency: 'USD',
    deadline: utcDate(market.clock.now(), 10),
    ...criteria,
  });
