import type { Frame } from '@/domain/wire';

/** The connection that carries messages and notices. It reconnects by itself until closed. */
export interface ChatSocket {
  open(token: string): void;
  close(): void;
  /** False when there is no connection to send it on. */
  send<Sent extends Frame>(frame: Sent): boolean;
  /** Hears every frame, including `ready` after each connection. Returns how to stop hearing. */
  subscribe(listener: (frame: Frame) => void): () => void;
}
