import { createStore } from 'zustand/vanilla';

import { countUnsentItems, getUserDirectories, listStoredUserIds } from '../offline/userDirectories';
import { clearCacheStorage } from '../query/cacheStorage';
import { requestSignInCode, verifySignInCode } from '../services/session';
import { createCredentials } from './credentials';
import { createPendingSignOuts } from './pendingSignOuts';
import { createStoredValue } from './storedValue';
import { createUserScope } from './userScope';

const MISSING_TOKEN_REASON = 'session_expired';

const logCopyRemovalFailure = (error) => console.warn(`Shared copies were not deleted: ${error.message}`);

/**
 * Signs in and out. The store holds { status: 'loading' | 'signedOut' | 'signedIn', scope, endReason }, where
 * endReason is the error code with which the server ended the last session.
 */
export function createSession({ device, apiUrl, createApi, connectivity }) {
  const { files, keyValueStore, secureStore } = device;
  const store = createStore(() => ({ status: 'loading', scope: null, endReason: null }));
  const storedAccount = createStoredValue(keyValueStore, 'account');
  const storedCredential = createStoredValue(secureStore, 'credential');
  const pendingSignOuts = createPendingSignOuts({ secureStore, createApi });
  const anonymousApi = createApi({});
  let cleanUp = Promise.resolve();
  let unsubscribe;

  function saveAccount(account) {
    return storedAccount.write(account).catch((error) => console.warn(`The account was not stored: ${error.message}`));
  }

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

  /** Deletes what the server can send again. Outboxes, drafts and preferences stay. */
  async function deleteServerData() {
    await storedAccount.remove();
    await clearCacheStorage(keyValueStore);
    for (const userId of await listStoredUserIds(files)) {
      await files.remove(getUserDirectories(userId).downloads);
    }
    await device.sharing.removeAllCopies().catch(logCopyRemovalFailure);
    // Without the account the credential is never used, and the next launch removes it.
    await storedCredential.remove().catch(() => {});
  }

  function closeScope(endReason, { deletesUserFiles = false } = {}) {
    const { scope } = store.getState();
    store.setState({ status: 'signedOut', scope: null, endReason });
    cleanUp = (async () => {
      await scope.close();
      await deleteServerData();
      if (deletesUserFiles) {
        await files.remove(scope.directories.root);
      }
    })();
    return cleanUp;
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

    async restore() {
      unsubscribe = connectivity.store.subscribe(({ isOnline }) => isOnline && pendingSignOuts.sendAll());
      pendingSignOuts.sendAll();
      // undefined: the secure store cannot be read while the phone is locked. Each request tries it again.
      const [account, credential] = await Promise.all([
        storedAccount.read(),
        storedCredential.read().catch(() => undefined),
      ]);
      if (account && credential !== null) {
        await openScope(account, credential);
        await device.sharing.removeExpiredCopies().catch(logCopyRemovalFailure);
        return;
      }
      // The iOS keychain survives a reinstall, and Android's keys do not survive a restore: one half is no session.
      await deleteServerData();
      store.setState({ status: 'signedOut' });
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
      await openScope(account, credential);
      return true;
    },

    /** Deletes everything of the user from the phone, unsent items too. */
    async signOut() {
      const credential = await storedCredential.read().catch(() => null);
      if (credential) {
        await pendingSignOuts.add(credential.token);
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
