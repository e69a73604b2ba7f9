import { createStore } from 'zustand/vanilla';

import { calculateBackoffMs } from '../lib/backoff';

const PROBE_BACKOFF = { baseMs: 3000, maxMs: 60_000 };

/**
 * Online means that the last request was answered by our API. While offline and in the foreground, sendPing is
 * called with backoff; the API client reports its outcome, like any other, through setOnline.
 */
export function createConnectivity({ network, appState, sendPing }) {
  const store = createStore(() => ({ isOnline: true }));
  let failureCount = 0;
  let probeTimer;
  let subscriptions = [];

  function probe() {
    return sendPing().catch(() => {});
  }

  function probeIfOffline() {
    failureCount = 0;
    return store.getState().isOnline ? Promise.resolve() : probe();
  }

  function setOnline(isOnline) {
    clearTimeout(probeTimer);
    failureCount = isOnline ? 0 : failureCount + 1;
    if (!isOnline && subscriptions.length > 0 && appState.isForeground()) {
      probeTimer = setTimeout(probe, calculateBackoffMs(failureCount, PROBE_BACKOFF));
    }
    if (isOnline !== store.getState().isOnline) {
      store.setState({ isOnline });
    }
  }

  return {
    store,
    setOnline,
    probeIfOffline,
    isOnline: () => store.getState().isOnline,

    start() {
      subscriptions = [
        network.subscribe((isConnected) => (isConnected ? probeIfOffline() : setOnline(false))),
        appState.subscribe((state) => state === 'active' && probeIfOffline()),
      ];
    },

    stop() {
      subscriptions.forEach((unsubscribe) => unsubscribe());
      subscriptions = [];
      clearTimeout(probeTimer);
    },
  };
}
