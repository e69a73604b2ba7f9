const FORMAT_VERSION = 1;

/** A JSON value under one key of a store with AsyncStorage's getItem, setItem and removeItem. */
export function createStoredValue(store, key) {
  return {
    /** Resolves with null if the value is absent or damaged, and rejects if the store cannot be read. */
    async read() {
      const text = await store.getItem(key);
      try {
        const { formatVersion, value } = JSON.parse(text);
        return formatVersion === FORMAT_VERSION ? value : null;
      } catch {
        return null;
      }
    },
    write: (value) => store.setItem(key, JSON.stringify({ formatVersion: FORMAT_VERSION, value })),
    remove: () => store.removeItem(key),
  };
}
