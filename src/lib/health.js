import { getExpiry } from './expiry';
import { normalizeText } from './text';

const RECORD_ICONS = {
  medical_exam: 'medkit-outline',
  vaccination: 'shield-checkmark-outline',
  fitness: 'fitness-outline',
};

export function getHealthRecordIcon(kind) {
  return RECORD_ICONS[kind] ?? 'pulse-outline';
}

export function getHealthRecordName({ kind, title }, t) {
  return title || t([`health.kinds.${kind}`, 'health.kinds.other']);
}

function getSeriesKey({ id, kind, title }) {
  if (kind === 'medical_exam') {
    return kind;
  }
  // Two vaccinations without a title may be against different diseases.
  return `${kind}:${normalizeText(title) || (kind === 'vaccination' ? id : '')}`;
}

/** Returns the records newest first, each with isSuperseded: a newer record of the same kind and title exists. */
export function markSupersededRecords(healthRecords) {
  const seenKeys = new Set();
  return [...healthRecords]
    .sort((first, second) => second.date.localeCompare(first.date))
    .map((record) => {
      const isSuperseded = seenKeys.has(getSeriesKey(record));
      seenKeys.add(getSeriesKey(record));
      return { ...record, isSuperseded };
    });
}

/** Returns the records by section: vaccination, fitness, other and superseded. The newest medical_exam is in none. */
export function groupHealthRecords(healthRecords) {
  const groups = { vaccination: [], fitness: [], other: [], superseded: [] };
  for (const record of markSupersededRecords(healthRecords)) {
    if (record.isSuperseded) {
      groups.superseded.push(record);
    } else if (record.kind !== 'medical_exam') {
      (groups[record.kind] ?? groups.other).push(record);
    }
  }
  return groups;
}

/** Returns 'unfit', 'expired', 'expiring' or 'valid'. */
export function getHealthState({ isFit, validUntil }, today) {
  return isFit === false ? 'unfit' : getExpiry(validUntil, today).state;
}

/** True if the medical document is a later certificate than the one that the medical_exam record describes. */
export function isLaterCertificate({ extracted: { issueDate, expiryDate } }, record) {
  return Boolean(issueDate) && issueDate > record.date && expiryDate !== record.validUntil;
}

const getIssueDate = (document) => document.extracted.issueDate ?? document.createdAt.slice(0, 10);

/**
 * The status comes from record, the newest medical_exam, or else from document, the newest verified medical document.
 * With a record, document is set only if it is a later certificate.
 * upload is a newer medical document that the office has not verified. Each may be undefined.
 */
export function selectMedicalCertificate({ healthRecords, documents }) {
  const record = markSupersededRecords(healthRecords).find(({ kind }) => kind === 'medical_exam');
  const medicalDocuments = documents
    .filter(({ type, archivedAt }) => type === 'medical' && !archivedAt)
    .sort((first, second) => getIssueDate(second).localeCompare(getIssueDate(first)));
  const document = medicalDocuments.find(
    (candidate) => candidate.status === 'verified' && (!record || isLaterCertificate(candidate, record)),
  );
  const sourceDate = document ? getIssueDate(document) : (record?.date ?? '');
  const upload = medicalDocuments.find(
    (candidate) => !['verified', 'rejected'].includes(candidate.status) && getIssueDate(candidate) >= sourceDate,
  );
  return { record, document, upload };
}
