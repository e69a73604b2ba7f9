// The Astronomical Almanac's low-precision solar position, good to about 0.01°. adhan does not export its own.
import { DAY_MS } from './dates';

const J2000_MS = Date.UTC(2000, 0, 1, 12);
const RADIANS_PER_DEGREE = Math.PI / 180;
const OBLIQUITY_DEGREES = 23.436;
const SUNRISE_ALTITUDE_DEGREES = -0.833;

const sin = (degrees) => Math.sin(degrees * RADIANS_PER_DEGREE);
const cos = (degrees) => Math.cos(degrees * RADIANS_PER_DEGREE);

/** Returns { declination, greenwichHourAngle } in degrees. */
export function calculateSunPosition(timestampMs) {
  const dayCount = (timestampMs - J2000_MS) / DAY_MS;
  const meanAnomaly = 357.528 + 0.9856003 * dayCount;
  const eclipticLongitude = 280.46 + 0.9856474 * dayCount + 1.915 * sin(meanAnomaly) + 0.02 * sin(2 * meanAnomaly);
  const rightAscension = Math.atan2(cos(OBLIQUITY_DEGREES) * sin(eclipticLongitude), cos(eclipticLongitude));
  return {
    declination: Math.asin(sin(OBLIQUITY_DEGREES) * sin(eclipticLongitude)) / RADIANS_PER_DEGREE,
    greenwichHourAngle: 280.4606 + 360.98564737 * dayCount - rightAscension / RADIANS_PER_DEGREE,
  };
}

export function isSunUp({ latitude, longitude }, timestampMs) {
  const { declination, greenwichHourAngle } = calculateSunPosition(timestampMs);
  const altitudeSine =
    sin(latitude) * sin(declination) + cos(latitude) * cos(declination) * cos(greenwichHourAngle + longitude);
  return altitudeSine > sin(SUNRISE_ALTITUDE_DEGREES);
}
