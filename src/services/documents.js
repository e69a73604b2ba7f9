/** @typedef {import('../api/schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['Document'][]>} */
export function fetchDocuments(api, config) {
  return api.get('/documents', config);
}
