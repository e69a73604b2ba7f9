// A calendar date is a YYYY-MM-DD string. Arithmetic runs in UTC, so the phone's zone cannot shift it.
import dayjs from 'dayjs';
import utc from 'dayjs/plugin/utc';

dayjs.extend(utc);

export const DATE_FORMAT = 'YYYY-MM-DD';
export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export function parseDate(date) {
  return dayjs.utc(date);
}

export function addDays(date, dayCount) {
  return parseDate(date).add(dayCount, 'day').format(DATE_FORMAT);
}

/** A day that the target month lacks becomes its last day. */
export function addMonths(date, monthCount) {
  return parseDate(date).add(monthCount, 'month').format(DATE_FORMAT);
}

/** Negative when endDate is before startDate. */
export function countDaysBetween(startDate, endDate) {
  return Math.round((Date.parse(endDate) - Date.parse(startDate)) / DAY_MS);
}

/** Returns a dayjs value in UTC mode whose fields are those of a clock at utcOffsetMinutes. */
export function getWallTime(timestampMs, utcOffsetMinutes) {
  return dayjs.utc(timestampMs + utcOffsetMinutes * MINUTE_MS);
}
