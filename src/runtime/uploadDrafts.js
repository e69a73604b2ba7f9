import {
  createUploadDraft,
  getUploadDraftName,
  isUploadDraftEmpty,
  isUploadDraftObsolete,
  listDrafts,
  UPLOAD_DRAFT_PREFIX,
} from '../lib/documentDrafts';
import { checkCapacity, FileError, MAX_PAGE_COUNT } from '../lib/documentFiles';
import { createTaskQueue } from '../lib/taskQueue';
import { createPageImporter } from './pageImport';

/**
 * Uploads that the user is still putting together, and their files in directory. A file lives as long as a draft or
 * an outbox item names it. target is the parameters of the AddDocument route.
 */
export function createUploadDrafts({ device, drafts, outbox, directory }) {
  const { media, files, createId } = device;
  const importer = createPageImporter({ media, files, createId, directory });
  const queue = createTaskQueue(`upload drafts in directory=${directory}`);

  const getDraft = (target) => drafts.get(getUploadDraftName(target)) ?? createUploadDraft(target, outbox.getItems());
  const getAllDrafts = () => listDrafts(drafts.store.getState().values, UPLOAD_DRAFT_PREFIX).map(([, draft]) => draft);
  const removeDraft = (target) => drafts.remove(getUploadDraftName(target));

  function writeDraft(target, changes) {
    const draft = { ...getDraft(target), ...changes };
    // An emptied correction differs from the refused upload that it would fall back to.
    const isEmpty = isUploadDraftEmpty(draft) && !target.uploadKey;
    return isEmpty ? removeDraft(target) : drafts.set(getUploadDraftName(target), draft);
  }

  async function removeUnusedFiles() {
    // An entry that could not be read at this launch may name any of the files.
    if ([drafts.store, outbox.itemStore].some((store) => store.getState().damagedNames.length > 0)) {
      return;
    }
    const usedPaths = [
      ...getAllDrafts().flatMap(({ pages }) => pages),
      ...outbox.getItems().flatMap(({ attachments }) => attachments),
    ].map(({ path }) => path);
    const paths = (await files.list(directory)).map((name) => `${directory}/${name}`);
    await Promise.all(paths.filter((path) => !usedPaths.includes(path)).map((path) => files.remove(path)));
  }

  const runWithCleanUp = (task) => queue.run(() => task().finally(removeUnusedFiles));

  function appendPage(target, importPage) {
    return runWithCleanUp(async () => {
      const { pages } = getDraft(target);
      if (pages.length >= MAX_PAGE_COUNT) {
        throw new FileError('too_many_files');
      }
      await writeDraft(target, { pages: [...pages, await importPage()] });
    });
  }

  /** Adds every file that can be added, then rejects with the first failure. Resolves with the count of files. */
  async function addPickedFiles(target, pickFiles, importPage) {
    let pickedFiles = [];
    try {
      pickedFiles = await pickFiles();
      const results = await Promise.allSettled(pickedFiles.map((file) => appendPage(target, () => importPage(file))));
      const failure = results.find(({ status }) => status === 'rejected');
      if (failure) {
        throw failure.reason;
      }
      return pickedFiles.length;
    } finally {
      await Promise.all(pickedFiles.map(({ uri }) => media.deleteTemporaryFile(uri)));
      await queue.run(() => writeDraft(target, { isAwaitingPicker: false }));
    }
  }

  return {
    /** values is the form's { type, title, note }. */
    saveValues: (target, values) => queue.run(() => writeDraft(target, values)),

    updatePages: (target, update) =>
      runWithCleanUp(() => writeDraft(target, { pages: update(getDraft(target).pages) })),

    discard: (target) => runWithCleanUp(() => removeDraft(target)),

    /** source is 'camera', 'photos' or 'pdf'. The draft is stored first: Android may kill the app behind a picker. */
    async pickPages(target, source, values) {
      const { pages } = getDraft(target);
      checkCapacity(pages, source);
      await queue.run(() => writeDraft(target, { ...values, isAwaitingPicker: true }));
      if (source === 'pdf') {
        return addPickedFiles(target, media.pickPdf, importer.importPdf);
      }
      const pickFiles = source === 'camera' ? media.takePhoto : () => media.pickPhotos(MAX_PAGE_COUNT - pages.length);
      return addPickedFiles(target, pickFiles, importer.importImage);
    },

    /** Adds what a picker returned while the app was not running. */
    recoverPickedPhotos: () =>
      Promise.allSettled(
        getAllDrafts()
          .filter(({ isAwaitingPicker }) => isAwaitingPicker)
          .map(({ target }) => addPickedFiles(target, media.getPendingPhotos, importer.importImage)),
      ),

    /** Moves the draft into the outbox, and resolves with its uploadKey. */
    submit: (target, { isHeld, ...fields }) =>
      runWithCleanUp(async () => {
        const uploadKey = target.uploadKey ?? createId();
        await outbox.enqueue(
          'uploadDocument',
          { uploadKey, ...fields },
          { attachments: getDraft(target).pages, isHeld },
        );
        await removeDraft(target);
        return uploadKey;
      }),

    removeObsoleteDrafts: () =>
      runWithCleanUp(async () => {
        const obsoleteDrafts = getAllDrafts().filter((draft) => isUploadDraftObsolete(draft, outbox.getItems()));
        await Promise.all(obsoleteDrafts.map(({ target }) => removeDraft(target)));
      }),

    close: queue.close,
  };
}
