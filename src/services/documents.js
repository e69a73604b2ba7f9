/** @typedef {import('../api/schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['Document'][]>} */
export function fetchDocuments(api, config) {
  return api.get('/documents', config);
}

/** @returns {Promise<Schemas['Document']>} */
export function fetchDocument(api, documentId, config) {
  return api.get(`/documents/${documentId}`, config);
}

/**
 * The server sends the whole file in place of the range if fileKey is no longer the key at index.
 * @returns {Promise<{ bytes: Uint8Array, isWholeFile: boolean, isLast: boolean }>}
 */
export async function fetchFileRange(api, { documentId, index, fileKey, offset, length }, config) {
  const { data, headers } = await api.request({
    ...config,
    method: 'GET',
    url: `/documents/${documentId}/files/${index}`,
    headers: { Range: `bytes=${offset}-${offset + length - 1}`, 'If-Range': `"${fileKey}"` },
    responseType: 'arraybuffer',
  });
  const bytes = new Uint8Array(data);
  const isWholeFile = !headers['content-range'];
  const isLast = isWholeFile || offset + bytes.length >= Number(headers['content-range'].split('/')[1]);
  return { bytes, isWholeFile, isLast };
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
