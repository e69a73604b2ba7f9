import { createStore } from 'zustand/vanilla';

import { listRetainedFileKeys } from '../lib/scans';
import { fetchDocumentFile } from '../services/documents';

/**
 * The files of documents on this phone, each named by its file key, which changes with its content. Every view of a
 * scan reads from here, so a file is downloaded once and is deleted with directory when the session ends.
 * The store holds { storedKeys, receivedBytes, errors, isPackDownloading, packError }. receivedBytes, for the files
 * being downloaded, and errors are keyed by file key.
 */
export function createScanStore({ api, files, directory }) {
  const store = createStore(() => ({
    storedKeys: [],
    receivedBytes: {},
    errors: {},
    isPackDownloading: false,
    packError: null,
  }));
  const downloads = new Map();
  const pendingWrites = new Set();
  const openedArchivedIds = new Set();
  let isPackStopped = false;
  let isClosed = false;

  const getPath = (fileKey) => `${directory}/${fileKey}`;
  const isStored = (fileKey) => store.getState().storedKeys.includes(fileKey);
  const abortDownloads = () => downloads.forEach(({ controller }) => controller.abort());

  async function storeFile(fileKey, bytes) {
    if (isClosed) {
      return;
    }
    const write = files.writeBytes(getPath(fileKey), bytes);
    pendingWrites.add(write);
    await write.finally(() => pendingWrites.delete(write));
    store.setState(({ storedKeys }) => ({ storedKeys: [...new Set([...storedKeys, fileKey])] }));
  }

  function setFileState(fileKey, { receivedCount, error }) {
    store.setState(({ receivedBytes: { [fileKey]: _count, ...receivedBytes }, errors }) => ({
      receivedBytes: receivedCount === undefined ? receivedBytes : { ...receivedBytes, [fileKey]: receivedCount },
      errors: { ...errors, [fileKey]: error },
    }));
  }

  async function runDownload({ documentId, index, fileKey }, signal) {
    const onDownloadProgress = ({ loaded }) => setFileState(fileKey, { receivedCount: loaded });
    const error = await fetchDocumentFile(api, { documentId, index }, { signal, onDownloadProgress })
      .then((bytes) => storeFile(fileKey, bytes))
      .catch((downloadError) => downloadError);
    downloads.delete(fileKey);
    setFileState(fileKey, { error });
    return error;
  }

  /** Resolves with the error, if there is one. */
  async function downloadFile(document, index) {
    const fileKey = document.fileKeys[index];
    if (document.archivedAt) {
      openedArchivedIds.add(document.id);
    }
    if (!isClosed && !isStored(fileKey) && !downloads.has(fileKey)) {
      const controller = new AbortController();
      const completion = runDownload({ documentId: document.id, index, fileKey }, controller.signal);
      downloads.set(fileKey, { controller, completion });
      setFileState(fileKey, { receivedCount: 0 });
    }
    return downloads.get(fileKey)?.completion;
  }

  return {
    store,
    getPath,
    downloadFile,

    async load() {
      store.setState({ storedKeys: await files.list(directory) });
    },

    /** Downloads the missing files of the documents in order. A failure is left in packError. */
    async downloadPack(documents) {
      isPackStopped = false;
      store.setState({ isPackDownloading: true, packError: null });
      let packError = null;
      for (const document of documents) {
        for (const index of document.fileKeys.keys()) {
          // One file that the server lacks must not keep the others from the phone.
          if (!isPackStopped && !packError?.isUnreachable) {
            packError = (await downloadFile(document, index)) ?? packError;
          }
        }
      }
      store.setState({ isPackDownloading: false, packError: isPackStopped ? null : packError });
    },

    stopPack() {
      isPackStopped = true;
      abortDownloads();
    },

    /** Keeps the files that were just uploaded as the scans of the document that they became. */
    async storeUploadedFiles(document, attachments) {
      for (const [index, { path, sizeBytes }] of attachments.entries()) {
        await storeFile(document.fileKeys[index], await files.readBytes(path, 0, sizeBytes));
      }
    },

    /** An archived scan that the user opened stays until the next launch. */
    async removeObsoleteFiles(documents) {
      const openedKeys = documents.filter(({ id }) => openedArchivedIds.has(id)).flatMap(({ fileKeys }) => fileKeys);
      const retainedKeys = new Set([...listRetainedFileKeys(documents), ...openedKeys]);
      const { storedKeys } = store.getState();
      const obsoleteKeys = storedKeys.filter((fileKey) => !retainedKeys.has(fileKey));
      if (obsoleteKeys.length > 0) {
        store.setState({ storedKeys: storedKeys.filter((fileKey) => retainedKeys.has(fileKey)) });
        await Promise.all(obsoleteKeys.map((fileKey) => files.remove(getPath(fileKey))));
      }
    },

    /** Nothing is written after this resolves. */
    async close() {
      isClosed = true;
      abortDownloads();
      await Promise.allSettled(pendingWrites);
    },
  };
}
