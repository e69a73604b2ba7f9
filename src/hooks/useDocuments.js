import { useMemo } from 'react';

import { applyDocumentWrites } from '../lib/documents';
import { useOutboxItems } from './useOutbox';
import { useResource } from './useResource';

/** data is the user's documents, with the writes that wait in the outbox applied. */
export function useDocuments() {
  const query = useResource('documents');
  const items = useOutboxItems('confirmDocument', 'archiveDocument', 'deleteDocument');
  const data = useMemo(() => query.data && applyDocumentWrites(query.data, items), [query.data, items]);
  return { ...query, data };
}

/** Returns { query, document }. document is undefined while loading, and if it does not exist. */
export function useDocument(documentId) {
  const query = useDocuments();
  return { query, document: query.data?.find(({ id }) => id === documentId) };
}
