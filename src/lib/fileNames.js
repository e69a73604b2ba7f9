// Path separators, URI delimiters, control characters, and what Windows forbids in a received attachment.
const UNSAFE_CHARACTER_PATTERN = /[/\\:*?"<>|#%[\]{}^`\u0000-\u001f]/g;
// A file name holds 255 bytes, and a character takes up to 4.
const MAX_STEM_LENGTH = 60;

/** Returns fileName, which may hold a user's text, as one safe path segment with the same extension. */
export function sanitizeFileName(fileName) {
  const [, stem, extension = ''] = fileName.replace(UNSAFE_CHARACTER_PATTERN, ' ').match(/^([^]*?)(\.\w{1,5})?$/);
  const cleanStem = stem.replace(/\s+/g, ' ').replace(/^[\s.]+/, '');
  return `${[...cleanStem].slice(0, MAX_STEM_LENGTH).join('').trim() || 'file'}${extension}`;
}
