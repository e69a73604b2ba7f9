import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { LARGE_TRANSFER_BYTES } from '../lib/documentFiles';
import { estimateFileBytes, estimateMissingBytes, isScanStored, selectPackDocuments } from '../lib/scans';
import { useDevice, useUserScope } from './useAppContext';
import { useIsOnline } from './useConnection';
import { useDocuments } from './useDocuments';

function useScanStore() {
  return useUserScope().documentStorage.scans;
}

export function useIsScanStored(document) {
  return useStore(useScanStore().store, ({ storedKeys }) => isScanStored(document, storedKeys));
}

/** Returns a URI that a view can show for a path of device.files, or null until it is known. path may be null. */
export function useFileUri(path) {
  const { files } = useDevice();
  const [resolved, setResolved] = useState({ path: null, uri: null });

  useEffect(() => {
    if (path) {
      // A file that was deleted meanwhile leaves the view empty.
      files.getUri(path).then(
        (uri) => setResolved({ path, uri }),
        () => {},
      );
    }
  }, [files, path]);

  return resolved.path === path ? resolved.uri : null;
}

/** One file of a document. A small one is downloaded when it is shown, a large one by download. path is null until then. */
export function useScanFile(document, index) {
  const scans = useScanStore();
  const isOnline = useIsOnline();
  const fileKey = document.fileKeys[index];
  const isStored = useStore(scans.store, ({ storedKeys }) => storedKeys.includes(fileKey));
  const isDownloading = useStore(scans.store, ({ downloadingKeys }) => downloadingKeys.includes(fileKey));
  const receivedBytes = useStore(scans.store, (state) => state.receivedBytes[fileKey] ?? 0);
  const error = useStore(scans.store, ({ errors }) => errors[fileKey]);
  const sizeBytes = estimateFileBytes(document);
  const isLarge = sizeBytes > LARGE_TRANSFER_BYTES;
  const isAutomatic = !isStored && !isDownloading && !error && isOnline && !isLarge;

  useEffect(() => {
    if (isAutomatic) {
      scans.downloadFile(document, index);
    }
  }, [scans, document, index, isAutomatic]);

  return {
    path: isStored ? scans.getPath(fileKey) : null,
    missingBytes: Math.max(0, sizeBytes - receivedBytes),
    fraction: Math.min(1, receivedBytes / sizeBytes),
    error,
    isLarge,
    isDownloading: isDownloading || isAutomatic,
    download: () => scans.downloadFile(document, index),
    stop: () => scans.stopDownload(fileKey),
  };
}

/** The joining pack's scans. documents is undefined until the list has loaded. */
export function useScanPack() {
  const scans = useScanStore();
  const { storedKeys, receivedBytes, isPackDownloading, packError } = useStore(scans.store);
  const { data } = useDocuments();
  const documents = selectPackDocuments(data ?? []);
  const missingBytes = estimateMissingBytes(documents, { storedKeys, receivedBytes });

  return {
    documents: data && documents,
    storedDocuments: documents.filter((document) => isScanStored(document, storedKeys)),
    missingBytes,
    fraction: 1 - missingBytes / estimateMissingBytes(documents),
    isDownloading: isPackDownloading,
    error: packError,
    download: () => scans.downloadPack(documents),
    stop: scans.stopAllDownloads,
  };
}
