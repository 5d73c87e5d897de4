import { useEffect, useEffectEvent } from 'react';

import type { Frame } from '@/domain/wire';

import { useServices } from './useServices';

export function useSocketFrame<Heard extends Frame>(
  type: Heard['type'],
  onFrame: (frame: Heard) => void,
): void {
  const { socket } = useServices();
  const hear = useEffectEvent(onFrame);
  useEffect(
    () =>
      socket.subscribe((frame) => {
        if (frame.type === type) hear(frame as Heard);
      }),
    [socket, type],
  );
}
