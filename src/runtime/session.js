import { createStore } from 'zustand/vanilla';

import { countUnsentItems, getUserDirectories, listStoredUserIds } from '../offline/userDirectories';
import { clearCacheStorage } from '../query/cacheStorage';
import { requestSignInCode, verifySignInCode } from '../services/session';
import { createCredentials } from './credentials';
import { createPendingSignOuts } from './pendingSignOuts';
import { createStoredValue } from './storedValue';
import { createUserScope } from './userScope';

const MISSING_TOKEN_REASON = 'session_expired';

const logStorageFailure = (error) => console.warn(`A storage operation of the session failed: ${error.message}`);

/**
 * Signs in and out. The store holds { status: 'loading' | 'failed' | 'signedOut' | 'signedIn', scope, endReason }.
 * 'failed' means that restore could not read the phone's storage. endReason is the error code with which the server
 * ended the last session.
 */
export function createSession({ device, apiUrl, createApi, connectivity }) {
  const { files, keyValueStore, secureStore } = device;
  const store = createStore(() => ({ status: 'loading', scope: null, endReason: null }));
  const storedAccount = createStoredValue(keyValueStore, 'account');
  // A background refresh can end the session, and the user must still get the reason at the next launch.
  const storedEndReason = createStoredValue(keyValueStore, 'endReason');
  const storedCredential = createStoredValue(secureStore, 'credential');
  const pendingSignOuts = createPendingSignOuts({ secureStore, createApi });
  const anonymousApi = createApi({});
  let cleanUp = Promise.resolve();
  let unsubscribe;

  const saveAccount = (account) => storedAccount.write(account).catch(logStorageFailure);

  async function openScope(account, credential) {
    const expireScope = (reason) => store.getState().scope === scope && closeScope(reason);
    const credentials = createCredentials({
      storedCredential,
      credential,
      onMissing: () => expireScope(MISSING_TOKEN_REASON),
    });
    const api = createApi({ getToken: credentials.getToken, onUnauthorized: ({ code }) => expireScope(code) });
    const scope = createUserScope({ device, apiUrl, api, credentials, connectivity, account, saveAccount });
    await scope.load();
    store.setState({ status: 'signedIn', scope, endReason: null });
    scope.start();
  }

  async function deleteDownloads() {
    const userIds = await listStoredUserIds(files);
    await Promise.all(userIds.map((userId) => files.remove(getUserDirectories(userId).downloads)));
  }

  /**
   * Deletes what the server can send again. Outboxes, drafts and preferences stay. Never rejects: one failure must not
   * keep the rest on the phone, and each launch without a session repeats the deletion.
   */
  function deleteServerData() {
    const deletions = [
      storedAccount.remove(),
      storedCredential.remove(),
      clearCacheStorage(keyValueStore),
      deleteDownloads(),
      device.sharing.removeAllCopies(),
    ];
    return Promise.all(deletions.map((deletion) => deletion.catch(logStorageFailure)));
  }

  /** Never rejects, because the next sign-in awaits it. */
  function closeScope(endReason, { deletesUserFiles = false } = {}) {
    const { scope } = store.getState();
    store.setState({ status: 'signedOut', scope: null, endReason });
    cleanUp = (async () => {
      await scope.close().catch(logStorageFailure);
      await deleteServerData();
      if (deletesUserFiles) {
        await files.remove(scope.directories.root).catch(logStorageFailure);
      }
      if (endReason) {
        await storedEndReason.write(endReason).catch(logStorageFailure);
      }
    })();
    return cleanUp;
  }

  async function openStoredSession() {
    // undefined: the secure store cannot be read while the phone is locked. Each request tries it again.
    const [account, credential, endReason] = await Promise.all([
      storedAccount.read(),
      storedCredential.read().catch(() => undefined),
      storedEndReason.read(),
    ]);
    if (account && credential !== null) {
      await openScope(account, credential);
      await device.sharing.removeExpiredCopies().catch(logStorageFailure);
      return;
    }
    // The iOS keychain survives a reinstall, and Android's keys do not survive a restore: one half is no session.
    await deleteServerData();
    store.setState({ status: 'signedOut', endReason });
  }

  /** Resolves with false, and deletes nothing, if other users have unsent items and confirmDiscard declines. */
  async function deleteOtherUsers(userId, confirmDiscard) {
    const otherUserIds = (await listStoredUserIds(files)).filter((storedUserId) => storedUserId !== userId);
    const unsentCounts = await Promise.all(otherUserIds.map((otherUserId) => countUnsentItems(files, otherUserId)));
    const unsentCount = unsentCounts.reduce((total, count) => total + count, 0);
    if (unsentCount > 0 && !(await confirmDiscard(unsentCount))) {
      return false;
    }
    await Promise.all(otherUserIds.map((otherUserId) => files.remove(getUserDirectories(otherUserId).root)));
    return true;
  }

  return {
    store,

    /** Never rejects. It can be called again while status is 'failed'. */
    async restore() {
      unsubscribe ??= connectivity.store.subscribe(({ isOnline }) => isOnline && pendingSignOuts.sendAll());
      pendingSignOuts.sendAll();
      try {
        await openStoredSession();
      } catch (error) {
        logStorageFailure(error);
        store.setState({ status: 'failed' });
      }
    },

    requestCode: (email) => requestSignInCode(anonymousApi, email),

    /** confirmDiscard(unsentCount) asks before another user's unsent items are deleted. Resolves with success. */
    async signIn({ email, code, confirmDiscard }) {
      const { token, user } = await verifySignInCode(anonymousApi, { email, code });
      await cleanUp;
      if (!(await deleteOtherUsers(user.id, confirmDiscard))) {
        await pendingSignOuts.add(token);
        return false;
      }
      const credential = { token, issuedAt: Date.now() };
      const account = { user, lastUpdatedAt: null };
      await storedCredential.write(credential);
      await storedAccount.write(account);
      await storedEndReason.remove();
      await openScope(account, credential);
      return true;
    },

    /** Deletes everything of the user from the phone, unsent items too. */
    async signOut() {
      const credential = await storedCredential.read().catch(() => null);
      if (credential) {
        // A token that cannot be queued for revocation is still deleted from the phone.
        await pendingSignOuts.add(credential.token).catch(logStorageFailure);
      }
      if (store.getState().scope) {
        await closeScope(null, { deletesUserFiles: true });
      }
    },

    async stop() {
      unsubscribe?.();
      await Promise.all([cleanUp, store.getState().scope?.close()]);
    },
  };
}
