const KEY_PREFIX = 'cache/';
const FORMAT_VERSION = 1;

export async function clearCacheStorage(keyValueStore) {
  const keys = await keyValueStore.getAllKeys();
  await keyValueStore.multiRemove(keys.filter((key) => key.startsWith(KEY_PREFIX)));
}

/** One storage key per user and resource. An entry is { version, data }. */
export function createCacheStorage({ keyValueStore, userId }) {
  const getKey = (name) => `${KEY_PREFIX}${userId}/${name}`;

  return {
    /** An entry that is absent, damaged or in another format reads as null, and is fetched again. */
    async readEntry(name) {
      try {
        const { formatVersion, version, data } = JSON.parse(await keyValueStore.getItem(getKey(name)));
        return formatVersion === FORMAT_VERSION && data ? { version, data } : null;
      } catch {
        return null;
      }
    },

    /** If storage is full, the entry stays in memory and the older one, with its older version, on disk. */
    async writeEntry(name, entry) {
      try {
        await keyValueStore.setItem(getKey(name), JSON.stringify({ formatVersion: FORMAT_VERSION, ...entry }));
      } catch (error) {
        console.warn(`The cache entry with name=${name} was not stored: ${error.message}`);
      }
    },

    removeEntry: (name) => keyValueStore.multiRemove([getKey(name)]),
  };
}
