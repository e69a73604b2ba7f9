import { MINUTE_MS } from './dates';
import { getZoneOffsetMinutes } from './timeZones';

/** Returns the instant at which the zone's clock shows date and time, or null if the phone lacks the zone. */
function getTimestampMs(date, time, timeZone) {
  const wallTimeMs = Date.parse(`${date}T${time}Z`);
  const estimatedOffsetMinutes = getZoneOffsetMinutes(timeZone, wallTimeMs);
  if (estimatedOffsetMinutes === null) {
    return null;
  }
  // The estimate is wrong within hours of a daylight saving change, so read the offset again at the estimated instant.
  return wallTimeMs - getZoneOffsetMinutes(timeZone, wallTimeMs - estimatedOffsetMinutes * MINUTE_MS) * MINUTE_MS;
}

/** Returns null for a leg without an arrival, or with a zone that the phone lacks. */
export function calculateLegDurationMinutes(leg) {
  if (!leg.arrivalTime) {
    return null;
  }
  const departureMs = getTimestampMs(leg.departureDate, leg.departureTime, leg.departureTimeZone);
  const arrivalMs = getTimestampMs(leg.arrivalDate, leg.arrivalTime, leg.arrivalTimeZone);
  return departureMs === null || arrivalMs === null ? null : (arrivalMs - departureMs) / MINUTE_MS;
}

export function hasRemainingTravel({ travelLegs }, today) {
  return travelLegs.some((leg) => (leg.arrivalDate ?? leg.departureDate) >= today);
}
