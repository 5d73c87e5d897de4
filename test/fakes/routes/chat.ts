import { randomUUID } from 'node:crypto';

import { byId, companyOf, now, page } from './records';

const threadsOf = (data, me) =>
  data.threads.filter(({ participantIds }) => participantIds.includes(me.id));

function present(data, { messages, readSeqs, ...thread }, me) {
  const otherId = thread.participantIds.find((id) => id !== me.id);
  const readSeq = readSeqs[me.id] ?? 0;
  return {
    ...thread,
    side: thread.participantIds[0] === me.id ? 'buyer' : 'seller',
    other: companyOf(byId(data.members, otherId)),
    listing: byId(data.listings, thread.listingId),
    ...{ requirementId: null, requirement: null, closedReason: null },
    lastMessage: messages.at(-1) ?? null,
    lastMessageAt: messages.at(-1)?.createdAt ?? null,
    unreadCount: messages.slice(readSeq).filter(({ senderId }) => senderId === otherId).length,
    readSeq,
    otherReadSeq: readSeqs[otherId] ?? 0,
  };
}

const inboxOf = (data, me) => threadsOf(data, me).map((thread) => present(data, thread, me));
const unreadOf = (data, me) => ({
  count: inboxOf(data, me).reduce((sum, { unreadCount }) => sum + unreadCount, 0),
});

/** The frames with which the server answers one that this member sends. */
export function answerFrame(data, me, { type, threadId, seq, clientId, text, photoUrl = null }) {
  const { messages, readSeqs } = byId(threadsOf(data, me), threadId);
  if (type === 'thread:read') {
    readSeqs[me.id] = seq;
    return [
      { type, threadId, readerId: me.id, seq },
      { type: 'unread:count', ...unreadOf(data, me) },
    ];
  }
  const stored = () => messages.find((one) => one.clientId === clientId && one.senderId === me.id);
  if (!stored()) {
    if ((readSeqs[me.id] ?? 0) === messages.length) readSeqs[me.id] = messages.length + 1;
    const content = { threadId, senderId: me.id, clientId, text, photoUrl };
    messages.push({ ...content, id: randomUUID(), seq: messages.length + 1, createdAt: now() });
  }
  return [{ type: 'message:new', message: stored() }];
}

export const chatRoutes = {
  'GET /threads member': ({ data, me }) => page(inboxOf(data, me)),
  'GET /threads/unread member': ({ data, me }) => unreadOf(data, me),
  'GET /threads/:id member': ({ data, me, id }) => byId(inboxOf(data, me), id),
  'GET /threads/:id/messages member'({ data, me, id, query }) {
    const { after = 0, before = Infinity, sort } = query;
    const { messages } = byId(threadsOf(data, me), id);
    const wanted = messages.filter(({ seq }) => seq > after && seq < before);
    return page(sort === 'newest' ? wanted.reverse() : wanted);
  },
  'POST /threads member'({ data, me, body: { listingId } }) {
    const opened = () => inboxOf(data, me).find((thread) => thread.listingId === listingId);
    const participantIds = [me.id, byId(data.listings, listingId).sellerId];
    const thread = { id: randomUUID(), participantIds, listingId, createdAt: now() };
    if (!opened()) data.threads.push({ ...thread, messages: [], readSeqs: {} });
    return opened();
  },
};
