import { nanoid } from '@reduxjs/toolkit';

import { entriesUnder, type KeyValueStorage } from '../keyValueStorage';

const MAX_TRIES = 3;

/** A message that the server has not yet acknowledged. */
export interface Outgoing {
  clientId: string;
  threadId: string;
  text: string;
  /** Its photo waits on the shelf under the client id, and has a `photoUrl` once uploaded. */
  hasPhoto: boolean;
  photoUrl: string | null;
  /** In milliseconds, and later than that of every message before it. */
  writtenAt: number;
  failedTries: number;
  /** The server's reason. A refused message is never sent again unasked. */
  refusal: string | null;
}

/** Where photos outlast a restart until they are sent. */
export interface PhotoShelf {
  keep(id: string, uri: string): Promise<void>;
  uriOf(id: string): Promise<string>;
  drop(id: string): Promise<void>;
}

export function standingOf({ refusal, failedTries }: Outgoing) {
  if (refusal) return 'refused';
  return failedTries >= MAX_TRIES ? 'failed' : 'sending';
}

/**
 * One member's unsent messages, oldest first. Each is stored under a key of its own, so that two
 * browser tabs cannot overwrite each other's.
 */
export function createOutbox(storage: KeyValueStorage, photos: PhotoShelf) {
  const listeners = new Set<() => void>();
  let ownerId = '';
  let entries: Outgoing[] = [];
  // Additions wait for this, so that text never overtakes a photo that is slower to store.
  let lastStep = Promise.resolve();

  const prefixOf = (memberId: string) => `brifka.outbox.${memberId}.`;
  const store = (entry: Outgoing, memberId = ownerId) =>
    storage.setItem(prefixOf(memberId) + entry.clientId, JSON.stringify(entry));

  async function read(memberId: string): Promise<Outgoing[]> {
    const stored = await entriesUnder(storage, prefixOf(memberId));
    return stored
      .map(({ text }): Outgoing => ({ ...JSON.parse(text), failedTries: 0 }))
      .sort((a, b) => a.writtenAt - b.writtenAt);
  }

  function show(next: Outgoing[]) {
    entries = next;
    for (const listener of listeners) listener();
  }

  async function erase(gone: Outgoing[], memberId = ownerId) {
    await storage.multiRemove(gone.map(({ clientId }) => prefixOf(memberId) + clientId));
    for (const { clientId, hasPhoto } of gone) if (hasPhoto) await photos.drop(clientId);
  }

  function update(
    isChanged: (entry: Outgoing) => boolean,
    change: (entry: Outgoing) => Partial<Outgoing>,
  ) {
    if (!entries.some(isChanged)) return;
    show(
      entries.map((entry) => {
        if (!isChanged(entry)) return entry;
        const changed = { ...entry, ...change(entry) };
        // The message itself is already stored, and a restart would only try it afresh.
        store(changed).catch(() => {});
        return changed;
      }),
    );
  }

  return {
    update,
    photoUriOf: photos.uriOf,
    entries: () => entries,
    subscribe(listener: () => void) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    open(memberId: string) {
      ownerId = memberId;
      show([]);
      lastStep = lastStep.then(async () => {
        const stored = await read(memberId);
        if (ownerId === memberId) show(stored);
      });
    },
    /** Leaves the messages stored, for when the same member signs in again. */
    close: () => show([]),
    /** Resolves once the message is safe on the device. */
    add(threadId: string, text: string, photoUri?: string): Promise<void> {
      const memberId = ownerId;
      const added = lastStep.then(async () => {
        const entry: Outgoing = {
          clientId: nanoid(),
          threadId,
          text,
          hasPhoto: !!photoUri,
          photoUrl: null,
          writtenAt: Math.max(Date.now(), (entries.at(-1)?.writtenAt ?? 0) + 1),
          failedTries: 0,
          refusal: null,
        };
        if (photoUri) await photos.keep(entry.clientId, photoUri);
        await store(entry, memberId);
        if (ownerId === memberId) show([...entries, entry]);
      });
      lastStep = added.catch(() => {});
      return added;
    },
    /** Gives fresh tries to a message, and to those that wait in line with it. */
    retry({ clientId, threadId }: Outgoing) {
      update(
        (entry) => entry.clientId === clientId || (entry.threadId === threadId && !entry.refusal),
        // A refused photo is uploaded anew, since the server may have swept the first copy.
        ({ refusal, photoUrl }) => ({
          failedTries: 0,
          refusal: null,
          photoUrl: refusal ? null : photoUrl,
        }),
      );
    },
    renewTries: () =>
      update(
        ({ failedTries }) => failedTries > 0,
        () => ({ failedTries: 0 }),
      ),
    async remove(clientId: string) {
      const gone = entries.filter((entry) => entry.clientId === clientId);
      if (gone.length === 0) return;
      show(entries.filter((entry) => entry.clientId !== clientId));
      await erase(gone);
    },
    /** Drops every message of the member who last had it open. */
    async empty() {
      const memberId = ownerId;
      show([]);
      await erase(await read(memberId), memberId);
    },
  };
}

export type Outbox = ReturnType<typeof createOutbox>;
