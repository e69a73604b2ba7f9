import { countDaysBetween, DATE_FORMAT, getWallTime } from './dates';
import { isSunUp } from './sun';
import { getPhoneOffsetMinutes, getZoneOffsetMinutes } from './timeZones';

export const formatSign = (value) => (value < 0 ? '−' : '+');

/** "UTC+8", "UTC−3:30" or "UTC". */
export function formatUtcOffset(offsetMinutes) {
  const hours = Math.floor(Math.abs(offsetMinutes) / 60);
  const minutes = Math.abs(offsetMinutes) % 60;
  return offsetMinutes === 0 ? 'UTC' : `UTC${formatSign(offsetMinutes)}${hours}${minutes ? `:${minutes}` : ''}`;
}

export function formatClockTime(timestampMs, offsetMinutes) {
  return getWallTime(timestampMs, offsetMinutes).format('HH:mm');
}

/** Returns the city's clock relative to the phone's, or null if the phone's database lacks the city's zone. */
export function readCityClock(city, { phoneTimeZone, nowMs }) {
  const offsetMinutes = getZoneOffsetMinutes(city.timeZone, nowMs);
  if (offsetMinutes === null) {
    return null;
  }
  const phoneOffsetMinutes = getPhoneOffsetMinutes(phoneTimeZone, nowMs);
  const getDate = (offset) => getWallTime(nowMs, offset).format(DATE_FORMAT);
  return {
    time: formatClockTime(nowMs, offsetMinutes),
    date: getDate(offsetMinutes),
    dayShift: countDaysBetween(getDate(phoneOffsetMinutes), getDate(offsetMinutes)),
    differenceMinutes: offsetMinutes - phoneOffsetMinutes,
    isDaytime: isSunUp(city, nowMs),
  };
}
