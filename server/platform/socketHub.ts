import type { Frame } from '@/domain/wire';

export interface Connection {
  memberId: string;
  sessionId: string;
  send(text: string): void;
  close(code: number): void;
}

/** The signed-in sockets of this process. Signals carry word between processes. */
export class SocketHub {
  readonly #byMember = new Map<string, Set<Connection>>();

  add(connection: Connection): void {
    const connections = this.#byMember.get(connection.memberId) ?? new Set();
    this.#byMember.set(connection.memberId, connections.add(connection));
  }

  remove(connection: Connection): void {
    const connections = this.#byMember.get(connection.memberId);
    connections?.delete(connection);
    if (connections?.size === 0) this.#byMember.delete(connection.memberId);
  }

  connectionsOf(memberId: string): Connection[] {
    return [...(this.#byMember.get(memberId) ?? [])];
  }

  has(memberId: string): boolean {
    return this.#byMember.has(memberId);
  }

  send<Sent extends Frame>(memberId: string, frame: Sent): void {
    for (const connection of this.connectionsOf(memberId)) connection.send(JSON.stringify(frame));
  }

  closeAll(code: number): void {
    for (const connections of this.#byMember.values()) {
      for (const connection of connections) connection.close(code);
    }
  }
}
