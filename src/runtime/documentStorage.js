import { createStore } from 'zustand/vanilla';

import { listDrafts, REVIEW_DRAFT_PREFIX } from '../lib/documentDrafts';
import { createScanStore } from '../offline/scanStore';
import { deleteUpload } from '../services/uploads';
import { createUploadDrafts } from './uploadDrafts';

// For work that the next launch or refresh repeats, or that only saves space or bytes.
const ignoreError = () => {};

/** One user's document files and drafts, kept consistent with the outbox and the cached documents. */
export function createDocumentStorage({ device, api, connectivity, directories, cache, drafts, outbox }) {
  const scans = createScanStore({
    api,
    files: device.files,
    connectivity,
    directory: `${directories.downloads}/scans`,
  });
  const uploadDrafts = createUploadDrafts({
    device,
    drafts,
    outbox,
    directory: `${directories.attachments}/documents`,
  });
  const documentIdStore = createStore(() => ({}));
  let unsubscribe;

  function handleOutboxChange({ values }, { values: previousValues }) {
    for (const { id, type, payload, checkpoint } of Object.values(previousValues)) {
      if (type === 'uploadDocument' && !values[id]) {
        uploadDrafts.removeObsoleteDrafts().catch(ignoreError);
        // A cancelled upload would count against the user's quota until it expires.
        if (checkpoint && !documentIdStore.getState()[payload.uploadKey]) {
          deleteUpload(api, checkpoint.uploadId).catch(ignoreError);
        }
      }
    }
  }

  return {
    scans,
    uploadDrafts,
    /** { [uploadKey]: documentId } for the uploads that the server accepted during this launch. */
    documentIdStore,

    start() {
      unsubscribe = outbox.itemStore.subscribe(handleOutboxChange);
      uploadDrafts.removeObsoleteDrafts().then(uploadDrafts.recoverPickedPhotos).catch(ignoreError);
    },

    /** Call it once the result is in the cache, and before the outbox deletes the item's attachments. */
    async handleItemSent({ type, payload, attachments }, result) {
      if (type === 'uploadDocument') {
        await scans.storeUploadedFiles(result, attachments).catch(ignoreError);
        documentIdStore.setState({ [payload.uploadKey]: result.id });
      }
    },

    /** Call it when the cached documents are current. */
    async removeObsoleteData() {
      const documents = cache.getData('documents');
      if (documents) {
        const reviewDraftNames = documents
          .filter(({ status }) => status === 'review_needed')
          .map(({ id }) => REVIEW_DRAFT_PREFIX + id);
        const obsoleteNames = listDrafts(drafts.store.getState().values, REVIEW_DRAFT_PREFIX)
          .map(([name]) => name)
          .filter((name) => !reviewDraftNames.includes(name));
        await Promise.allSettled([scans.removeObsoleteFiles(documents), ...obsoleteNames.map(drafts.remove)]);
      }
    },

    async close() {
      unsubscribe?.();
      await Promise.all([scans.close(), uploadDrafts.close()]);
    },
  };
}
