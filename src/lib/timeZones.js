import { getWallTime, MINUTE_MS } from './dates';

// Older Android releases know only the former name of a renamed zone.
const FORMER_ZONE_NAMES = {
  'America/Nuuk': 'America/Godthab',
  'Asia/Yangon': 'Asia/Rangoon',
  'Europe/Kyiv': 'Europe/Kiev',
  'Pacific/Kanton': 'Pacific/Enderbury',
};

const formattersByZone = new Map();

function createFormatter(timeZone) {
  try {
    return new Intl.DateTimeFormat('en-US', {
      timeZone,
      hour12: false,
      year: 'numeric',
      month: 'numeric',
      day: 'numeric',
      hour: 'numeric',
      minute: 'numeric',
    });
  } catch {
    return timeZone in FORMER_ZONE_NAMES ? createFormatter(FORMER_ZONE_NAMES[timeZone]) : null;
  }
}

/** Returns the zone's offset from UTC at that instant, or null if the phone's database lacks the zone. */
export function getZoneOffsetMinutes(timeZone, timestampMs) {
  if (!formattersByZone.has(timeZone)) {
    formattersByZone.set(timeZone, createFormatter(timeZone));
  }
  const formatter = formattersByZone.get(timeZone);
  if (!formatter) {
    return null;
  }
  // Hermes on iOS mislabels the parts of formatToParts, so parse the output of format. Midnight can be hour 24.
  const [month, day, year, hour, minute] = formatter.format(timestampMs).match(/\d+/g).map(Number);
  return Date.UTC(year, month - 1, day, hour % 24, minute) / MINUTE_MS - Math.floor(timestampMs / MINUTE_MS);
}

/** Date keeps the old zone in Hermes after the phone's zone changes, so it serves only for an unknown zone name. */
export function getPhoneOffsetMinutes(phoneTimeZone, timestampMs) {
  return getZoneOffsetMinutes(phoneTimeZone, timestampMs) ?? -new Date(timestampMs).getTimezoneOffset();
}

export function getPhoneWallTime(phoneTimeZone, timestampMs) {
  return getWallTime(timestampMs, getPhoneOffsetMinutes(phoneTimeZone, timestampMs));
}
