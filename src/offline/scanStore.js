import { createStore } from 'zustand/vanilla';

import { listRetainedFileKeys } from '../lib/scans';
import { downloadMissingBytes } from './scanDownload';

const INCOMPLETE_SUFFIX = '.download';

/**
 * The files of documents on this phone, each named by its file key, which changes with its content. Every view of a
 * scan reads from here, so a file is downloaded once and is deleted with directory when the session ends.
 * The store holds { storedKeys, downloadingKeys, receivedBytes, errors, isPackDownloading, packError }. receivedBytes,
 * for the incomplete files, and errors are keyed by file key.
 */
export function createScanStore({ api, files, connectivity, directory }) {
  const store = createStore(() => ({
    storedKeys: [],
    downloadingKeys: [],
    receivedBytes: {},
    errors: {},
    isPackDownloading: false,
    packError: null,
  }));
  const downloads = new Map();
  const openedArchivedIds = new Set();
  let lastUploadCopy;
  let isPackStopped = false;
  let isClosed = false;

  const getPath = (fileKey) => `${directory}/${fileKey}`;
  const getIncompletePath = (fileKey) => getPath(fileKey) + INCOMPLETE_SUFFIX;
  const isStored = (fileKey) => store.getState().storedKeys.includes(fileKey);

  function setReceivedBytes(fileKey, byteCount) {
    store.setState(({ receivedBytes }) => ({ receivedBytes: { ...receivedBytes, [fileKey]: byteCount } }));
  }

  function setStored(fileKey, isNowStored) {
    store.setState(({ storedKeys, receivedBytes: { [fileKey]: _byteCount, ...receivedBytes } }) => ({
      storedKeys: [...storedKeys.filter((key) => key !== fileKey), ...(isNowStored ? [fileKey] : [])],
      receivedBytes,
    }));
  }

  function publishDownloadState(fileKey, error) {
    store.setState(({ errors }) => ({
      downloadingKeys: [...downloads.keys()],
      errors: { ...errors, [fileKey]: error },
    }));
  }

  async function runDownload(source, signal) {
    const { fileKey } = source;
    const path = getIncompletePath(fileKey);
    const onProgress = (byteCount) => setReceivedBytes(fileKey, byteCount);
    let error;
    try {
      await downloadMissingBytes({ api, files, connectivity, source, path, signal, onProgress });
      await files.move(path, getPath(fileKey));
      setStored(fileKey, true);
    } catch (downloadError) {
      error = signal.aborted ? undefined : downloadError;
    }
    downloads.delete(fileKey);
    publishDownloadState(fileKey, error);
    return error;
  }

  /** Resolves with the error, if there is one. A lost connection is not an error: the download waits for it. */
  async function downloadFile(document, index) {
    const fileKey = document.fileKeys[index];
    if (document.archivedAt) {
      openedArchivedIds.add(document.id);
    }
    if (!isClosed && !isStored(fileKey) && !downloads.has(fileKey)) {
      const controller = new AbortController();
      const completion = runDownload({ documentId: document.id, index, fileKey }, controller.signal);
      downloads.set(fileKey, { controller, completion });
      publishDownloadState(fileKey);
    }
    return downloads.get(fileKey)?.completion;
  }

  /** What has been received stays on the phone. */
  async function stopDownload(fileKey) {
    const download = downloads.get(fileKey);
    download?.controller.abort();
    await download?.completion;
  }

  function stopAllDownloads() {
    isPackStopped = true;
    return Promise.all([...downloads.keys()].map(stopDownload));
  }

  async function removeFile(fileKey) {
    await stopDownload(fileKey);
    setStored(fileKey, false);
    await Promise.all([files.remove(getPath(fileKey)), files.remove(getIncompletePath(fileKey))]);
  }

  async function copyAttachments(document, attachments) {
    for (const [index, { path, mime, sizeBytes }] of attachments.entries()) {
      const fileKey = document.fileKeys[index];
      // The server stores a transparent PNG as a JPEG on white.
      if (!isClosed && mime === document.mime) {
        await files.writeBytes(getPath(fileKey), await files.readBytes(path, 0, sizeBytes));
        setStored(fileKey, true);
      }
    }
  }

  return {
    store,
    getPath,
    downloadFile,
    stopDownload,
    stopAllDownloads,

    async load() {
      for (const name of await files.list(directory)) {
        if (name.endsWith(INCOMPLETE_SUFFIX)) {
          setReceivedBytes(name.slice(0, -INCOMPLETE_SUFFIX.length), await files.getSize(getPath(name)));
        } else {
          setStored(name, true);
        }
      }
    },

    /** Downloads the missing files of the documents in order. A failure is left in packError, and stops no other file. */
    async downloadPack(documents) {
      isPackStopped = false;
      store.setState({ isPackDownloading: true, packError: null });
      let packError = null;
      for (const document of documents) {
        for (const index of document.fileKeys.keys()) {
          if (!isPackStopped) {
            packError = (await downloadFile(document, index)) ?? packError;
          }
        }
      }
      store.setState({ isPackDownloading: false, packError });
    },

    /** Keeps the files that were just uploaded as the scans of the document that they became. */
    storeUploadedFiles(document, attachments) {
      lastUploadCopy = copyAttachments(document, attachments);
      return lastUploadCopy;
    },

    /** An archived scan that the user opened stays until the next launch. */
    async removeObsoleteFiles(documents) {
      const openedKeys = documents.filter(({ id }) => openedArchivedIds.has(id)).flatMap(({ fileKeys }) => fileKeys);
      const retainedKeys = new Set([...listRetainedFileKeys(documents), ...openedKeys]);
      const { storedKeys, receivedBytes } = store.getState();
      const obsoleteKeys = [...storedKeys, ...Object.keys(receivedBytes)].filter((key) => !retainedKeys.has(key));
      await Promise.all(obsoleteKeys.map(removeFile));
    },

    /** Nothing is written after this resolves. */
    async close() {
      isClosed = true;
      await Promise.allSettled([stopAllDownloads(), lastUploadCopy]);
    },
  };
}
