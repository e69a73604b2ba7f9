import { isValidPhone, normalizePhone, stripPhoneSeparators } from './phones';

/** The path in the API of each editable field, by its flat name in forms, drafts and outbox items. */
export const PROFILE_FIELD_PATHS = {
  phone: 'phone',
  address: 'address',
  nextOfKinName: 'nextOfKin.name',
  nextOfKinRelation: 'nextOfKin.relation',
  nextOfKinPhone: 'nextOfKin.phone',
  correctionNote: 'correctionNote',
};
const PHONE_FIELD_NAMES = ['phone', 'nextOfKinPhone'];
const EMPTY_VALUES = Object.fromEntries(Object.keys(PROFILE_FIELD_PATHS).map((name) => [name, '']));

/** Takes a profile or its changes, or null, and returns the editable fields that it has, by flat name. */
export function flattenProfileFields(source) {
  const entries = Object.entries(PROFILE_FIELD_PATHS).map(([name, path]) => [
    name,
    path.split('.').reduce((value, key) => value?.[key], source),
  ]);
  return Object.fromEntries(entries.filter(([, value]) => typeof value === 'string'));
}

export function nestProfileFields(edits) {
  const body = {};
  for (const [name, value] of Object.entries(edits)) {
    const [key, nestedKey] = PROFILE_FIELD_PATHS[name].split('.');
    body[key] = nestedKey ? { ...body[key], [nestedKey]: value } : value;
  }
  return body;
}

function cleanValue(name, value) {
  return PHONE_FIELD_NAMES.includes(name) ? normalizePhone(value) : value.trim();
}

/** Regrouping the digits of a phone number is no change. Text without digits is compared as text. */
function getComparableValue(name, value) {
  return (PHONE_FIELD_NAMES.includes(name) && stripPhoneSeparators(value)) || value.trim();
}

/** Returns the cleaned fields of values that differ from baseValues. */
export function selectChangedFields(values, baseValues) {
  return Object.fromEntries(
    Object.entries(values)
      .filter(([name, value]) => getComparableValue(name, value) !== getComparableValue(name, baseValues[name]))
      .map(([name, value]) => [name, cleanValue(name, value)]),
  );
}

/** A number that the office holds is accepted in any format, so it never blocks an edit of another field. */
export function isAcceptablePhone(phone, acceptedPhone) {
  return !phone.trim() || isValidPhone(phone) || phone.trim() === acceptedPhone.trim();
}

/**
 * Layers the edits of outbox items, oldest first, over the server's profile. Returns flat values:
 *   acceptedValues  what the office holds
 *   proposedValues  what it will hold if every sent and waiting edit is accepted
 *   waitingEdits, refusedEdits  the fields in waiting and refused items
 */
export function layerProfileEdits(profile, items) {
  const mergeEdits = (selectedItems) => Object.assign({}, ...selectedItems.map(({ payload }) => payload.edits));
  const acceptedValues = { ...EMPTY_VALUES, ...flattenProfileFields(profile) };
  const waitingEdits = mergeEdits(items.filter(({ status }) => status !== 'refused'));
  return {
    acceptedValues,
    proposedValues: { ...acceptedValues, ...flattenProfileFields(profile.pendingChanges), ...waitingEdits },
    waitingEdits,
    refusedEdits: mergeEdits(items.filter(({ status }) => status === 'refused')),
  };
}

/** Returns 'waiting', 'pending' or null for the fields that one row shows. */
export function getChangeStatus({ acceptedValues, proposedValues, waitingEdits }, fieldNames) {
  if (fieldNames.some((name) => name in waitingEdits)) {
    return 'waiting';
  }
  return fieldNames.some((name) => proposedValues[name] !== acceptedValues[name]) ? 'pending' : null;
}

export function getInitials(fullName) {
  const words = fullName.split(/\s+/).filter(Boolean);
  const outerWords = words.length > 1 ? [words[0], words.at(-1)] : words;
  return outerWords.map((word) => [...word][0].toUpperCase()).join('');
}
