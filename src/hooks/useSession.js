import { useStore } from 'zustand';

import { useAppContext } from './useAppContext';

/** Returns { status, scope, endReason, restore, requestCode, signIn, signOut }. */
export function useSession() {
  const { store, restore, requestCode, signIn, signOut } = useAppContext().session;
  return { ...useStore(store), restore, requestCode, signIn, signOut };
}
