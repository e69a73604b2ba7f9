import { useStore } from 'zustand';

import { useAppContext } from './useAppContext';

/** Returns { status, scope, endReason, requestCode, signIn, signOut }. */
export function useSession() {
  const { store, requestCode, signIn, signOut } = useAppContext().session;
  return { ...useStore(store), requestCode, signIn, signOut };
}
