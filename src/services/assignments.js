/** @typedef {import('../api/schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['Assignment'][]>} */
export function fetchAssignments(api, config) {
  return api.get('/assignments', config);
}

/** @returns {Promise<Schemas['HealthRecord'][]>} */
export function fetchHealthRecords(api, config) {
  return api.get('/health-records', config);
}
