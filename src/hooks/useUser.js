import { useStore } from 'zustand';

import { useUserScope } from './useAppContext';

export function useUser() {
  return useStore(useUserScope().accountStore, ({ user }) => user);
}

/** A flag of null is held by everyone. */
export function useFlag(flag) {
  return useStore(useUserScope().accountStore, ({ user }) => flag === null || user.featureFlags.includes(flag));
}
