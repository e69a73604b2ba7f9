/** @typedef {import('../api/schema').components['schemas']} Schemas */
import { encodeSignatureImage } from '../lib/signatures';

// axios copies an object body without its "constructor" and "prototype" properties, which are valid field keys.
function postAnswers(api, url, body, config) {
  return api.send('POST', url, JSON.stringify(body), { ...config, headers: { 'Content-Type': 'application/json' } });
}

/** @returns {Promise<Schemas['Form'][]>} */
export function fetchForms(api, config) {
  return api.get('/forms', config);
}

/**
 * @param {Schemas['FormDraftRequest']} body
 * @returns {Promise<Schemas['Form']>}
 */
export function saveFormDraft(api, formId, body, config) {
  return postAnswers(api, `/forms/${formId}/draft`, body, config);
}

/**
 * @param {Schemas['FormSubmitRequest']} body
 * @returns {Promise<Schemas['Form']>}
 */
export function submitForm(api, formId, body, config) {
  return postAnswers(api, `/forms/${formId}/submit`, body, config);
}

/** @returns {Promise<string>} A PNG data URL. */
export async function fetchSignatureImage(api, { formId, fieldKey }, config) {
  const url = `/forms/${formId}/signatures/${fieldKey}`;
  return encodeSignatureImage(await api.get(url, { ...config, responseType: 'arraybuffer' }));
}
