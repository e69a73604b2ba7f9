import { useStore } from 'zustand';

import { useAppContext } from './useAppContext';
import { useAppLock } from './useAppLock';

/** Returns { target, clearTarget }. target is the screen of a tapped notification, and null until the app is unlocked. */
export function useNotificationTarget() {
  const { tapStore, clearTarget } = useAppContext().notifier;
  const { target } = useStore(tapStore);
  const { isLocked, isCovered } = useAppLock();
  return { target: isLocked || isCovered ? null : target, clearTarget };
}
