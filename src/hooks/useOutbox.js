import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { sortItems } from '../offline/outboxItems';
import { useUserScope } from './useAppContext';

/** Returns the outbox, for its actions: enqueue, hold, resume, discard and retryNow. */
export function useOutbox() {
  return useUserScope().outbox;
}

/** Returns the items of the given types, or of every type, oldest first. */
export function useOutboxItems(...types) {
  return useStore(
    useOutbox().itemStore,
    useShallow(({ values }) => sortItems(values).filter(({ type }) => types.length === 0 || types.includes(type))),
  );
}

export function useDamagedItemNames() {
  return useStore(useOutbox().itemStore, ({ damagedNames }) => damagedNames);
}

/** Returns the bytes sent so far, or undefined unless the item is being sent now. */
export function useSentBytes(itemId) {
  return useStore(useOutbox().progressStore, (progress) => progress[itemId]);
}
