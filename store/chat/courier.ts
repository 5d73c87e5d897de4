import type { ChatFrame, ChatSocket } from '@/api/chatSocket';
import { asFailure, type Failure } from '@/api/failure';
import { i18n } from '@/utils/i18n';

import { standingOf, type Outbox, type Outgoing } from './outbox';

const ACKNOWLEDGE_WITHIN_MS = 6000;

export interface CourierParts {
  memberId: string;
  outbox: Outbox;
  socket: ChatSocket;
  upload(uri: string): Promise<{ fileUrl: string }>;
  retryMs?: number;
}

/** The reason to show when another try cannot help. An expired token is no such reason. */
function refusalIn({ status, code, message, fields = {} }: Failure): string | null {
  const isFinal = status
    ? status < 500 && ![401, 408, 429].includes(status)
    : code === 'unexpected';
  return isFinal ? (Object.values(fields)[0] ?? message) : null;
}

/** Sends the outbox until stopped: each thread's messages in order, one at a time. */
export function startCourier({ memberId, outbox, socket, upload, retryMs = 2000 }: CourierParts) {
  const busyThreads = new Set<string>();
  let stopped = false;

  const waitsIn = (threadId: string) => (entry: Outgoing) =>
    entry.threadId === threadId && !entry.refusal;
  const amend = ({ clientId }: Outgoing, change: Partial<Outgoing>) =>
    outbox.update(
      (entry) => entry.clientId === clientId,
      () => change,
    );
  const acknowledgedBy = (frame: ChatFrame) =>
    frame.type === 'message:new' && frame.message.senderId === memberId
      ? frame.message.clientId
      : undefined;

  function nextFrame(isWanted: (frame: ChatFrame) => boolean, withinMs: number) {
    return new Promise<ChatFrame | undefined>((resolve) => {
      const timer = setTimeout(settle, withinMs);
      const stopHearing = socket.subscribe((frame: ChatFrame) => isWanted(frame) && settle(frame));
      function settle(frame?: ChatFrame) {
        clearTimeout(timer);
        stopHearing();
        resolve(frame);
      }
    });
  }

  /** Whether the server took the message. Throws its refusal. */
  async function deliver(entry: Outgoing): Promise<boolean> {
    const { threadId, clientId, text } = entry;
    let { photoUrl } = entry;
    if (entry.hasPhoto && !photoUrl) {
      photoUrl = (await upload(await outbox.photoUriOf(clientId))).fileUrl;
      // Meanwhile the member may have deleted the message, or signed out.
      if (stopped || !outbox.entries().some((one) => one.clientId === clientId)) return true;
      amend(entry, { photoUrl });
    }
    const { language } = i18n;
    if (!socket.send({ type: 'message:send', threadId, clientId, text, photoUrl, language }))
      return false;
    const answer = await nextFrame(
      (frame) =>
        frame.type === 'disconnected' ||
        (frame.type === 'error' ? frame.clientId : acknowledgedBy(frame)) === clientId,
      ACKNOWLEDGE_WITHIN_MS,
    );
    if (answer?.type === 'error') throw answer;
    return answer?.type === 'message:new';
  }

  /** Whether the line may move on. */
  async function tryOnce(entry: Outgoing): Promise<boolean> {
    try {
      return await deliver(entry);
    } catch (error) {
      const refusal = refusalIn(asFailure(error));
      if (refusal) amend(entry, { refusal });
      return !!refusal;
    }
  }

  /** The first in line, as long as it or one behind it has tries left. */
  function nextIn(threadId: string): Outgoing | undefined {
    const line = stopped ? [] : outbox.entries().filter(waitsIn(threadId));
    return line.some((entry) => standingOf(entry) === 'sending') ? line[0] : undefined;
  }

  async function sendThread(threadId: string) {
    busyThreads.add(threadId);
    for (let entry = nextIn(threadId); entry; entry = nextIn(threadId)) {
      if ((await tryOnce(entry)) || stopped) continue;
      outbox.update(waitsIn(threadId), ({ failedTries }) => ({ failedTries: failedTries + 1 }));
      socket.revive();
      if (nextIn(threadId)) await nextFrame(({ type }) => type === 'ready', retryMs);
    }
    busyThreads.delete(threadId);
  }

  const stopWatching = outbox.subscribe(() => {
    for (const { threadId } of outbox.entries())
      if (!busyThreads.has(threadId)) void sendThread(threadId);
  });
  const stopHearing = socket.subscribe((frame: ChatFrame) => {
    const clientId = acknowledgedBy(frame);
    if (clientId) void outbox.remove(clientId);
    if (frame.type === 'ready') outbox.renewTries();
  });

  return function stop() {
    stopped = true;
    stopWatching();
    stopHearing();
  };
}
