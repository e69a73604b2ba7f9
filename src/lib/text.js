/** Returns a key under which free text that differs only in case or spacing is equal. text may be null. */
export function normalizeText(text) {
  return (text ?? '').trim().replace(/\s+/g, ' ').toLowerCase();
}
