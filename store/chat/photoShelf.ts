import { File, Paths } from 'expo-file-system';
import { del, get, set } from 'idb-keyval';
import { Platform } from 'react-native';

import type { PhotoShelf } from './outbox';

const nameOf = (id: string) => `outbox-${id}.jpg`;

// A picked photo lies in the cache folder, which the system may empty.
const fileOf = (id: string) => new File(Paths.document, nameOf(id));

const phoneShelf: PhotoShelf = {
  keep: async (id, uri) => new File(uri).copy(fileOf(id)),
  uriOf: async (id) => fileOf(id).uri,
  async drop(id) {
    if (fileOf(id).exists) fileOf(id).delete();
  },
};

const objectUrls = new Map<string, string>();

// Bytes, because Safari's private windows refuse to store a Blob.
const browserShelf: PhotoShelf = {
  keep: async (id, uri) => set(nameOf(id), await (await fetch(uri)).arrayBuffer()),
  async uriOf(id) {
    const bytes = await get<ArrayBuffer>(nameOf(id));
    if (!bytes) throw new Error('The photo is no longer in this browser.');
    const url =
      objectUrls.get(id) ?? URL.createObjectURL(new Blob([bytes], { type: 'image/jpeg' }));
    objectUrls.set(id, url);
    return url;
  },
  async drop(id) {
    URL.revokeObjectURL(objectUrls.get(id) ?? '');
    objectUrls.delete(id);
    await del(nameOf(id));
  },
};

export const photoShelf = Platform.OS === 'web' ? browserShelf : phoneShelf;
