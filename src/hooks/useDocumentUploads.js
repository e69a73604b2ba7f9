import { useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';

import {
  createUploadDraft,
  findUploadItem,
  getUploadDraftName,
  listDrafts,
  UPLOAD_DRAFT_PREFIX,
} from '../lib/documentDrafts';
import { fetchDocument } from '../services/documents';
import { useUserScope } from './useAppContext';
import { useIsOnline } from './useConnection';
import { useDraft, useDrafts } from './useFileStore';
import { useOutboxItems } from './useOutbox';

const POLL_INTERVAL_MS = 2000;

/** Returns [draft, uploadDrafts] for the parameters of the AddDocument route. See runtime/uploadDrafts.js. */
export function useUploadDraft(target) {
  const items = useOutboxItems('uploadDocument');
  const storedDraft = useDraft(getUploadDraftName(target));
  return [storedDraft ?? createUploadDraft(target, items), useUserScope().documentStorage.uploadDrafts];
}

/** Returns the uploads that have not reached the server, as { id, type, item } or { id, type, draft }. */
export function useUnsentUploads() {
  const items = useOutboxItems('uploadDocument');
  const draftsByName = useStore(useDrafts().store, ({ values }) => values);
  return [
    ...listDrafts(draftsByName, UPLOAD_DRAFT_PREFIX)
      .filter(([, draft]) => !draft.target.uploadKey)
      .map(([id, draft]) => ({ id, type: draft.type, draft })),
    ...items.map((item) => ({ id: item.id, type: item.payload.type, item })),
  ];
}

/** Returns the upload's outbox item while it is unsent, and the id of its document once the server has accepted it. */
export function useUpload(uploadKey) {
  const item = findUploadItem(useOutboxItems('uploadDocument'), uploadKey);
  const documentId = useStore(useUserScope().documentStorage.documentIdStore, (ids) => ids[uploadKey]);
  return { item, documentId };
}

/** Polls an extracting document, so that its result arrives without the socket. Screens share one poll. */
export function useExtractionPolling(document) {
  const { api, refresh } = useUserScope();
  const isOnline = useIsOnline();

  useQuery({
    queryKey: ['extraction', document?.id],
    async queryFn({ signal }) {
      const { status } = await fetchDocument(api, document.id, { signal });
      if (status !== 'extracting') {
        await refresh();
      }
      return status;
    },
    enabled: isOnline && document?.status === 'extracting',
    refetchInterval: POLL_INTERVAL_MS,
    gcTime: 0,
  });
}
