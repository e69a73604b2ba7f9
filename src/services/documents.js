/** @typedef {import('../api/schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['Document'][]>} */
export function fetchDocuments(api, config) {
  return api.get('/documents', config);
}

/** @returns {Promise<Schemas['Document']>} */
export function fetchDocument(api, documentId, config) {
  return api.get(`/documents/${documentId}`, config);
}

/** @returns {Promise<Uint8Array>} */
export async function fetchDocumentFile(api, { documentId, index }, config) {
  const path = `/documents/${documentId}/files/${index}`;
  return new Uint8Array(await api.get(path, { ...config, responseType: 'arraybuffer' }));
}

/**
 * axios leaves the Content-Type of a FormData body to React Native, which adds the boundary.
 * @param {Schemas['DocumentCreationRequest']} values files holds results of device.files.createFormPart.
 * @returns {Promise<Schemas['Document']>}
 */
export function createDocument(api, { files = [], ...fields }, config) {
  const form = new FormData();
  Object.entries(fields).forEach(([name, value]) => value && form.append(name, value));
  files.forEach((file) => form.append('files', file));
  return api.send('POST', '/documents', form, config);
}

/**
 * @param {Schemas['DocumentConfirmationRequest']} values
 * @returns {Promise<Schemas['Document']>}
 */
export function confirmDocument(api, documentId, values, config) {
  return api.send('POST', `/documents/${documentId}/confirm`, values, config);
}

/** @returns {Promise<Schemas['Document']>} */
export function archiveDocument(api, documentId, config) {
  return api.send('POST', `/documents/${documentId}/archive`, undefined, config);
}

/** @returns {Promise<void>} */
export function deleteDocument(api, documentId, config) {
  return api.send('DELETE', `/documents/${documentId}`, undefined, config);
}
