import { useEffect } from 'react';
import { useStore } from 'react-redux';

import { useMe } from '@/hooks/useMe';
import { useOutbox } from '@/hooks/useOutbox';
import { useServices } from '@/hooks/useServices';
import { useAppSelector } from '@/hooks/useStore';
import type { AppStore } from '@/store';
import { startChat } from '@/store/chat/startChat';

const useAppStore = useStore.withTypes<AppStore>();

/** Holds the socket open, and sends the outbox, while a member is signed in. */
export function LiveConnection() {
  const store = useAppStore();
  const outbox = useOutbox();
  const { socket } = useServices();
  const token = useAppSelector((state) => state.session.token);
  const memberId = useMe().currentData?.id;

  useEffect(() => {
    if (token && memberId) return startChat(store, token, { memberId, outbox, socket });
  }, [store, token, memberId, outbox, socket]);

  return null;
}
