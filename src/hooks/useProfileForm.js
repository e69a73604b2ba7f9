import { useEffect, useRef, useState } from 'react';
import { useForm } from 'react-hook-form';

import { flattenProfileFields, selectChangedFields } from '../lib/profile';
import { useAction } from './useAction';
import { useDrafts } from './useFileStore';
import { useOutbox } from './useOutbox';
import { PROFILE_DRAFT_NAME } from './useProfile';

/** profile is the data of useProfile. With includesRejection, the form starts from the values that staff rejected. */
export function useProfileForm({ profile, includesRejection, onDone }) {
  const drafts = useDrafts();
  const outbox = useOutbox();
  // Fixed when the form opens: a field that the office changes meanwhile must not be sent back with its old value.
  const [{ baseValues, storedValues }] = useState(() => ({
    baseValues: profile.proposedValues,
    storedValues: { ...profile.proposedValues, ...profile.refusedEdits },
  }));
  const form = useForm({
    defaultValues: {
      ...baseValues,
      ...(includesRejection && flattenProfileFields(profile.rejection?.changes)),
      ...profile.refusedEdits,
      ...drafts.get(PROFILE_DRAFT_NAME),
    },
  });
  const [hasDraftFailed, setHasDraftFailed] = useState(false);
  const isClosedRef = useRef(false);
  const { subscribe } = form;

  useEffect(() => {
    function saveDraft({ values }) {
      // react-hook-form also calls this when a submission ends, which must not bring the removed draft back.
      if (isClosedRef.current) {
        return;
      }
      const changes = selectChangedFields(values, storedValues);
      const write =
        Object.keys(changes).length > 0 ? drafts.set(PROFILE_DRAFT_NAME, changes) : drafts.remove(PROFILE_DRAFT_NAME);
      write.then(
        () => setHasDraftFailed(false),
        () => setHasDraftFailed(true),
      );
    }
    return subscribe({ formState: { values: true }, callback: saveDraft });
  }, [subscribe, drafts, storedValues]);

  async function closeForm(edits) {
    if (Object.keys(edits).length > 0) {
      await outbox.enqueue('editProfile', { edits });
    } else {
      await Promise.all(profile.refusedItems.map(({ id }) => outbox.discard(id)));
    }
    isClosedRef.current = true;
    await drafts.remove(PROFILE_DRAFT_NAME);
    onDone();
  }

  const submission = useAction((values) => closeForm(selectChangedFields(values, baseValues)));
  const discarding = useAction(() => closeForm({}));

  return {
    form,
    baseValues,
    hasDraftFailed,
    isPending: submission.isPending,
    error: submission.error ?? discarding.error,
    submit: form.handleSubmit((values) => submission.run(values)),
    discard: discarding.run,
  };
}
