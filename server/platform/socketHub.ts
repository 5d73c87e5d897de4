import { obstacleTo, type Gate } from '@/domain/access';
import { CLOSE_CODES } from '@/domain/chat';
import type { Frame } from '@/domain/wire';

import type { Caller } from './route';
import { createTurns } from './turns';

export interface Connection {
  memberId: string;
  send<Sent extends Frame>(frame: Sent): void;
  close(code: number): void;
  /** Reads the member anew. A session that has ended gives null, and closes the socket. */
  recheck(): Promise<Caller | null>;
  /** The same, without a query while the last reading still holds. */
  standing(): Promise<Caller | null>;
}

/** The signed-in sockets of this process. Signals carry word between processes. */
export class SocketHub {
  readonly #byMember = new Map<string, Set<Connection>>();
  readonly #inTurn = createTurns();

  add(connection: Connection): void {
    const connections = this.#byMember.get(connection.memberId) ?? new Set();
    this.#byMember.set(connection.memberId, connections.add(connection));
  }

  remove(connection: Connection): void {
    const connections = this.#byMember.get(connection.memberId);
    connections?.delete(connection);
    if (connections?.size === 0) this.#byMember.delete(connection.memberId);
  }

  /** Oldest first. */
  connectionsOf(memberId: string): Connection[] {
    return [...(this.#byMember.get(memberId) ?? [])];
  }

  has(memberId: string): boolean {
    return this.#byMember.has(memberId);
  }

  send<Sent extends Frame>(memberId: string, frame: Sent): void {
    for (const connection of this.connectionsOf(memberId)) connection.send(frame);
  }

  /**
   * Sends frames that must be looked up first, in the order of the calls, to those of a member's
   * sockets that pass the gate now. If that fails the sockets are closed, so that they catch up.
   */
  async deliver<Sent extends Frame>(memberId: string, gate: Gate, lookUp: () => Promise<Sent[]>) {
    if (!this.has(memberId)) return;
    await this.#inTurn(memberId, async () => {
      const connections = this.connectionsOf(memberId);
      try {
        const frames = await lookUp();
        for (const connection of connections) {
          const member = await connection.standing();
          if (member && !obstacleTo(gate, member)) frames.forEach(connection.send);
        }
      } catch (error) {
        for (const connection of connections) connection.close(CLOSE_CODES.restart);
        throw error;
      }
    });
  }

  closeAll(code: number): void {
    for (const connections of this.#byMember.values()) {
      for (const connection of connections) connection.close(code);
    }
  }
}
