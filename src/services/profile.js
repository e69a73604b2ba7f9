/** @typedef {import('../api/schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['Profile']>} */
export function fetchProfile(api, config) {
  return api.get('/profile', config);
}

/** @returns {Promise<Schemas['SeaService'][]>} */
export function fetchSeaService(api, config) {
  return api.get('/sea-service', config);
}

/**
 * @param {Schemas['PatchedProfileEditsRequest']} edits
 * @returns {Promise<Schemas['Profile']>}
 */
export function editProfile(api, edits, config) {
  return api.send('PATCH', '/profile', edits, config);
}

/** @returns {Promise<Schemas['Profile']>} */
export function setAvailability(api, availableFrom, config) {
  return api.send('PUT', '/profile/availability', { availableFrom }, config);
}
