import { useQuery } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';
import { useStore } from 'zustand';

import { MINUTE_MS } from '../lib/dates';
import { applyFormWrites, findStaleDraftNames, getFormDraftName, isDraftCurrent } from '../lib/forms';
import { isSignatureImage } from '../lib/signatures';
import { fetchSignatureImage } from '../services/forms';
import { useUserScope } from './useAppContext';
import { useIsOnline } from './useConnection';
import { useDrafts } from './useFileStore';
import { useOutboxItems } from './useOutbox';
import { useResource } from './useResource';

/** data is the forms, with the drafts and submissions in the outbox applied. */
export function useForms() {
  const query = useResource('forms');
  const items = useOutboxItems('saveFormDraft', 'submitForm');
  const drafts = useDrafts();
  const forms = query.data;

  useEffect(() => {
    const staleNames = forms ? findStaleDraftNames(drafts.store.getState().values, forms) : [];
    // A stale draft is never shown, so a failed removal can wait for the next attempt.
    staleNames.forEach((name) => drafts.remove(name).catch(() => {}));
  }, [drafts, forms]);

  const data = useMemo(() => forms?.map((form) => applyFormWrites(form, items)), [forms, items]);
  return { ...query, data };
}

/** Returns when the form's local draft was saved, or null. Rounded to the minute, so a keystroke causes no render. */
export function useLocalDraftTime(form) {
  return useStore(useDrafts().store, ({ values }) => {
    const draft = values[getFormDraftName(form.id)];
    return isDraftCurrent(draft, form) ? draft.savedAt - (draft.savedAt % MINUTE_MS) : null;
  });
}

/** answer is a data URL or the server's marker. Returns a data URL, held in memory only, or undefined until loaded. */
export function useSignatureImage({ formId, fieldKey, answer }) {
  const { api } = useUserScope();
  const isOnline = useIsOnline();
  const isStored = Boolean(answer) && !isSignatureImage(answer);
  const { data } = useQuery({
    queryKey: ['signature', formId, fieldKey, isStored ? answer : null],
    queryFn: ({ signal }) => fetchSignatureImage(api, { formId, fieldKey }, { signal }),
    enabled: isStored && isOnline,
  });
  return isStored ? data : answer;
}
