import { useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';

import { REVIEW_DRAFT_PREFIX } from '../lib/documentDrafts';
import { getExtractedValues, normalizeReviewValues } from '../lib/documentReview';
import { useAction } from './useAction';
import { useDrafts } from './useFileStore';
import { useOutbox } from './useOutbox';

/** The review form of a document. It starts from the draft, else a refused confirmation, else what was read. */
export function useDocumentReview(document, { onConfirmed }) {
  const drafts = useDrafts();
  const outbox = useOutbox();
  const draftName = REVIEW_DRAFT_PREFIX + document.id;
  const [baseValues] = useState(() => ({ ...getExtractedValues(document), ...document.write?.payload.values }));
  const [draftError, setDraftError] = useState(null);
  const form = useForm({ defaultValues: { ...baseValues, ...drafts.get(draftName) }, mode: 'onChange' });
  const { subscribe } = form;

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback({ values }) {
          const isChanged = Object.keys(baseValues).some((name) => values[name] !== baseValues[name]);
          const saving = isChanged ? drafts.set(draftName, { ...values }) : drafts.remove(draftName);
          saving.then(() => setDraftError(null), setDraftError);
        },
      }),
    [subscribe, drafts, draftName, baseValues],
  );

  const confirmation = useAction(async () => {
    if (!(await form.trigger(undefined, { shouldFocus: true }))) {
      return false;
    }
    const values = normalizeReviewValues(form.getValues());
    await outbox.enqueue('confirmDocument', {
      documentId: document.id,
      type: document.type,
      title: values.title,
      values,
    });
    await drafts.remove(draftName);
    onConfirmed();
  });

  return { form, confirmation, error: confirmation.error ?? draftError };
}
