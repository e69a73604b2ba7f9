import { fetchFileRange } from '../services/documents';

// 8 s on a 256 kbit/s link, which is all that a cut can waste. Each request adds a round trip of 700 ms.
const RANGE_BYTES = 256 * 1024;
const RANGE_NOT_SATISFIABLE = 416;

/** Resolves when the connection is back or signal is aborted. */
function waitUntilOnline(connectivity, signal) {
  return new Promise((resolve) => {
    function resolveIfReady() {
      if (signal.aborted || connectivity.isOnline()) {
        unsubscribe();
        signal.removeEventListener('abort', resolveIfReady);
        resolve();
      }
    }
    const unsubscribe = connectivity.store.subscribe(resolveIfReady);
    signal.addEventListener('abort', resolveIfReady);
    resolveIfReady();
  });
}

/**
 * Appends to the file at path what it lacks of source ({ documentId, index, fileKey }), and continues after each lost
 * connection. onProgress receives the count of bytes on the phone. Rejects on an error reply, and when signal aborts.
 */
export async function downloadMissingBytes({ api, files, connectivity, source, path, signal, onProgress }) {
  let isComplete = false;
  while (!isComplete) {
    const offset = await files.getSize(path);
    const onDownloadProgress = ({ loaded }) => onProgress(offset + loaded);
    onProgress(offset);
    try {
      const range = await fetchFileRange(
        api,
        { ...source, offset, length: RANGE_BYTES },
        { signal, onDownloadProgress },
      );
      await (range.isWholeFile ? files.writeBytes : files.appendBytes)(path, range.bytes);
      isComplete = range.isLast;
    } catch (error) {
      // The app was killed after it had appended the last range.
      if (error.status === RANGE_NOT_SATISFIABLE && !error.isUnreachable) {
        return;
      }
      if (!error.isUnreachable || signal.aborted) {
        throw error;
      }
      onProgress(offset);
      await waitUntilOnline(connectivity, signal);
    }
  }
}
