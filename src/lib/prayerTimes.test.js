import fc from 'fast-check';

import { addDays, DATE_FORMAT, getWallTime, MINUTE_MS } from './dates';
import {
  ASR_CONVENTIONS,
  calculatePrayerTimes,
  calculateQiblaBearing,
  PRAYER_METHODS,
  TIME_NAMES,
} from './prayerTimes';

const JAKARTA = { latitude: -6.170089, longitude: 106.83105, utcOffsetMinutes: 420 };
const MAKKAH = { latitude: 21.427009, longitude: 39.828685, utcOffsetMinutes: 180 };
const TROMSO = { latitude: 69.65, longitude: 18.96, utcOffsetMinutes: 60 };

const calculateTimes = (input) => calculatePrayerTimes({ method: 'MWL', asrConvention: 'standard', ...input });
const getClockDate = (time, utcOffsetMinutes) => getWallTime(time.getTime(), utcOffsetMinutes).format(DATE_FORMAT);

function expectOrderedTimes(times) {
  TIME_NAMES.slice(1).forEach((name, index) => expect(times[name] - times[TIME_NAMES[index]]).toBeGreaterThan(0));
}

// Jakarta: Kementerian Agama RI, SIHAT. Makkah: the Umm al-Qura calendar, from adhan's test data (MIT).
test.each([
  ['Kemenag', '2027-01-08', JAKARTA, ['04:23', '05:42', '12:03', '15:28', '18:16', '19:31']],
  ['Kemenag', '2027-05-08', JAKARTA, ['04:35', '05:50', '11:53', '15:13', '17:48', '19:00']],
  ['Makkah', '2016-01-05', MAKKAH, ['05:39', '06:59', '12:26', '15:32', '17:53', '19:23']],
])('%s on %s is within 1 minute of the published table', (method, date, location, expectedTimes) => {
  const times = calculateTimes({ ...location, date, method });

  TIME_NAMES.forEach((name, index) => {
    const expectedMs = Date.parse(`${date}T${expectedTimes[index]}Z`) - location.utcOffsetMinutes * MINUTE_MS;
    expect(Math.abs(times[name] - expectedMs)).toBeLessThanOrEqual(MINUTE_MS);
  });
});

test.each([
  ['2027-02-07', 90],
  ['2027-02-08', 120],
  ['2027-03-08', 120],
  ['2027-03-09', 90],
  ['2028-02-01', 120],
])('the Makkah method on %s puts Isha %i minutes after Maghrib', (date, expectedMinutes) => {
  const { maghrib, isha } = calculateTimes({ ...MAKKAH, date, method: 'Makkah' });

  expect((isha - maghrib) / MINUTE_MS).toBe(expectedMinutes);
});

test('Hanafi Asr is later than standard Asr', () => {
  const input = { ...JAKARTA, date: '2027-01-08' };

  expect(calculateTimes({ ...input, asrConvention: 'hanafi' }).asr - calculateTimes(input).asr).toBeGreaterThan(
    45 * MINUTE_MS,
  );
});

test.each([
  ['Ushuaia in December', { latitude: -54.81, longitude: -68.32, utcOffsetMinutes: -180, date: '2027-12-21' }],
  ['Rotterdam in June', { latitude: 51.92, longitude: 4.48, utcOffsetMinutes: 120, date: '2027-06-21' }],
])('%s takes Fajr and Isha from the angle’s share of the night', (_name, input) => {
  const { fajr, sunrise, maghrib, isha, isEstimated } = calculateTimes(input);
  const nightMs = calculateTimes({ ...input, date: addDays(input.date, 1) }).sunrise - maghrib;

  expect(Math.abs(sunrise - fajr - (nightMs * 18) / 60)).toBeLessThan(1.5 * MINUTE_MS);
  expect(Math.abs(isha - maghrib - (nightMs * 17) / 60)).toBeLessThan(1.5 * MINUTE_MS);
  expect(isEstimated).toBe(false);
});

test.each(['2027-06-21', '2027-12-21'])('Tromsø on %s has six ordered times, labelled as estimated', (date) => {
  const times = calculateTimes({ ...TROMSO, date });

  expectOrderedTimes(times);
  expect(times.isEstimated).toBe(true);
});

test('Tromsø at the equinox is not estimated', () => {
  expect(calculateTimes({ ...TROMSO, date: '2027-03-21' }).isEstimated).toBe(false);
});

test.each([
  ['Apia', -13.83, -171.77, 780],
  ['Kiritimati', 1.87, -157.43, 840],
  ['179.9° W on UTC+12', 10, -179.9, 720],
  ['179.9° E on UTC−12', 10, 179.9, -720],
  ['180° W on UTC−12', 10, -180, -720],
])('Dhuhr at %s falls on the requested date', (_name, latitude, longitude, utcOffsetMinutes) => {
  const { dhuhr } = calculateTimes({ latitude, longitude, utcOffsetMinutes, date: '2027-11-03' });

  expect(getClockDate(dhuhr, utcOffsetMinutes)).toBe('2027-11-03');
});

test('Dhuhr falls on every date of a year on a clock 12 hours from solar time', () => {
  const dates = Array.from({ length: 365 }, (_, index) => addDays('2027-01-01', index));

  const dhuhrDates = dates.map((date) =>
    getClockDate(calculateTimes({ latitude: 0, longitude: 180, utcOffsetMinutes: 0, date }).dhuhr, 0),
  );

  expect(dhuhrDates).toEqual(dates);
});

test('any position, date, clock and method gives six ordered times with Dhuhr on the requested date', () => {
  const createDegrees = (limit) => fc.integer({ min: -limit * 100, max: limit * 100 }).map((value) => value / 100);
  const inputs = fc.record({
    latitude: createDegrees(90),
    longitude: createDegrees(180),
    date: fc.integer({ min: 0, max: 30 * 365 }).map((dayCount) => addDays('2020-01-01', dayCount)),
    utcOffsetMinutes: fc.integer({ min: -48, max: 56 }).map((quarterHours) => quarterHours * 15),
    method: fc.constantFrom(...PRAYER_METHODS),
    asrConvention: fc.constantFrom(...ASR_CONVENTIONS),
  });

  fc.assert(
    fc.property(inputs, (input) => {
      const times = calculatePrayerTimes(input);

      expectOrderedTimes(times);
      expect(getClockDate(times.dhuhr, input.utcOffsetMinutes)).toBe(input.date);
    }),
    { seed: 5, numRuns: 1500 },
  );
});

test.each([{ latitude: 91 }, { longitude: NaN }, { date: 'today' }, { method: 'Other' }])('%p is refused', (fields) => {
  expect(() => calculateTimes({ ...JAKARTA, date: '2027-01-08', ...fields })).toThrow(RangeError);
});

test('the qibla from Jakarta is 295° true', () => {
  expect(calculateQiblaBearing(JAKARTA)).toBe(295);
});
