// PHONE_PATTERN and SEPARATOR_PATTERN mirror server/crew/phones.py.
const PHONE_PATTERN = /^\+?[0-9]{5,18}$/;
const SEPARATOR_PATTERN = /[\s().-]/g;
const DASH_PATTERN = /[\u2010-\u2015]/g;
const DIRECTION_MARK_PATTERN = /[\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g;
// The code point of zero in the Arabic, Persian, Devanagari, Bengali, Thai, Myanmar and full-width digits.
const ZERO_CODE_POINTS = [0x660, 0x6f0, 0x966, 0x9e6, 0xe50, 0x1040, 0xff10];

export const MAX_PHONE_LENGTH = 50;

function convertDigit(character) {
  const codePoint = character.codePointAt(0);
  const zeroCodePoint = ZERO_CODE_POINTS.find((zero) => codePoint >= zero && codePoint <= zero + 9);
  return zeroCodePoint ? String(codePoint - zeroCodePoint) : character;
}

/** Keeps the grouping as typed, in ASCII, without the direction marks that come with a pasted contact. */
export function normalizePhone(phone) {
  const text = [...phone.normalize('NFKC')].map(convertDigit).join('');
  return text.replace(DIRECTION_MARK_PATTERN, '').replace(DASH_PATTERN, '-').replace(/\s+/g, ' ').trim();
}

export function stripPhoneSeparators(phone) {
  return normalizePhone(phone).replace(SEPARATOR_PATTERN, '');
}

export function isValidPhone(phone) {
  return PHONE_PATTERN.test(stripPhoneSeparators(phone));
}

/** Dials the first number of an office's free text, without an extension or the "(0)" of "+44 (0)20 …". */
export function buildPhoneUrl(phone) {
  const [number = ''] = normalizePhone(phone).match(/\+?[0-9][0-9\s().-]{2,}/) ?? [];
  return `tel:${stripPhoneSeparators(number.startsWith('+') ? number.replace('(0)', '') : number)}`;
}

export function buildEmailUrl(email) {
  return `mailto:${email.trim().split('@').map(encodeURIComponent).join('@')}`;
}
