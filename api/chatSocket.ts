import type { ServerFrame } from '@/domain/chat';
import type { Frame } from '@/domain/wire';

/** The frames that chat acts on. `disconnected` comes from the client itself. */
export type ChatFrame = ServerFrame | { type: 'disconnected' };

/** The connection that carries messages and notices. It reconnects by itself until closed. */
export interface ChatSocket {
  open(token: string): void;
  close(): void;
  /** Tests a connection that is in doubt, or makes one now without waiting out the backoff. */
  revive(): void;
  /** False when there is no connection to send it on. */
  send<Sent extends Frame>(frame: Sent): boolean;
  /** Hears every frame, including `ready` after each connection. Returns how to stop hearing. */
  subscribe<Heard extends Frame>(listener: (frame: Heard) => void): () => void;
}
