/** @typedef {import('../api/schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['Profile']>} */
export function fetchProfile(api, config) {
  return api.get('/profile', config);
}

/** @returns {Promise<Schemas['SeaService'][]>} */
export function fetchSeaService(api, config) {
  return api.get('/sea-service', config);
}
