// A backend has the get, set, delete and keys of a Map, each of which may be asynchronous.

export function createKeyValueStore(backend) {
  return {
    getItem: async (key) => (await backend.get(key)) ?? null,
    setItem: async (key, value) => void (await backend.set(key, value)),
    removeItem: async (key) => void (await backend.delete(key)),
    getAllKeys: async () => [...(await backend.keys())],
    multiRemove: async (keys) => void (await Promise.all(keys.map((key) => backend.delete(key)))),
  };
}

/** readTemporaryFile(uri) gives the bytes of a picked file; createUri(bytes, path) a URI that a view can show. */
export function createFiles(backend, { readTemporaryFile, createUri, createFile }) {
  async function readFile(path) {
    const bytes = await backend.get(path);
    if (!bytes) {
      throw new Error(`No file has path=${path}.`);
    }
    return bytes;
  }

  const listPaths = async (directory) => [...(await backend.keys())].filter((path) => path.startsWith(`${directory}/`));

  return {
    readText: async (path) => new TextDecoder().decode(await readFile(path)),
    writeText: async (path, text) => void (await backend.set(path, new TextEncoder().encode(text))),
    writeBytes: async (path, bytes) => void (await backend.set(path, bytes)),
    readBytes: async (path, offset, length) => new Uint8Array((await readFile(path)).subarray(offset, offset + length)),

    getSize: async (path) => (await backend.get(path))?.length ?? 0,

    async appendBytes(path, bytes) {
      const earlierBytes = (await backend.get(path)) ?? [];
      const content = new Uint8Array(earlierBytes.length + bytes.length);
      content.set(earlierBytes);
      content.set(bytes, earlierBytes.length);
      await backend.set(path, content);
    },

    async move(sourcePath, targetPath) {
      await backend.set(targetPath, await readFile(sourcePath));
      await backend.delete(sourcePath);
    },

    async list(directory) {
      const paths = await listPaths(directory);
      return [...new Set(paths.map((path) => path.slice(directory.length + 1).split('/')[0]))];
    },

    async remove(path) {
      await Promise.all([path, ...(await listPaths(path))].map((entryPath) => backend.delete(entryPath)));
    },

    async importFile(temporaryUri, path) {
      const bytes = await readTemporaryFile(temporaryUri);
      await backend.set(path, bytes);
      return bytes.length;
    },

    getUri: async (path) => createUri(await readFile(path), path),
    createFormPart: async (path, { name, type }) => createFile([await readFile(path)], name, { type }),
  };
}
