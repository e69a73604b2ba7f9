// Letters that Unicode does not decompose into a base letter and an accent.
const LETTER_REPLACEMENTS = {
  æ: 'ae',
  ð: 'd',
  đ: 'd',
  ə: 'a',
  ħ: 'h',
  ı: 'i',
  ł: 'l',
  ø: 'o',
  œ: 'oe',
  ß: 'ss',
  þ: 'th',
};
const ABBREVIATION_PATTERN = /\b(st|tg)(?= )/g;
const EXPANDED_WORDS = { st: 'saint', tg: 'tanjung' };

/** Returns lowercase ASCII words with one space between them. The city list's script applies the same function. */
export function normalizeSearchText(text) {
  return text
    .toLowerCase()
    .normalize('NFKD')
    .replace(/[\u0300-\u036f'`‘’ʻʼʿ]/g, '')
    .replace(/[^a-z0-9]/g, (character) => LETTER_REPLACEMENTS[character] ?? ' ')
    .replace(/ +/g, ' ')
    .trim()
    .replace(ABBREVIATION_PATTERN, (word) => EXPANDED_WORDS[word]);
}

export function capitalizeWords(text) {
  return text.replace(/\b[a-z]/g, (letter) => letter.toUpperCase());
}
