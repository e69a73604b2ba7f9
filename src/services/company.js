/** @typedef {import('../api/schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['Company']>} */
export function fetchCompany(api, config) {
  return api.get('/company', config);
}
