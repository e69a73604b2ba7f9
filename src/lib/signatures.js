// These mirror server/crew_forms/signatures.py.
const DATA_URL_PREFIX = 'data:image/png;base64,';
export const MAX_SIGNATURE_BYTES = 200 * 1024;

/** False for the marker that stands for an image stored on the server. */
export function isSignatureImage(answer) {
  return answer.startsWith(DATA_URL_PREFIX);
}

export function isSignatureTooLarge(dataUrl) {
  return atob(dataUrl.slice(DATA_URL_PREFIX.length)).length > MAX_SIGNATURE_BYTES;
}

export function encodeSignatureImage(pngBuffer) {
  return DATA_URL_PREFIX + btoa(Array.from(new Uint8Array(pngBuffer), (byte) => String.fromCharCode(byte)).join(''));
}
