import { addDays, DAY_MS, HOUR_MS, MINUTE_MS } from './dates';
import { getDocumentTypeName } from './documents';
import { isCurrentDocument } from './expiry';
import { buildPrayerAlerts } from './prayerAlerts';
import { getPhoneOffsetMinutes } from './timeZones';

/** iOS discards what is scheduled beyond this count. */
export const MAX_SCHEDULED_COUNT = 64;
const REMINDER_DAY_COUNTS = [90, 30, 7];
const REMINDER_HOUR = 9;
// Longer than a contract. Reserving slots for reminders that are years away would leave none for prayer alerts.
const RESERVATION_PERIOD_MS = 400 * DAY_MS;
const DOCUMENT_NUMBER_PATTERN = /\d(?:[\s./-]?\d){4}/;
const HEALTH_TERMS_PATTERN =
  /medi[cks]|health|sehat|va[ck][cs]in|fever|demam|covid|drug|narkoba|al[ck]ohol|hepatitis|x-ray|\b(hiv|mcu|peme|tbc?|test?)\b/i;

/** The name shows on the lock screen, so it is null for a health document and omits a title that holds a number. */
function getPublicName({ type, title, extracted }, t) {
  if (type === 'medical' || (type === 'other' && HEALTH_TERMS_PATTERN.test(title))) {
    return null;
  }
  const hasNumber =
    DOCUMENT_NUMBER_PATTERN.test(title) ||
    (extracted.number && title?.toLowerCase().includes(extracted.number.toLowerCase()));
  return title && !hasNumber ? title : getDocumentTypeName(type, t);
}

function getReminderTimestampMs(date, phoneTimeZone) {
  const wallTimeMs = Date.parse(date) + REMINDER_HOUR * HOUR_MS;
  const estimateMs = wallTimeMs - getPhoneOffsetMinutes(phoneTimeZone, wallTimeMs) * MINUTE_MS;
  return wallTimeMs - getPhoneOffsetMinutes(phoneTimeZone, estimateMs) * MINUTE_MS;
}

function describeExpiry(documents, dayCount, t) {
  const isSingle = documents.length === 1;
  const name = isSingle && getPublicName(documents[0], t);
  return {
    title: name
      ? t('notifications.expiry.namedTitle', { name, dayCount })
      : t('notifications.expiry.title', { count: documents.length, dayCount }),
    body: t('notifications.expiry.body'),
    target: isSingle ? { name: 'Document', params: { documentId: documents[0].id } } : { name: 'Documents' },
  };
}

/** Documents that expire on the same date, as the certificates of one course do, share their reminders. */
function buildExpiryReminders({ documents, phoneTimeZone, nowMs, t }) {
  const datedDocuments = documents.filter((document) => isCurrentDocument(document) && document.extracted?.expiryDate);
  return [...new Set(datedDocuments.map(({ extracted }) => extracted.expiryDate))]
    .flatMap((expiryDate) => {
      const dueDocuments = datedDocuments.filter(({ extracted }) => extracted.expiryDate === expiryDate);
      return REMINDER_DAY_COUNTS.map((dayCount) => ({
        id: `expiry:${expiryDate}:${dayCount}`,
        channel: 'expiry',
        timestampMs: getReminderTimestampMs(addDays(expiryDate, -dayCount), phoneTimeZone),
        ...describeExpiry(dueDocuments, dayCount, t),
      }));
    })
    .filter(({ timestampMs }) => timestampMs > nowMs)
    .sort((first, second) => first.timestampMs - second.timestampMs);
}

function toPrayerNotification({ prayer, timestampMs }, t) {
  const name = t(`voyage.prayers.${prayer}`);
  return {
    id: `prayer:${prayer}:${timestampMs}`,
    channel: 'prayers',
    timestampMs,
    title: name,
    body: t('notifications.prayer.body', { name }),
    target: { name: 'Voyage', params: { tab: 'prayerTimes' } },
  };
}

/** Returns the notifications to schedule: expiry reminders first, and the soonest prayer alerts in the slots left. */
export function buildReminderPlan({ documents, preferences, phoneTimeZone, nowMs, t }) {
  const reminders = buildExpiryReminders({ documents, phoneTimeZone, nowMs, t });
  const reservedCount = reminders.filter(({ timestampMs }) => timestampMs - nowMs <= RESERVATION_PERIOD_MS).length;
  const maxCount = Math.max(0, MAX_SCHEDULED_COUNT - reservedCount);
  const alerts = buildPrayerAlerts({ preferences, phoneTimeZone, nowMs, maxCount });
  return [
    ...reminders.slice(0, MAX_SCHEDULED_COUNT - alerts.length),
    ...alerts.map((alert) => toPrayerNotification(alert, t)),
  ];
}
