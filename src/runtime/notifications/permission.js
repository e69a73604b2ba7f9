import { createStore } from 'zustand/vanilla';

/** The store holds { status: 'granted' | 'denied' | 'undetermined' }, which the phone's settings can also change. */
export function createNotificationPermission({ notifications, appState }) {
  const store = createStore(() => ({ status: 'undetermined' }));
  let unsubscribe;

  async function updateStatus(statusPromise) {
    try {
      store.setState({ status: await statusPromise });
    } catch (error) {
      console.warn(`The notification permission was not read: ${error.message}`);
    }
    return store.getState().status;
  }

  return {
    store,
    /** Shows the system's prompt if it can still be shown, and resolves with the status. */
    request: () => updateStatus(notifications.requestPermission()),

    start() {
      unsubscribe = appState.subscribe((state) => state === 'active' && updateStatus(notifications.getPermission()));
      return updateStatus(notifications.getPermission());
    },
    stop: () => unsubscribe?.(),
  };
}
