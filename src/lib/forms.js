const OPEN_STATUSES = ['assigned', 'draft', 'returned'];
const DRAFT_NAME_PREFIX = 'form-';

/** A status that this version lacks counts as locked. */
export function isFormOpen(form) {
  return OPEN_STATUSES.includes(form.status);
}

export function isFormOverdue(form, today) {
  return isFormOpen(form) && form.dueDate < today;
}

/** staffComment outlasts the status 'returned', which the next draft replaces. */
export function isFormReturned(form) {
  return isFormOpen(form) && (form.status === 'returned' || Boolean(form.staffComment));
}

/** Returns the status that the user sees. */
export function getFormDisplayStatus(form, hasLocalDraft = false) {
  if (form.write?.status === 'refused' && isFormOpen(form)) {
    return 'refused';
  }
  if (isFormReturned(form)) {
    return 'returned';
  }
  if (form.isSubmissionWaiting) {
    return 'waiting';
  }
  return form.status === 'assigned' && hasLocalDraft ? 'draft' : form.status;
}

/**
 * Returns the form with its latest outbox item as write, and with that item's input applied. Input for an earlier
 * revision is ignored, except that of a refused submission while the form is open, which the user has to correct.
 */
export function applyFormWrites(form, sortedItems) {
  const write = sortedItems.filter(({ payload }) => payload.formId === form.id).at(-1);
  if (!write) {
    return form;
  }
  const { revision, answers, signerName, attested, signedAt } = write.payload;
  const isSubmission = write.type === 'submitForm';
  const isRefused = write.status === 'refused';
  if (!isFormOpen(form) || (revision !== form.revision && !(isSubmission && isRefused))) {
    return { ...form, write };
  }
  const isSubmissionWaiting = isSubmission && !isRefused;
  return {
    ...form,
    write,
    answers,
    signerName,
    attested: attested && revision === form.revision,
    isSubmissionWaiting,
    ...(isSubmissionWaiting ? { status: 'submitted', signedAt, submittedAt: null } : { status: 'draft' }),
  };
}

/** A reply can be replayed long after the write, so it replaces only the revision that the write was based on. */
export function applyFormReply(forms, repliedForm, { revision }) {
  return forms.map((form) => (form.id === repliedForm.id && form.revision === revision ? repliedForm : form));
}

/** Returns the open forms, earliest due first, and the sent forms, latest sent first. */
export function groupForms(forms) {
  const getSentTime = (form) => Date.parse(form.submittedAt ?? form.signedAt) || 0;
  return {
    openForms: forms.filter(isFormOpen).sort((first, second) => first.dueDate.localeCompare(second.dueDate)),
    sentForms: forms
      .filter((form) => !isFormOpen(form))
      .sort((first, second) => getSentTime(second) - getSentTime(first)),
  };
}

export function getFormDraftName(formId) {
  return DRAFT_NAME_PREFIX + formId;
}

/** A local draft is { revision, input, savedAt }. */
export function isDraftCurrent(draft, form) {
  return isFormOpen(form) && draft?.revision === form.revision;
}

/** Returns the names of the local drafts whose form has been deleted or has moved to a later revision. */
export function findStaleDraftNames(draftsByName, forms) {
  const revisionsByName = new Map(forms.map(({ id, revision }) => [getFormDraftName(id), revision]));
  return Object.keys(draftsByName).filter(
    (name) =>
      name.startsWith(DRAFT_NAME_PREFIX) && draftsByName[name].revision < (revisionsByName.get(name) ?? Infinity),
  );
}
