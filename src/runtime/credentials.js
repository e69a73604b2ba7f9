import { DAY_MS } from '../lib/dates';
import { refreshToken } from '../services/session';

const TOKEN_REFRESH_AGE_MS = 30 * DAY_MS;

/** One session's token. credential is { token, issuedAt }, or null if the secure store could not be read yet. */
export function createCredentials({ storedCredential, credential, onMissing }) {
  let isClosed = false;

  async function getToken() {
    if (isClosed) {
      throw new Error('The session has ended.');
    }
    credential ??= await storedCredential.read();
    if (!credential) {
      onMissing();
      throw new Error('The secure store holds no token.');
    }
    return credential.token;
  }

  return {
    getToken,

    async renewIfOld(api) {
      if (Math.abs(Date.now() - credential.issuedAt) < TOKEN_REFRESH_AGE_MS) {
        return;
      }
      const { token } = await refreshToken(api);
      if (!isClosed) {
        credential = { token, issuedAt: Date.now() };
        await storedCredential.write(credential);
      }
    },

    close() {
      isClosed = true;
    },
  };
}
