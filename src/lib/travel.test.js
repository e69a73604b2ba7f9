import { calculateLegDurationMinutes } from './travel';

function buildLeg(departure, arrival) {
  const [departureDate, departureTime, departureTimeZone] = departure.split(' ');
  const [arrivalDate, arrivalTime, arrivalTimeZone] = arrival.split(' ');
  return { departureDate, departureTime, departureTimeZone, arrivalDate, arrivalTime, arrivalTimeZone };
}

test.each([
  ['2027-02-01 08:35 Asia/Jakarta', '2027-02-01 11:25 Asia/Singapore', 110],
  ['2028-03-01 00:30 Asia/Tokyo', '2028-02-29 17:30 America/Los_Angeles', 600],
  ['2027-03-28 01:30 Europe/Amsterdam', '2027-03-28 03:30 Europe/Amsterdam', 60],
  ['2027-02-01 08:35 Asia/Jakarta', '2027-02-01 11:25 Asia/Unknown', null],
  ['2027-02-01 08:35 Asia/Jakarta', '', null],
])('the duration from %s to %s is %p minutes', (departure, arrival, expectedMinutes) => {
  expect(calculateLegDurationMinutes(buildLeg(departure, arrival))).toBe(expectedMinutes);
});
