/** @typedef {import('../api/schema').components['schemas']} Schemas */

export const EVENTS_PATH = '/events';
export const PING_PATH = '/ping';

export function requestSignInCode(api, email) {
  return api.send('POST', '/auth/code', { email });
}

/** @returns {Promise<Schemas['SignInResult']>} */
export function verifySignInCode(api, { email, code }) {
  return api.send('POST', '/auth/verify', { email, code });
}

/** @returns {Promise<Schemas['Token']>} */
export function refreshToken(api) {
  return api.send('POST', '/auth/refresh');
}

export function endSession(api) {
  return api.send('POST', '/auth/sign-out');
}

/** @returns {Promise<Schemas['CurrentUser']>} */
export function fetchCurrentUser(api) {
  return api.get('/me');
}

export function pingServer(api) {
  return api.get(PING_PATH);
}
