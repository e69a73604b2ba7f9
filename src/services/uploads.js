/** @typedef {import('../api/schema').components['schemas']} Schemas */

const TUS_HEADERS = { 'Tus-Resumable': '1.0.0' };

const parseOffset = (headers) => Number(headers['upload-offset']);

/**
 * Returns the upload of config.idempotencyKey, which is a new one if there is none or it has expired.
 * @returns {Promise<Schemas['Upload'] & { offset: number }>}
 */
export async function openUpload(api, sizeBytes, config) {
  const { data, headers } = await api.request({
    ...config,
    method: 'POST',
    url: '/uploads',
    headers: { ...TUS_HEADERS, 'Upload-Length': sizeBytes },
  });
  return { ...data, offset: parseOffset(headers) };
}

/** @returns {Promise<number>} The offset that the server acknowledged. */
export async function appendChunk(api, { uploadId, offset, bytes }, config) {
  const { headers } = await api.request({
    ...config,
    method: 'PATCH',
    url: `/uploads/${uploadId}`,
    headers: { ...TUS_HEADERS, 'Upload-Offset': offset, 'Content-Type': 'application/offset+octet-stream' },
    data: bytes,
  });
  return parseOffset(headers);
}

/** @returns {Promise<void>} */
export function deleteUpload(api, uploadId) {
  return api.send('DELETE', `/uploads/${uploadId}`, undefined, { headers: TUS_HEADERS });
}
