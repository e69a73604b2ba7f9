import { countDaysBetween } from './dates';

export const EXPIRY_WARNING_DAY_COUNT = 90;

/** Returns { state: 'expired' | 'expiring' | 'valid', remainingDayCount }. Without an expiryDate, the count is null. */
export function getExpiry(expiryDate, today) {
  if (!expiryDate) {
    return { state: 'valid', remainingDayCount: null };
  }
  const remainingDayCount = countDaysBetween(today, expiryDate);
  if (remainingDayCount < 0) {
    return { state: 'expired', remainingDayCount };
  }
  return { state: remainingDayCount <= EXPIRY_WARNING_DAY_COUNT ? 'expiring' : 'valid', remainingDayCount };
}

/** Only a submitted or verified document that is not archived raises expiry alerts. */
export function isCurrentDocument(document) {
  return !document.archivedAt && (document.status === 'submitted' || document.status === 'verified');
}
