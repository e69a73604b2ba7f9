import { Directory, File, FileMode, Paths } from 'expo-file-system';

// Moving over an existing file deletes it first. So a write goes to PARTIAL_SUFFIX, is renamed to COMPLETE_SUFFIX, and
// only then replaces the target; list finishes a replacement that a crash interrupted, and deletes a partial write.
const PARTIAL_SUFFIX = '.partial';
const COMPLETE_SUFFIX = '.complete';
// plugins/withBackupExclusion.js excludes this directory from iOS backups.
const ROOT_DIRECTORY_NAME = 'seabag';

const getFile = (path) => new File(Paths.document, ROOT_DIRECTORY_NAME, path);
const getDirectory = (path) => new Directory(Paths.document, ROOT_DIRECTORY_NAME, path);

function createParentDirectory(file) {
  file.parentDirectory.create({ intermediates: true, idempotent: true });
}

function finishWrite(path) {
  getFile(path + COMPLETE_SUFFIX).moveSync(getFile(path), { overwrite: true });
}

// Writes are synchronous, so no file with either suffix belongs to a write in progress.
function recoverInterruptedWrite(path) {
  if (path.endsWith(COMPLETE_SUFFIX)) {
    finishWrite(path.slice(0, -COMPLETE_SUFFIX.length));
  } else if (path.endsWith(PARTIAL_SUFFIX)) {
    getFile(path).delete();
  }
}

async function writeAtomically(path, content) {
  const partialFile = getFile(path + PARTIAL_SUFFIX);
  partialFile.create({ intermediates: true, overwrite: true });
  partialFile.write(content);
  partialFile.moveSync(getFile(path + COMPLETE_SUFFIX), { overwrite: true });
  finishWrite(path);
}

/** Files in the document directory, which the OS never purges, by relative path. */
export const files = {
  readText: (path) => getFile(path).text(),
  writeText: writeAtomically,
  writeBytes: writeAtomically,

  /** Creates the file if it is missing. Not atomic: a crash can leave a prefix of bytes. */
  async appendBytes(path, bytes) {
    const file = getFile(path);
    if (!file.exists) {
      file.create({ intermediates: true });
    }
    file.write(bytes, { append: true });
  },

  /** A missing file has size 0. */
  getSize: async (path) => (getFile(path).exists ? getFile(path).size : 0),

  move: (sourcePath, targetPath) => getFile(sourcePath).move(getFile(targetPath), { overwrite: true }),

  async readBytes(path, offset, length) {
    const handle = getFile(path).open(FileMode.ReadOnly);
    try {
      handle.offset = offset;
      return handle.readBytes(length);
    } finally {
      handle.close();
    }
  },

  /** Resolves with the names in the directory; a missing directory is empty. */
  async list(path) {
    const directory = getDirectory(path);
    if (!directory.exists) {
      return [];
    }
    const listNames = () => directory.list().map(({ name }) => name);
    listNames().forEach((name) => recoverInterruptedWrite(`${path}/${name}`));
    return listNames();
  },

  /** Removes a file or a whole directory, if it exists. */
  async remove(path) {
    [getFile(path), getDirectory(path)].find((entry) => entry.exists)?.delete();
  },

  /** Moves a picker's temporary file to path, and resolves with its size in bytes. */
  async importFile(temporaryUri, path) {
    createParentDirectory(getFile(path));
    await new File(temporaryUri).move(getFile(path), { overwrite: true });
    return getFile(path).size;
  },

  /** The URI is valid for this launch only. */
  getUri: async (path) => getFile(path).uri,

  /** React Native's FormData streams a part given as { uri, name, type } from disk. */
  createFormPart: async (path, { name, type }) => ({ uri: getFile(path).uri, name, type }),
};
