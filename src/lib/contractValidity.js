import { selectActiveAssignments } from './assignments';
import { addMonths, countDaysBetween } from './dates';
import { isCurrentDocument } from './expiry';
import { isLaterCertificate, markSupersededRecords } from './health';
import { normalizeText } from './text';

const PASSPORT_MARGIN_MONTH_COUNT = 6;
const TIMELINE_PADDING_MONTH_COUNT = 2;
const MAX_DATE = '9999-12-31';

// Crew hold one of each of these at a time. Documents of any other type differ by title.
const SINGULAR_DOCUMENT_TYPES = ['passport', 'seaman_book', 'coc', 'medical', 'stcw_basic'];

const getEarlierDate = (first, second) => (first < second ? first : second);
const getLaterDate = (first, second) => (first > second ? first : second);
const getLastValidDate = (document) => document.extracted.expiryDate ?? MAX_DATE;

function getDocumentKindKey({ id, type, title }) {
  return SINGULAR_DOCUMENT_TYPES.includes(type) ? type : `${type}:${normalizeText(title) || id}`;
}

/** Of the current documents of one kind, and of a document and its renewal, keeps the one that lasts longest. */
function selectLongestValidDocuments(documents) {
  const coveredKeys = new Set();
  return documents
    .filter(isCurrentDocument)
    .sort((first, second) => getLastValidDate(second).localeCompare(getLastValidDate(first)))
    .filter((document) => {
      const isCovered = coveredKeys.has(getDocumentKindKey(document)) || coveredKeys.has(document.id);
      coveredKeys.add(getDocumentKindKey(document)).add(document.replacesId);
      return !isCovered;
    });
}

/**
 * The medical document and the medical_exam record describe one certificate, so one of them is checked and holds the
 * other as its counterpart. That is the record, unless it has no validUntil or the document is a later certificate.
 */
function mergeMedicalCredentials(credentials) {
  const scan = credentials.find(({ document }) => document?.type === 'medical');
  const exam = credentials.find(({ healthRecord }) => healthRecord?.kind === 'medical_exam');
  if (!scan || !exam) {
    return credentials;
  }
  const isScanChecked = !exam.expiryDate || isLaterCertificate(scan.document, exam.healthRecord);
  return [
    ...credentials.filter((credential) => credential !== scan && credential !== exam),
    isScanChecked ? { ...scan, counterpart: exam } : { ...exam, counterpart: scan },
  ];
}

/** Returns what must last the contract, soonest expiry first, as { id, expiryDate, document or healthRecord }. */
function listCredentials({ documents, healthRecords }) {
  return mergeMedicalCredentials([
    ...selectLongestValidDocuments(documents).map((document) => ({
      id: document.id,
      expiryDate: document.extracted.expiryDate,
      document,
    })),
    ...markSupersededRecords(healthRecords)
      .filter(({ isSuperseded, isFit }) => !isSuperseded && isFit !== false)
      .map((healthRecord) => ({ id: healthRecord.id, expiryDate: healthRecord.validUntil, healthRecord })),
  ]).sort((first, second) => (first.expiryDate ?? MAX_DATE).localeCompare(second.expiryDate ?? MAX_DATE));
}

export function selectContracts(assignments) {
  return selectActiveAssignments(assignments).filter(({ plannedSignOff }) => plannedSignOff);
}

/** A contract that has overrun its plan ends today at the earliest. */
function getEndDate(contract, today) {
  return getLaterDate(contract.plannedSignOff, today);
}

/** Returns the last date on which the credential must be valid. */
export function getRequiredDate({ document }, contract, today) {
  return addMonths(getEndDate(contract, today), document?.type === 'passport' ? PASSPORT_MARGIN_MONTH_COUNT : 0);
}

/** Little can be renewed at sea, so the deadline is the day of joining while that is ahead. It is never past. */
function getRenewalDeadline(expiryDate, contract, today) {
  const isJoiningAhead = contract.status !== 'onboard' && contract.plannedJoin >= today;
  if (expiryDate < today) {
    return isJoiningAhead ? contract.plannedJoin : today;
  }
  return getEarlierDate(expiryDate, isJoiningAhead ? contract.plannedJoin : getEndDate(contract, today));
}

function getWarningKind(expiryDate, contract, today) {
  if (expiryDate < today) {
    return 'expired';
  }
  return expiryDate < getEndDate(contract, today) ? 'beforeSignOff' : 'passportMargin';
}

/** Returns null if the credential lasts the contract. kind is 'expired', 'beforeSignOff' or 'passportMargin'. */
function getContractWarning(credential, contract, today) {
  const { expiryDate } = credential;
  if (!expiryDate || expiryDate >= getRequiredDate(credential, contract, today)) {
    return null;
  }
  return {
    kind: getWarningKind(expiryDate, contract, today),
    renewBy: getRenewalDeadline(expiryDate, contract, today),
    vesselName: contract.vesselName,
    assignmentId: contract.id,
  };
}

/** Returns each credential with its warning for this contract, which is null if it lasts. */
export function checkCredentials({ documents, healthRecords, contract, today }) {
  return listCredentials({ documents, healthRecords }).map((credential) => ({
    ...credential,
    warning: getContractWarning(credential, contract, today),
  }));
}

/** Returns, by document or health record id, the warning for the first contract that the record does not last. */
export function buildContractWarnings({ assignments, documents, healthRecords, today }) {
  const contracts = selectContracts(assignments);
  const findWarning = (credential) =>
    contracts.map((contract) => getContractWarning(credential, contract, today)).find(Boolean);
  return Object.fromEntries(
    listCredentials({ documents, healthRecords })
      .filter(findWarning)
      // Documents and Health each show one side of the medical certificate, so both sides need the warning.
      .flatMap((credential) => (credential.counterpart ? [credential, credential.counterpart] : [credential]))
      .map((credential) => [credential.id, findWarning(credential)])
      .filter(([, warning]) => warning),
  );
}

/** Returns a function from a date, or null for no expiry, to its position on the contract's timeline, from 0 to 1. */
export function createTimelineScale(contract, today) {
  const endDate = addMonths(getEndDate(contract, today), PASSPORT_MARGIN_MONTH_COUNT + TIMELINE_PADDING_MONTH_COUNT);
  const dayCount = countDaysBetween(today, endDate);
  return (date) => (date ? Math.min(1, Math.max(0, countDaysBetween(today, date) / dayCount)) : 1);
}
