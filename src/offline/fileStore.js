import { createStore } from 'zustand/vanilla';

import { createTaskQueue } from '../lib/taskQueue';

const FORMAT_VERSION = 1;
const EXTENSION = '.json';

/**
 * Named JSON values, each an atomically written file in directory, mirrored in a zustand store as
 * { values: { [name]: value }, damagedNames }. A name must be valid as a file name. State changes only after the file
 * has, so what the app shows as saved is saved. A file that cannot be read is listed in damagedNames and left in place.
 */
export function createFileStore({ files, directory, isValid = () => true }) {
  const store = createStore(() => ({ values: {}, damagedNames: [] }));
  const { run: runInOrder, close } = createTaskQueue(`file store with directory=${directory}`);

  const getPath = (name) => `${directory}/${name}${EXTENSION}`;

  async function readValue(name) {
    try {
      const { formatVersion, value } = JSON.parse(await files.readText(getPath(name)));
      return formatVersion === FORMAT_VERSION && isValid(value) ? value : undefined;
    } catch {
      return undefined;
    }
  }

  async function writeValue(name, value) {
    await files.writeText(getPath(name), JSON.stringify({ formatVersion: FORMAT_VERSION, value }));
    store.setState(({ values, damagedNames }) => ({
      values: { ...values, [name]: value },
      damagedNames: damagedNames.filter((damagedName) => damagedName !== name),
    }));
  }

  async function loadValues(names) {
    const entries = await Promise.all(names.map(async (name) => [name, await readValue(name)]));
    store.setState(({ values }) => ({
      values: { ...values, ...Object.fromEntries(entries.filter(([, value]) => value !== undefined)) },
      damagedNames: entries.filter(([, value]) => value === undefined).map(([name]) => name),
    }));
  }

  const get = (name) => store.getState().values[name];

  return {
    store,
    get,

    async load() {
      const fileNames = (await files.list(directory)).filter((fileName) => fileName.endsWith(EXTENSION));
      await loadValues(fileNames.map((fileName) => fileName.slice(0, -EXTENSION.length)));
    },

    /** A read can fail temporarily, as in a background launch while the phone's storage is locked. */
    reloadDamagedValues: () =>
      runInOrder(() => {
        const { damagedNames } = store.getState();
        return damagedNames.length > 0 && loadValues(damagedNames);
      }),

    set: (name, value) => runInOrder(() => writeValue(name, value)),

    /** Merges changes into an object value, unless it has been removed. */
    update: (name, changes) => runInOrder(() => get(name) && writeValue(name, { ...get(name), ...changes })),

    remove: (name) =>
      runInOrder(async () => {
        await files.remove(getPath(name));
        store.setState(({ values: { [name]: _removedValue, ...values }, damagedNames }) => ({
          values,
          damagedNames: damagedNames.filter((damagedName) => damagedName !== name),
        }));
      }),

    /** Finishes the operations already requested and rejects later ones. */
    close,
  };
}
