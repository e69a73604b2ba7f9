import { getExpiry, isCurrentDocument } from './expiry';

const TYPE_ICONS = {
  passport: 'id-card-outline',
  seaman_book: 'book-outline',
  coc: 'ribbon-outline',
  coe: 'shield-checkmark-outline',
  medical: 'medkit-outline',
  stcw_basic: 'help-buoy-outline',
  visa: 'earth-outline',
  other: 'document-text-outline',
};
const STATUS_TONES = {
  extracting: 'info',
  review_needed: 'warning',
  submitted: 'info',
  verified: 'success',
  rejected: 'danger',
};

export const DOCUMENT_TYPES = Object.keys(TYPE_ICONS);

function resolveType(type) {
  return DOCUMENT_TYPES.includes(type) ? type : 'other';
}

export function getDocumentIcon(type) {
  return TYPE_ICONS[resolveType(type)];
}

export function getDocumentTypeName(type, t) {
  return t(`documents.types.${resolveType(type)}`);
}

export function getDocumentName(document, t) {
  return document.title || getDocumentTypeName(document.type, t);
}

/** Crew hold many documents of these types, so the type alone does not identify one. */
export function isTitleRequired(type) {
  return ['visa', 'coe', 'other'].includes(type);
}

/** Returns { key, tone }, where key is under documents.status. */
export function getDisplayedStatus(document, today) {
  if (document.archivedAt) {
    return { key: 'archived', tone: 'neutral' };
  }
  if (document.write && document.write.status !== 'refused') {
    return { key: 'waiting', tone: 'neutral' };
  }
  if (isCurrentDocument(document) && getExpiry(document.extracted.expiryDate, today).state === 'expired') {
    return { key: 'expired', tone: 'danger' };
  }
  const tone = STATUS_TONES[document.status];
  return tone ? { key: document.status, tone } : { key: 'unknown', tone: 'neutral' };
}

/** Returns the non-empty groups as { type, items }, in the order of DOCUMENT_TYPES. */
export function groupByType(records) {
  return DOCUMENT_TYPES.map((type) => ({
    type,
    items: records.filter((record) => resolveType(record.type) === type),
  })).filter(({ items }) => items.length > 0);
}

function applyWrite(document, item) {
  if (item.status === 'refused') {
    return { ...document, write: item };
  }
  if (item.type === 'confirmDocument') {
    const { neverExpires, title = document.title, ...extracted } = item.payload.values;
    const changes = document.status === 'review_needed' && { status: 'submitted', neverExpires, title, extracted };
    return { ...document, ...changes, write: item };
  }
  if (item.type === 'archiveDocument') {
    return { ...document, archivedAt: new Date(item.createdAt).toISOString(), write: item };
  }
  return { ...document, isDeleted: true };
}

/** Applies unsent confirmations, archivals and deletions. A document's write is its latest outbox item, if any. */
export function applyDocumentWrites(documents, items) {
  return documents
    .map((document) => items.filter(({ payload }) => payload.documentId === document.id).reduce(applyWrite, document))
    .filter(({ isDeleted }) => !isDeleted);
}
