/** @typedef {import('../api/schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['Form'][]>} */
export function fetchForms(api, config) {
  return api.get('/forms', config);
}
