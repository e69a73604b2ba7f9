import { groupByType } from './documents';

/** An archived passport may hold a live visa. */
function isRetained(document) {
  return !document.archivedAt || document.type === 'passport';
}

/** The documents whose scans the joining pack holds, in the order of their types, so the current passport is first. */
export function selectPackDocuments(documents) {
  const packDocuments = documents
    .filter((document) => document.status === 'verified' && document.fileKeys.length > 0 && isRetained(document))
    .sort((first, second) => Boolean(first.archivedAt) - Boolean(second.archivedAt));
  return groupByType(packDocuments).flatMap(({ items }) => items);
}

export function listRetainedFileKeys(documents) {
  return documents.filter(isRetained).flatMap(({ fileKeys }) => fileKeys);
}

export function isScanStored(document, storedKeys) {
  return document.fileKeys.every((fileKey) => storedKeys.includes(fileKey));
}

/** The API gives only a document's total size, so its files count as equally large. */
export function estimateFileBytes({ sizeBytes, fileKeys }) {
  return Math.round(sizeBytes / fileKeys.length);
}

/** receivedBytes maps the key of an incomplete file to its size on the phone. */
export function estimateMissingBytes(documents, { storedKeys = [], receivedBytes = {} } = {}) {
  return documents
    .flatMap((document) =>
      document.fileKeys
        .filter((fileKey) => !storedKeys.includes(fileKey))
        .map((fileKey) => Math.max(0, estimateFileBytes(document) - (receivedBytes[fileKey] ?? 0))),
    )
    .reduce((total, byteCount) => total + byteCount, 0);
}
