import { useCallback, useEffect, useRef, useState } from 'react';
import { useForm } from 'react-hook-form';

import { getFormDraftName, isDraftCurrent, isFormOpen } from '../lib/forms';
import { convertFieldErrors, convertInputToValues, convertValuesToInput } from '../lib/formValues';
import { useDrafts } from './useFileStore';
import { useOutbox } from './useOutbox';

/**
 * The input of one revision of a form from useForms; remount the caller when the revision or the lock changes.
 * Each change goes to the local draft. saveDraft and submit are for useAction, and submit calls onInvalid when blocked.
 */
export function useFormEditor(form) {
  const drafts = useDrafts();
  const outbox = useOutbox();
  const { id: formId, revision } = form;
  const { title, fields } = form.template;
  const draftName = getFormDraftName(formId);
  const isOpen = isFormOpen(form);
  const refusal = isOpen ? form.write?.refusal : null;

  const [defaultValues] = useState(() => {
    const draft = drafts.get(draftName);
    return convertInputToValues(fields, isDraftCurrent(draft, form) ? draft.input : form);
  });
  const { control, getValues, handleSubmit, setError, subscribe } = useForm({ defaultValues, mode: 'onChange' });
  // The input that the server or the outbox holds. A local draft exists only while the values differ from it.
  const sentInputRef = useRef(null);
  sentInputRef.current ??= convertValuesToInput(fields, convertInputToValues(fields, form));
  const [hasStorageError, setHasStorageError] = useState(false);

  const storeLocalDraft = useCallback(
    async (values) => {
      const input = convertValuesToInput(fields, values);
      const isUnchanged = JSON.stringify(input) === JSON.stringify(sentInputRef.current);
      try {
        await (isUnchanged
          ? drafts.remove(draftName)
          : drafts.set(draftName, { revision, input, savedAt: Date.now() }));
        setHasStorageError(false);
      } catch {
        setHasStorageError(true);
      }
    },
    [drafts, draftName, fields, revision],
  );

  useEffect(() => {
    if (isOpen) {
      return subscribe({ formState: { values: true }, callback: ({ values }) => storeLocalDraft(values) });
    }
  }, [isOpen, subscribe, storeLocalDraft]);

  useEffect(() => {
    convertFieldErrors(fields, refusal?.fields).forEach(({ name, code }, index) =>
      setError(name, { type: code }, { shouldFocus: index === 0 }),
    );
  }, [fields, refusal, setError]);

  async function enqueueInput(type, extraPayload) {
    const input = convertValuesToInput(fields, getValues());
    await outbox.enqueue(type, { formId, title, revision, ...input, ...extraPayload });
    sentInputRef.current = input;
    await storeLocalDraft(getValues());
  }

  async function submit(onInvalid) {
    let isValid = false;
    await handleSubmit(() => {
      isValid = true;
      return enqueueInput('submitForm', { signedAt: new Date().toISOString() });
    }, onInvalid)();
    return isValid;
  }

  return { control, hasStorageError, saveDraft: () => enqueueInput('saveFormDraft'), submit };
}
