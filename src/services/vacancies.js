/** @typedef {import('../api/schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['Vacancy'][]>} */
export function fetchVacancies(api, config) {
  return api.get('/vacancies', config);
}

/** @returns {Promise<Schemas['Vacancy']>} */
export function applyToVacancy(api, vacancyId, config) {
  return api.send('POST', `/vacancies/${vacancyId}/apply`, undefined, config);
}
