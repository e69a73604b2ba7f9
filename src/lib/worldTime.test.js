import { formatUtcOffset, readCityClock } from './worldTime';

const HOUSTON = { timeZone: 'America/Chicago', latitude: 29.76, longitude: -95.36 };
const TROMSO = { timeZone: 'Europe/Oslo', latitude: 69.65, longitude: 18.96 };

const readClock = (city, instant) => readCityClock(city, { phoneTimeZone: 'Asia/Jakarta', nowMs: Date.parse(instant) });

test('a city’s clock is relative to the phone’s', () => {
  expect(readClock(HOUSTON, '2027-01-11T02:41Z')).toEqual({
    time: '20:41',
    date: '2027-01-10',
    dayShift: -1,
    differenceMinutes: -780,
    isDaytime: false,
  });
});

test.each([
  ['Houston just before sunrise', false, HOUSTON, '2027-01-11T07:12-06:00'],
  ['Houston just after sunrise', true, HOUSTON, '2027-01-11T07:22-06:00'],
  ['Tromsø at midnight in June', true, TROMSO, '2027-06-21T00:00+02:00'],
  ['Tromsø at noon in December', false, TROMSO, '2027-12-21T12:00+01:00'],
])('daytime follows the sun: %s gives %p', (_name, expected, city, instant) => {
  expect(readClock(city, instant).isDaytime).toBe(expected);
});

test.each([
  [0, 'UTC'],
  [480, 'UTC+8'],
  [-210, 'UTC−3:30'],
  [-30, 'UTC−0:30'],
  [345, 'UTC+5:45'],
])('an offset of %i minutes reads %s', (offsetMinutes, expected) => {
  expect(formatUtcOffset(offsetMinutes)).toBe(expected);
});
