/** @typedef {import('../api/schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['Vacancy'][]>} */
export function fetchVacancies(api, config) {
  return api.get('/vacancies', config);
}
