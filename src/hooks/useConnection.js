import { useStore } from 'zustand';

import { useAppContext, useUserScope } from './useAppContext';

export function useIsOnline() {
  return useStore(useAppContext().connectivity.store, ({ isOnline }) => isOnline);
}

/** The timestamp of the last complete refresh, or null before the first. */
export function useLastUpdatedAt() {
  return useStore(useUserScope().accountStore, ({ lastUpdatedAt }) => lastUpdatedAt);
}

/** True while the API answers the refresh with an error. */
export function useHasRefreshFailed() {
  return useStore(useUserScope().refreshStore, ({ hasServerError }) => hasServerError);
}

/** Returns a function that probes the connection now, and sends what is waiting without regard to backoff. */
export function useReconnect() {
  const { connectivity } = useAppContext();
  const { outbox } = useUserScope();
  return async () => {
    await connectivity.probeIfOffline();
    outbox.retryNow();
    return connectivity.isOnline();
  };
}
