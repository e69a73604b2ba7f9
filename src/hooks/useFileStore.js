import { useStore } from 'zustand';

import { useUserScope } from './useAppContext';

/**
 * Unsent input, kept across restarts and an ended session: get(name), set(name, value) and remove(name).
 * Sign-out asks before it deletes a draft, so remove each one once its content is in the outbox.
 */
export function useDrafts() {
  return useUserScope().drafts;
}

export function useDraft(name) {
  return useStore(useDrafts().store, ({ values }) => values[name]);
}

/** Returns [value, setValue] for a choice that is stored per user and never leaves the phone. */
export function usePreference(name, defaultValue) {
  const { preferences } = useUserScope();
  const value = useStore(preferences.store, ({ values }) => values[name]);
  return [value ?? defaultValue, (newValue) => preferences.set(name, newValue)];
}
