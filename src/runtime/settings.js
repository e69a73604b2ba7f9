import { createStore } from 'zustand/vanilla';

import { createStoredValue } from './storedValue';

const DEFAULT_SETTINGS = {
  // 'system', or a key of LANGUAGES
  language: 'system',
  // 'system', 'light' or 'dark'
  appearance: 'system',
  notifiesNotices: true,
  notifiesStatusChanges: true,
  notifiesExpiry: true,
};

/** The settings of this phone. They hold no personal data and outlive a sign-out. */
export function createSettings({ keyValueStore }) {
  const storedSettings = createStoredValue(keyValueStore, 'settings');
  const store = createStore(() => DEFAULT_SETTINGS);

  return {
    store,
    /** Unreadable settings leave the defaults. */
    async load() {
      store.setState((await storedSettings.read().catch(() => null)) ?? {});
    },
    update(changes) {
      store.setState(changes);
      return storedSettings.write(store.getState());
    },
  };
}
