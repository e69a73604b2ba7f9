import { DAY_MS } from './dates';
import { buildPrayerDay, listUpcomingPrayers, readClock, resolvePrayerSettings } from './prayerSchedule';

const JAKARTA = { source: 'city', name: 'Jakarta', timeZone: 'Asia/Jakarta', latitude: -6.21, longitude: 106.85 };
const ROTTERDAM = { source: 'city', name: 'Rotterdam', timeZone: 'Europe/Amsterdam', latitude: 51.92, longitude: 4.48 };
const AT_SEA = { source: 'manual', latitude: 5, longitude: 179.9, timestampMs: 0 };
const shipTime = { offsetMinutes: 720 };

const resolveSettings = (preferences, phoneTimeZone = 'UTC') => resolvePrayerSettings({ preferences, phoneTimeZone });

test.each([
  ['a city, even with ship’s time set', 'city', { prayerLocation: JAKARTA, shipTime }],
  ['a position with ship’s time set', 'ship', { prayerLocation: AT_SEA, shipTime }],
  ['a position with ship’s time set to UTC', 'ship', { prayerLocation: AT_SEA, shipTime: { offsetMinutes: 0 } }],
  ['a position without ship’s time', 'phone', { prayerLocation: AT_SEA, shipTime: null }],
  ['a city whose zone the phone lacks', 'phone', { prayerLocation: { ...JAKARTA, timeZone: 'Asia/Unknown' } }],
])('%s uses the %s clock', (_name, expectedKind, preferences) => {
  expect(resolveSettings(preferences).clock.kind).toBe(expectedKind);
});

test('a phone in Los Angeles shows Jakarta’s date and clock for Jakarta', () => {
  const { clock } = resolveSettings({ prayerLocation: JAKARTA }, 'America/Los_Angeles');

  expect(readClock(clock, Date.parse('2027-01-11T02:41Z'))).toEqual({ date: '2027-01-11', time: '09:41' });
});

test.each([
  ['Kemenag', JAKARTA, 'UTC'],
  ['Kemenag', ROTTERDAM, 'Asia/Makassar'],
  ['MWL', ROTTERDAM, 'UTC'],
])('the default method is Kemenag only for an Indonesian city or phone (%#)', (expected, prayerLocation, timeZone) => {
  expect(resolveSettings({ prayerLocation }, timeZone).method).toBe(expected);
});

test('an Isha after midnight is marked as next day', () => {
  const { entries } = buildPrayerDay(resolveSettings({ prayerLocation: ROTTERDAM }), '2027-06-21');

  expect(entries.map(({ dayShift }) => dayShift)).toEqual([0, 0, 0, 0, 0, 1]);
});

test('the day that summer time starts shows Dhuhr an hour later', () => {
  const settings = resolveSettings({ prayerLocation: ROTTERDAM });

  const hours = ['2027-03-27', '2027-03-28'].map((date) => buildPrayerDay(settings, date).entries[2].time.slice(0, 2));

  expect(hours).toEqual(['12', '13']);
});

test.each([
  ['just after midnight, before yesterday’s Isha', ROTTERDAM, '2027-06-22T00:01+02:00', 'isha'],
  ['between Fajr and sunrise', JAKARTA, '2027-01-11T05:00+07:00', 'dhuhr'],
  ['after Isha', JAKARTA, '2027-01-11T22:00+07:00', 'fajr'],
])('the next prayer %s', (_name, prayerLocation, instant, expectedPrayer) => {
  const [{ prayer }] = listUpcomingPrayers(resolveSettings({ prayerLocation }), {
    nowMs: Date.parse(instant),
    count: 1,
  });

  expect(prayer).toBe(expectedPrayer);
});

test('upcoming prayers skip and repeat no day on a clock 12 hours from solar time', () => {
  const prayers = listUpcomingPrayers(resolveSettings({ prayerLocation: AT_SEA }), {
    nowMs: Date.parse('2027-01-01'),
    count: 5 * 365,
  });

  const dhuhrTimes = prayers.filter(({ prayer }) => prayer === 'dhuhr').map(({ timestampMs }) => timestampMs);
  const dayGaps = dhuhrTimes
    .slice(1)
    .map((timestampMs, index) => Math.round((timestampMs - dhuhrTimes[index]) / DAY_MS));
  expect(new Set(dayGaps)).toEqual(new Set([1]));
});
