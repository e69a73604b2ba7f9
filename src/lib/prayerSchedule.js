import { addDays, countDaysBetween, DATE_FORMAT, getWallTime, HOUR_MS } from './dates';
import { calculatePrayerTimes, MINUTES_PER_DEGREE, TIME_NAMES } from './prayerTimes';
import { getPhoneOffsetMinutes, getZoneOffsetMinutes } from './timeZones';

const DAY_MINUTES = 24 * 60;
const INDONESIAN_ZONES = ['Asia/Jakarta', 'Asia/Pontianak', 'Asia/Makassar', 'Asia/Jayapura'];

export function getDefaultPrayerMethod(timeZones) {
  return timeZones.some((timeZone) => INDONESIAN_ZONES.includes(timeZone)) ? 'Kemenag' : 'MWL';
}

function selectClock({ location, shipTime, phoneTimeZone }) {
  if (location?.timeZone && getZoneOffsetMinutes(location.timeZone, 0) !== null) {
    return { kind: 'city', getOffsetMinutes: (timestampMs) => getZoneOffsetMinutes(location.timeZone, timestampMs) };
  }
  return shipTime
    ? { kind: 'ship', getOffsetMinutes: () => shipTime.offsetMinutes }
    : { kind: 'phone', getOffsetMinutes: (timestampMs) => getPhoneOffsetMinutes(phoneTimeZone, timestampMs) };
}

/**
 * Returns { location, method, asrConvention, clock } from the user's stored preferences. location is absent until
 * chosen, then { source: 'device' | 'city' | 'manual', latitude, longitude }, with name and timeZone for a city and
 * timestampMs otherwise.
 */
export function resolvePrayerSettings({ preferences, phoneTimeZone }) {
  const { prayerLocation: location, prayerMethod, asrConvention, shipTime } = preferences;
  return {
    location,
    method: prayerMethod ?? getDefaultPrayerMethod([phoneTimeZone, location?.timeZone]),
    asrConvention: asrConvention ?? 'standard',
    clock: selectClock({ location, shipTime, phoneTimeZone }),
  };
}

/** Returns { date, time } on a clock of resolvePrayerSettings. */
export function readClock(clock, timestampMs) {
  const wallTime = getWallTime(timestampMs, clock.getOffsetMinutes(timestampMs));
  return { date: wallTime.format(DATE_FORMAT), time: wallTime.format('HH:mm') };
}

function calculateTimes({ location: { latitude, longitude }, method, asrConvention }, date, utcOffsetMinutes) {
  return calculatePrayerTimes({ latitude, longitude, date, utcOffsetMinutes, method, asrConvention });
}

/** Returns { isEstimated, entries }. An entry is { name, timestampMs, time, dayShift }: dayShift is 1 past midnight. */
export function buildPrayerDay(settings, date) {
  const times = calculateTimes(settings, date, settings.clock.getOffsetMinutes(Date.parse(date) + 12 * HOUR_MS));
  const entries = TIME_NAMES.map((name) => {
    const timestampMs = times[name].getTime();
    const reading = readClock(settings.clock, timestampMs);
    return { name, timestampMs, time: reading.time, dayShift: countDaysBetween(date, reading.date) };
  });
  return { isEstimated: times.isEstimated, entries };
}

/** Returns the next count prayers after nowMs as [{ prayer, timestampMs }]. Sunrise is not a prayer. */
export function listUpcomingPrayers(settings, { nowMs, count }) {
  // Solar time, on the clock's side of the date line, has exactly one Dhuhr on every date.
  const solarOffsetMinutes = Math.round(settings.location.longitude * MINUTES_PER_DEGREE);
  const dayShift = Math.round((settings.clock.getOffsetMinutes(nowMs) - solarOffsetMinutes) / DAY_MINUTES);
  const utcOffsetMinutes = solarOffsetMinutes + dayShift * DAY_MINUTES;
  const today = getWallTime(nowMs, utcOffsetMinutes).format(DATE_FORMAT);

  const prayers = [];
  // Yesterday's Isha can be after midnight.
  for (let date = addDays(today, -1); prayers.length < count; date = addDays(date, 1)) {
    const times = calculateTimes(settings, date, utcOffsetMinutes);
    const names = TIME_NAMES.filter((name) => name !== 'sunrise' && times[name] > nowMs);
    prayers.push(...names.map((prayer) => ({ prayer, timestampMs: times[prayer].getTime() })));
  }
  return prayers.sort((first, second) => first.timestampMs - second.timestampMs).slice(0, count);
}
