import { entriesUnder, keysUnder, type KeyValueStorage } from './keyValueStorage';

const PREFIX = 'brifka.seen.';
/** Raise it when a reply changes shape, and the copies in the old shape are erased unread. */
const FORMAT = 2;

// A browser gives an origin about 5 million characters, and Android gives AsyncStorage 6 MB.
const BOUNDS = { copies: 400, characters: 1_500_000, charactersEach: 300_000 };

/** A full disk costs the offline copy and nothing else. */
const ignoreFailure = () => {};

/**
 * What one session last saw, on the device. The least recently seen goes first once it is full.
 * A stored copy is the time it was seen, a space, and its JSON.
 */
export function createOfflineCopies(storage: KeyValueStorage, bounds = BOUNDS) {
  let copies = new Map<string, string>();
  let prefix: string | null = null;

  const keyOf = (name: string) => `${prefix}${name}`;

  function remove(key: string) {
    if (copies.delete(key)) storage.multiRemove([key]).catch(ignoreFailure);
  }

  return {
    /** Reads this session's copies, and erases every other's. */
    async open(token: string | null): Promise<void> {
      // Enough of the token to tell sessions apart, and far too little to act as one.
      const own = token && `${PREFIX}${FORMAT}.${token.slice(-6)}.`;
      [prefix, copies] = [own, new Map()];
      const stored = own ? await entriesUnder(storage, own) : [];
      const everyKey = await keysUnder(storage, PREFIX);
      if (prefix !== own) return;
      stored.sort((a, b) => parseInt(a.text) - parseInt(b.text));
      copies = new Map([...stored.map(({ key, text }) => [key, text] as const), ...copies]);
      await storage.multiRemove(everyKey.filter((key) => !copies.has(key)));
    },
    read(name: string): unknown {
      const text = copies.get(keyOf(name));
      return text && JSON.parse(text.slice(text.indexOf(' ')));
    },
    /** Copies named in `inUse` are the last to go. */
    keep(name: string, data: unknown, inUse: string[]): void {
      const text = `${Date.now()} ${JSON.stringify(data)}`;
      if (!prefix || text.length > bounds.charactersEach) return remove(keyOf(name));
      copies.delete(keyOf(name));
      copies.set(keyOf(name), text);
      storage.setItem(keyOf(name), text).catch(ignoreFailure);

      const spared = new Set(inUse.map(keyOf));
      const firstToGo = [...copies].sort(([a], [b]) => +spared.has(a) - +spared.has(b));
      let characters = firstToGo.reduce((sum, [, copy]) => sum + copy.length, 0);
      for (const [key, copy] of firstToGo) {
        if (copies.size <= bounds.copies && characters <= bounds.characters) break;
        characters -= copy.length;
        remove(key);
      }
    },
    forget: (name: string) => remove(keyOf(name)),
  };
}

export type OfflineCopies = ReturnType<typeof createOfflineCopies>;
