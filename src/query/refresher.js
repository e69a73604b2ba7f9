import { createStore } from 'zustand/vanilla';

import { calculateBackoffMs } from '../lib/backoff';
import { fetchCurrentUser } from '../services/session';

const RETRY_BACKOFF = { baseMs: 5000, maxMs: 300_000 };

/** Asks /me, then passes the answer to reconcile. Calls made during a refresh share one further refresh. */
export function createRefresher({ api, reconcile, isOnline }) {
  const store = createStore(() => ({ hasServerError: false }));
  let lastCurrentUser = null;
  let currentUserRequest = null;
  let activeRefresh = null;
  let queuedRefresh = null;
  let failureCount = 0;
  let retryTimer;
  let isClosed = false;

  function requestCurrentUser() {
    currentUserRequest ??= fetchCurrentUser(api)
      .then((currentUser) => {
        lastCurrentUser = currentUser;
        return currentUser;
      })
      .finally(() => {
        currentUserRequest = null;
      });
    return currentUserRequest;
  }

  async function runRefresh() {
    clearTimeout(retryTimer);
    try {
      const currentUser = await requestCurrentUser();
      if (!isClosed) {
        await reconcile(currentUser);
      }
      failureCount = 0;
      store.setState({ hasServerError: false });
      return true;
    } catch (error) {
      store.setState({ hasServerError: Boolean(error.status) && !error.isUnreachable });
      // Offline, the reconnection starts the next refresh.
      if (!isClosed && isOnline()) {
        failureCount += 1;
        retryTimer = setTimeout(refresh, calculateBackoffMs(failureCount, RETRY_BACKOFF));
      }
      return false;
    }
  }

  /** Resolves with whether everything is now current. Never rejects. */
  function refresh() {
    if (isClosed) {
      return Promise.resolve(false);
    }
    if (activeRefresh) {
      queuedRefresh ??= activeRefresh.then(() => {
        queuedRefresh = null;
        return refresh();
      });
      return queuedRefresh;
    }
    activeRefresh = runRefresh().finally(() => {
      activeRefresh = null;
    });
    return activeRefresh;
  }

  return {
    /** { hasServerError }: the API answered the last refresh with an error, so the cache may be stale. */
    store,
    refresh,
    getVersions: async () => (lastCurrentUser ?? (await requestCurrentUser())).resourceVersions,

    /** Refreshes unless the last answer of /me had this digest. */
    async refreshUnlessCurrent(digest) {
      await activeRefresh;
      if (lastCurrentUser?.digest !== digest) {
        await refresh();
      }
    },

    close() {
      isClosed = true;
      clearTimeout(retryTimer);
    },
  };
}
