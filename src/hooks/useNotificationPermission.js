import { useStore } from 'zustand';

import { useAppContext } from './useAppContext';

/** Returns { status: 'granted' | 'denied' | 'undetermined', request }. request resolves with the new status. */
export function useNotificationPermission() {
  const { store, request } = useAppContext().notificationPermission;
  return { status: useStore(store, ({ status }) => status), request };
}
