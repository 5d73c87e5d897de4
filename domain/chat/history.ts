import type { Message } from './types';

/** Messages of one thread, each once and oldest first, in whatever order they came. */
export function joinMessages(held: Message[], arrived: Message[]): Message[] {
  const bySeq = new Map([...held, ...arrived].map((message) => [message.seq, message]));
  return [...bySeq.values()].sort((a, b) => a.seq - b.seq);
}

/** The last message before the first gap, from which a catch-up must start. */
export function lastBeforeGap(held: Message[]): Message | undefined {
  return held.find(({ seq }, index) => held[index + 1]?.seq !== seq + 1);
}
