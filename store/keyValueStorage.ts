import type { AsyncStorageStatic } from '@react-native-async-storage/async-storage';

export type KeyValueStorage = Pick<
  AsyncStorageStatic,
  'getAllKeys' | 'multiGet' | 'multiRemove' | 'setItem'
>;

export async function keysUnder(storage: KeyValueStorage, prefix: string): Promise<string[]> {
  return (await storage.getAllKeys()).filter((key) => key.startsWith(prefix));
}

export async function entriesUnder(storage: KeyValueStorage, prefix: string) {
  const pairs = await storage.multiGet(await keysUnder(storage, prefix));
  return pairs.flatMap(([key, text]) => (text ? { key, text } : []));
}
