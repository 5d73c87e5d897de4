import { createContext, use, useSyncExternalStore } from 'react';

import type { Outbox, Outgoing } from '@/store/chat/outbox';

export const OutboxContext = createContext<Outbox | null>(null);

export function useOutbox(): Outbox {
  const outbox = use(OutboxContext);
  if (!outbox) throw new Error('useOutbox needs AppProviders above it.');
  return outbox;
}

/** The signed-in member's messages that the server has yet to take, oldest first. */
export function useUnsentMessages(): Outgoing[] {
  const { subscribe, entries } = useOutbox();
  return useSyncExternalStore(subscribe, entries);
}
