import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import type { Thread } from '@/domain/chat';
import { useServices } from '@/hooks/useServices';

/** Tells the server how far a thread has been read, once it is really in front of the member. */
export function useReadReceipt({ id: threadId, readSeq }: Thread, seq = 0): void {
  const { socket } = useServices();
  const isDue = useIsFocused() && seq > readSeq;

  useEffect(() => {
    if (!isDue) return;
    function tell() {
      if (AppState.currentState !== 'background')
        socket.send({ type: 'thread:read', threadId, seq });
    }
    tell();
    const appState = AppState.addEventListener('change', tell);
    const stopHearing = socket.subscribe(({ type }) => type === 'ready' && tell());
    return () => {
      appState.remove();
      stopHearing();
    };
  }, [isDue, socket, threadId, seq]);
}
