import 'dayjs/locale/id';

import { addDays, DATE_FORMAT, parseDate } from '../lib/dates';
import { getPhoneWallTime } from '../lib/timeZones';

const KILOBYTE = 1024;
const MEGABYTE = 1024 * KILOBYTE;

/** A date is a YYYY-MM-DD string. An instant is an ISO string or a timestamp, shown on the phone's clock. */
export function createFormatters({ t, language, timeZone, today }) {
  const formatDate = (date, pattern = 'D MMM YYYY') => parseDate(date).locale(language).format(pattern);
  const getWallTime = (instant) => getPhoneWallTime(timeZone, new Date(instant).getTime());
  const getDateOfInstant = (instant) => getWallTime(instant).format(DATE_FORMAT);
  const formatTime = (instant) => getWallTime(instant).format('HH:mm');

  /** Omits the current year. */
  function formatShortDate(date) {
    return formatDate(date, date.slice(0, 4) === today.slice(0, 4) ? 'D MMM' : undefined);
  }

  return {
    formatDate,
    formatShortDate,
    formatTime,
    getDateOfInstant,

    /** "Today 08:10", "Yesterday" or "7 Jan". */
    formatInstant(instant) {
      const date = getDateOfInstant(instant);
      if (date === today) {
        return t('common.todayAt', { time: formatTime(instant) });
      }
      return date === addDays(today, -1) ? t('common.yesterday') : formatShortDate(date);
    },

    /** "07:15" today, otherwise "7 Jan 07:15". */
    formatTimeWithDate(instant) {
      const date = getDateOfInstant(instant);
      return date === today ? formatTime(instant) : `${formatShortDate(date)} ${formatTime(instant)}`;
    },

    formatBytes(byteCount) {
      return byteCount < MEGABYTE
        ? `${Math.ceil(byteCount / KILOBYTE)} KB`
        : `${(byteCount / MEGABYTE).toFixed(1).replace('.', t('common.decimalSeparator'))} MB`;
    },

    /** Takes an ApiError or an outbox item's refusal. A code that this version lacks gets a general message. */
    formatError: (error) => t([`errors.${error.code}`, 'errors.unknown']),

    /** Takes one value of an error's fields. */
    formatFieldError: ({ code }) => t([`fieldErrors.${code}`, 'fieldErrors.invalid']),
  };
}
