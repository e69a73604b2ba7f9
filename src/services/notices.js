/** @typedef {import('../api/schema').components['schemas']} Schemas */

/**
 * Only the query of nextUrl is used, so the token never goes to a host that a proxy wrote into the link.
 * @returns {Promise<Schemas['NoticePage']>}
 */
export function fetchNoticePage(api, { nextUrl, signal } = {}) {
  return api.get(nextUrl ? `/notices?${nextUrl.split('?')[1]}` : '/notices', { signal });
}

/** @returns {Promise<Schemas['Notice']>} */
export function markNoticeRead(api, noticeId, config) {
  return api.send('PATCH', `/notices/${noticeId}/read`, undefined, config);
}
