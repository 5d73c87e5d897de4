import type { Message } from '@/domain/chat';
import type { Instant } from '@/domain/wire';
import { standingOf, type Outgoing } from '@/store/chat/outbox';

const RUN_WITHIN_MS = 5 * 60_000;

/** How far one's own message has come. */
export type Progress = ReturnType<typeof standingOf> | 'sent' | 'read';

/** A message as it is drawn, whether the server or the outbox holds it. */
export interface Bubble {
  /** The same before and after the server takes it. */
  key: string;
  text: string;
  at: Instant;
  /** Null for the other member's. */
  progress: Progress | null;
  message?: Message;
  unsent?: Outgoing;
}

export interface TimelineRow extends Bubble {
  startsDay: boolean;
  startsRun: boolean;
}

interface Viewpoint {
  memberId: string;
  otherReadSeq: number;
}

function sentBubble(message: Message, { memberId, otherReadSeq }: Viewpoint): Bubble {
  const { senderId, clientId, id, seq, text, createdAt: at } = message;
  return senderId === memberId
    ? { key: `own-${clientId}`, text, at, message, progress: seq <= otherReadSeq ? 'read' : 'sent' }
    : { key: id, text, at, message, progress: null };
}

function unsentBubble(unsent: Outgoing): Bubble {
  const { clientId, text, writtenAt } = unsent;
  const at = new Date(writtenAt).toISOString();
  return { key: `own-${clientId}`, text, at, unsent, progress: standingOf(unsent) };
}

const dayOf = ({ at }: Bubble) => new Date(at).toDateString();

/** A thread's messages and then its unsent ones, each once. Newest first, as an inverted list is. */
export function timelineOf(
  messages: Message[],
  unsent: Outgoing[],
  viewpoint: Viewpoint,
): TimelineRow[] {
  const sent = messages.map((message) => sentBubble(message, viewpoint));
  const sentKeys = new Set(sent.map(({ key }) => key));
  const bubbles = [...sent, ...unsent.map(unsentBubble).filter(({ key }) => !sentKeys.has(key))];
  return bubbles
    .map((bubble, index) => {
      const before = bubbles[index - 1];
      const startsDay = !before || dayOf(before) !== dayOf(bubble);
      const startsRun =
        startsDay ||
        !before.progress !== !bubble.progress ||
        Date.parse(bubble.at) - Date.parse(before.at) > RUN_WITHIN_MS;
      return { ...bubble, startsDay, startsRun };
    })
    .reverse();
}
