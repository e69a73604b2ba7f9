export const UPLOAD_DRAFT_PREFIX = 'documentUpload-';
export const REVIEW_DRAFT_PREFIX = 'documentReview-';

/** target is the parameters of the AddDocument route. uploadKey names a refused upload to correct. */
export function getUploadDraftName({ uploadKey, replacesId, type }) {
  return UPLOAD_DRAFT_PREFIX + (uploadKey ?? replacesId ?? type ?? 'new');
}

/** Returns the drafts whose name has the prefix, as [name, draft]. */
export function listDrafts(draftsByName, prefix) {
  return Object.entries(draftsByName).filter(([name]) => name.startsWith(prefix));
}

export function findUploadItem(items, uploadKey) {
  return items.find(({ type, payload }) => type === 'uploadDocument' && payload.uploadKey === uploadKey);
}

export function createUploadDraft(target, items) {
  const item = findUploadItem(items, target.uploadKey);
  const { type = null, title = '', note = '', replacesId = null } = item?.payload ?? target;
  return { target, type, title, note, replacesId, pages: item?.attachments ?? [], isAwaitingPicker: false };
}

export function isUploadDraftEmpty({ title, note, pages, isAwaitingPicker }) {
  return pages.length === 0 && !title.trim() && !note.trim() && !isAwaitingPicker;
}

/** True once the draft is in the outbox, or the refused upload that it corrects is gone or being sent again. */
export function isUploadDraftObsolete({ target, pages }, items) {
  if (target.uploadKey) {
    return findUploadItem(items, target.uploadKey)?.status !== 'refused';
  }
  return items.some(({ attachments }) => attachments.some(({ path }) => path === pages[0]?.path));
}
