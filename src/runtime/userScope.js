import { createStore } from 'zustand/vanilla';

import { createFileStore } from '../offline/fileStore';
import { createOutbox } from '../offline/outbox';
import { getUserDirectories } from '../offline/userDirectories';
import { WRITES } from '../offline/writes';
import { createCacheStorage } from '../query/cacheStorage';
import { createRefresher } from '../query/refresher';
import { createResourceCache } from '../query/resourceCache';
import { createEventSocket } from '../realtime/eventSocket';
import { createDocumentStorage } from './documentStorage';

/**
 * Everything that belongs to one signed-in user. Its API client holds that user's token alone, and a sign-out discards
 * the whole scope, so no request, reply or file can cross to the next user.
 * account is { user, lastUpdatedAt }; saveAccount stores it.
 */
export function createUserScope({ device, apiUrl, api, credentials, connectivity, account, saveAccount }) {
  const { files, appState, keyValueStore } = device;
  const { isOnline } = connectivity;
  const userId = account.user.id;
  const directories = getUserDirectories(userId);
  const accountStore = createStore(() => account);
  let subscriptions = [];

  const refresher = createRefresher({ api, isOnline, reconcile });
  const { refresh, getVersions } = refresher;
  const cache = createResourceCache({ api, getVersions, storage: createCacheStorage({ keyValueStore, userId }) });
  const drafts = createFileStore({ files, directory: directories.drafts });
  const preferences = createFileStore({ files, directory: directories.preferences });
  const outbox = createOutbox({
    api,
    files,
    directory: directories.outbox,
    createId: device.createId,
    writes: WRITES,
    isOnline,
    onItemSent: applyWriteResult,
  });
  const documentStorage = createDocumentStorage({ device, api, connectivity, directories, cache, drafts, outbox });
  const socket = createEventSocket({
    apiUrl,
    createWebSocket: device.network.createWebSocket,
    getToken: credentials.getToken,
    onReady: refresher.refreshUnlessCurrent,
    onChange: refresh,
  });

  async function reconcile({ resourceVersions, digest: _digest, ...user }) {
    if (JSON.stringify(user) !== JSON.stringify(accountStore.getState().user)) {
      accountStore.setState({ user });
    }
    await cache.reconcile({ featureFlags: user.featureFlags, resourceVersions });
    await documentStorage.removeObsoleteData();
    accountStore.setState({ lastUpdatedAt: Date.now() });
    // The older token stays valid, so a failure only postpones the renewal to the next refresh.
    await credentials.renewIfOld(api).catch(() => {});
  }

  async function applyWriteResult(item, result) {
    const { resource, applyResult } = WRITES[item.type];
    if (resource) {
      await cache.updateData(resource, (data) => applyResult(data, result, item.payload));
      await documentStorage.handleItemSent(item, result);
      refresh();
    }
  }

  /** Resolves when the outbox is idle and the cache is current, as far as the connection allows. */
  function synchronize() {
    return Promise.all([refresh(), outbox.sendPendingItems()]);
  }

  function updateSocket() {
    if (appState.isForeground() && isOnline()) {
      socket.open();
    } else {
      socket.close();
    }
  }

  function handleAvailabilityChange() {
    updateSocket();
    if (appState.isForeground() && isOnline()) {
      synchronize();
    }
  }

  async function handleAppStateChange(state) {
    if (state !== 'inactive') {
      handleAvailabilityChange();
    }
    if (state === 'active') {
      await Promise.allSettled([outbox, drafts, preferences].map((fileStore) => fileStore.reloadDamagedValues()));
      outbox.sendPendingItems();
    }
  }

  return {
    userId,
    directories,
    api,
    accountStore,
    cache,
    outbox,
    drafts,
    preferences,
    documentStorage,
    refreshStore: refresher.store,
    refresh,
    synchronize,

    /** Reads from disk only. */
    load: () =>
      Promise.all([cache.load(), outbox.load(), drafts.load(), preferences.load(), documentStorage.scans.load()]),

    start() {
      subscriptions = [
        accountStore.subscribe(saveAccount),
        connectivity.store.subscribe(handleAvailabilityChange),
        appState.subscribe(handleAppStateChange),
      ];
      documentStorage.start();
      handleAvailabilityChange();
    },

    async close() {
      subscriptions.forEach((unsubscribe) => unsubscribe());
      credentials.close();
      socket.close();
      refresher.close();
      cache.close();
      await Promise.all([documentStorage.close(), outbox.close(), drafts.close(), preferences.close()]);
    },
  };
}
