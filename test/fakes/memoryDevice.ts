/** Stands in for AsyncStorage. `items` is what a restart would find. */
export function memoryStorage() {
  const items = new Map();
  return {
    items,
    getAllKeys: async () => [...items.keys()],
    multiGet: async (keys) => keys.map((key) => [key, items.get(key) ?? null]),
    multiRemove: async (keys) => keys.forEach((key) => items.delete(key)),
    setItem: async (key, text) => void items.set(key, text),
  };
}

export function memoryPhotoShelf() {
  const uris = new Map();
  return {
    uris,
    keep: async (id, uri) => void uris.set(id, uri),
    uriOf: async (id) => uris.get(id),
    drop: async (id) => void uris.delete(id),
  };
}
