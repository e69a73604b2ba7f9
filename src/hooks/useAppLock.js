import { useEffect } from 'react';
import { useStore } from 'zustand';

import { clearMemoryOnlyResources, refetchShownMemoryOnlyResources } from '../query/memoryOnlyResources';
import { useAppContext, useUserScope } from './useAppContext';

/** Returns { isLocked, isCovered, unlock }. */
export function useAppLock() {
  const { store, unlock } = useAppContext().appLock;
  return { ...useStore(store), unlock };
}

/** Hides the content in the app switcher, and keeps payslips out of memory while the app is locked. */
export function useContentProtection() {
  const { appLock, device } = useAppContext();
  const { queryClient } = useUserScope().cache;

  useEffect(() => device.security.protectAppSwitcher(), [device]);

  useEffect(
    () =>
      appLock.store.subscribe(({ isLocked }, { isLocked: wasLocked }) => {
        if (isLocked && !wasLocked) {
          clearMemoryOnlyResources(queryClient);
        } else if (wasLocked && !isLocked) {
          refetchShownMemoryOnlyResources(queryClient);
        }
      }),
    [appLock, queryClient],
  );
}
