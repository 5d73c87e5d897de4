import type { ChatFrame } from '@/api/chatSocket';
import { uploadPhoto } from '@/api/endpoints/uploads';

import type { AppStore } from '..';
import { startCourier, type CourierParts } from './courier';
import { applyFrame } from './liveUpdates';

/** Runs one member's chat, outside React: what arrives goes to the cache, and the outbox is sent. */
export function startChat(store: AppStore, token: string, parts: Omit<CourierParts, 'upload'>) {
  const { memberId, outbox, socket } = parts;
  // Heard first, so that a message is in its thread before it leaves the outbox.
  const stopHearing = socket.subscribe((frame: ChatFrame) => applyFrame(store, frame));
  const stopCourier = startCourier({
    ...parts,
    upload: (uri) => store.dispatch(uploadPhoto(uri, 'message')),
  });
  outbox.open(memberId);
  socket.open(token);

  return function stop() {
    stopHearing();
    stopCourier();
    socket.close();
    outbox.close();
  };
}
