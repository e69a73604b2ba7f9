import { getExpiry } from './expiry';

export const REVIEW_FIELD_NAMES = ['number', 'issueDate', 'expiryDate', 'authority', 'holderName'];

/** Returns the review form's values as the server read them. */
export function getExtractedValues({ extracted, neverExpires, title }) {
  return {
    title: title ?? '',
    number: extracted.number ?? '',
    issueDate: extracted.issueDate ?? null,
    expiryDate: extracted.expiryDate ?? null,
    neverExpires: Boolean(neverExpires),
    authority: extracted.authority ?? '',
    holderName: extracted.holderName ?? '',
  };
}

/** Returns the body of a confirmation. */
export function normalizeReviewValues(values) {
  const normalizeText = (text) => text.trim().replace(/\s+/g, ' ');
  return {
    title: normalizeText(values.title),
    number: normalizeText(values.number),
    issueDate: values.issueDate,
    expiryDate: values.neverExpires ? null : values.expiryDate,
    neverExpires: values.neverExpires,
    authority: normalizeText(values.authority),
    holderName: normalizeText(values.holderName),
  };
}

/** Returns the server's field error code, or null, for issueDate and expiryDate. */
export function findDateErrors({ issueDate, expiryDate, neverExpires }, today) {
  const orderError = issueDate && expiryDate <= issueDate ? 'expiry_not_after_issue' : null;
  const expiryError = expiryDate ? orderError : 'expiry_required';
  return {
    issueDate: issueDate && issueDate > today ? 'issue_date_in_future' : null,
    expiryDate: neverExpires ? null : expiryError,
  };
}

// Letters that Unicode does not decompose, spelled as in a passport's machine-readable zone.
const TRANSLITERATIONS = { Đ: 'D', Ł: 'L', Ø: 'OE', Æ: 'AE', Œ: 'OE', Þ: 'TH' };

function splitName(name) {
  return name
    .normalize('NFKD')
    .toUpperCase()
    .replace(/[\u0300-\u036f'’‘`ʼ]/g, '')
    .replace(/[ĐŁØÆŒÞ]/g, (letter) => TRANSLITERATIONS[letter])
    .split(/[\s.,<\-–/]+/)
    .filter(Boolean);
}

/** Ignores case, accents, punctuation, the order of the words, and where the spaces fall. */
export function isSameName(firstName, secondName) {
  const [firstWords, secondWords] = [firstName, secondName].map(splitName);
  return firstWords.join('') === secondWords.join('') || firstWords.sort().join(' ') === secondWords.sort().join(' ');
}

function normalizeNumber(number) {
  return (number ?? '').toUpperCase().replace(/[\s./\-–]/g, '');
}

/** Returns another current document with the number. A renewal may keep the number of the document it replaces. */
export function findDuplicate({ number, document, documents }) {
  const normalizedNumber = normalizeNumber(number);
  return documents.find(
    ({ id, status, archivedAt, extracted }) =>
      normalizedNumber !== '' &&
      ![document.id, document.replacesId].includes(id) &&
      status !== 'rejected' &&
      !archivedAt &&
      normalizeNumber(extracted.number) === normalizedNumber,
  );
}

/**
 * Returns { [field name]: key under documents.review } for the fields that have a hint. Where several apply, a
 * comparison with the user's other data precedes the reader's uncertainty, which precedes a past expiry date.
 */
export function findReviewHints({ document, values, duplicate, profileName, today }) {
  const extractedValues = getExtractedValues(document);
  const hints = {};
  if (getExpiry(values.expiryDate, today).state === 'expired') {
    hints.expiryDate = 'alreadyExpired';
  }
  for (const name of REVIEW_FIELD_NAMES) {
    if (document.readings?.[name]?.isUncertain && values[name] === extractedValues[name]) {
      hints[name] = 'uncertain';
    }
  }
  if (duplicate) {
    hints.number = 'duplicate';
  }
  if (profileName && values.holderName.trim()) {
    hints.holderName = isSameName(values.holderName, profileName) ? 'nameMatches' : 'nameDiffers';
  }
  if (values.neverExpires) {
    delete hints.expiryDate;
  }
  return hints;
}
