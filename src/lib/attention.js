import { countDaysBetween } from './dates';
import { getExpiry, isCurrentDocument } from './expiry';
import { isFormOpen, isFormOverdue, isFormReturned } from './forms';

const REASONS_BY_URGENCY = [
  'refused',
  'overdue',
  'returned',
  'expired',
  'rejected',
  'unconfirmed',
  'expiring',
  'contract',
];

function getDocumentExpiry(document, today) {
  return getExpiry(isCurrentDocument(document) ? document.extracted.expiryDate : null, today);
}

function getFormReason(form, today) {
  if (isFormOverdue(form, today)) {
    return 'overdue';
  }
  return isFormReturned(form) ? 'returned' : null;
}

function getDocumentReason(document, { warning, hasReplacement, today }) {
  if (document.archivedAt) {
    return null;
  }
  if (document.status === 'rejected') {
    return hasReplacement ? null : 'rejected';
  }
  if (document.status === 'review_needed') {
    return 'unconfirmed';
  }
  const { state } = getDocumentExpiry(document, today);
  return state === 'valid' ? warning && 'contract' : state;
}

function buildDocumentItem(document, { documents, warnings, today }) {
  const warning = warnings[document.id];
  const hasReplacement = documents.some(
    ({ replacesId, status }) => replacesId === document.id && status !== 'rejected',
  );
  const reason = getDocumentReason(document, { warning, hasReplacement, today });
  return { id: document.id, reason, date: document.extracted?.expiryDate, document, warning, hasReplacement };
}

/**
 * Returns one item for each record that the user must act on, most urgent first, and by date within one reason.
 * An item is { id, reason, date?, dayCount?, warning? } with its outboxItem, form, document or healthRecord.
 * dayCount is the distance between date and today.
 */
export function listAttentionItems({ outboxItems, forms, documents, healthRecords, warnings, today }) {
  // A document's contract warning precedes a health record's: a passport takes longer to renew than a vaccination.
  const getUrgencyIndex = ({ reason, healthRecord }) => REASONS_BY_URGENCY.indexOf(reason) + (healthRecord ? 1 : 0);
  // The medical document and the medical_exam record are one certificate, which the document's item represents.
  const hasMedicalWarning = documents.some(({ id, type }) => type === 'medical' && warnings[id]);
  return [
    ...outboxItems
      .filter(({ status }) => status === 'refused')
      .map((outboxItem) => ({ id: outboxItem.id, reason: 'refused', outboxItem })),
    ...forms.map((form) => ({ id: form.id, reason: getFormReason(form, today), date: form.dueDate, form })),
    ...documents.map((document) => buildDocumentItem(document, { documents, warnings, today })),
    ...healthRecords
      .filter(({ kind }) => !(hasMedicalWarning && kind === 'medical_exam'))
      .map((healthRecord) => {
        const { id, validUntil } = healthRecord;
        return { id, reason: warnings[id] && 'contract', date: validUntil, healthRecord, warning: warnings[id] };
      }),
  ]
    .filter(({ reason }) => reason)
    .map((item) => (item.date ? { ...item, dayCount: Math.abs(countDaysBetween(today, item.date)) } : item))
    .sort(
      (first, second) =>
        getUrgencyIndex(first) - getUrgencyIndex(second) || (first.date ?? '').localeCompare(second.date ?? ''),
    );
}

/** totalCount includes the overdue forms, which are lateCount. */
export function countOpenForms(forms, today) {
  return {
    totalCount: forms.filter(isFormOpen).length,
    lateCount: forms.filter((form) => isFormOverdue(form, today)).length,
  };
}

/** totalCount includes the expired documents, which are lateCount. */
export function countExpiringDocuments(documents, today) {
  const states = documents.map((document) => getDocumentExpiry(document, today).state);
  return {
    totalCount: states.filter((state) => state !== 'valid').length,
    lateCount: states.filter((state) => state === 'expired').length,
  };
}
