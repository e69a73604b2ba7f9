import { endSession } from '../services/session';
import { createStoredValue } from './storedValue';

/** Tokens of sessions that ended on this phone, kept in the secure store until the server has been told. */
export function createPendingSignOuts({ secureStore, createApi }) {
  const storedTokens = createStoredValue(secureStore, 'pendingSignOuts');
  const readTokens = async () => (await storedTokens.read()) ?? [];

  async function sendSignOut(token) {
    try {
      await endSession(createApi({ getToken: () => token }));
    } catch (error) {
      if (error.isUnreachable || error.status !== 401) {
        throw error;
      }
    }
    const remainingTokens = (await readTokens()).filter((storedToken) => storedToken !== token);
    await (remainingTokens.length > 0 ? storedTokens.write(remainingTokens) : storedTokens.remove());
  }

  /** Never rejects: what is not sent now is sent at the next connection. */
  async function sendAll() {
    try {
      for (const token of await readTokens()) {
        await sendSignOut(token);
      }
    } catch {
      // The remaining tokens are still stored.
    }
  }

  return {
    sendAll,
    async add(token) {
      await storedTokens.write([...(await readTokens()), token]);
      sendAll();
    },
  };
}
