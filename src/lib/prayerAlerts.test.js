import { buildPrayerAlerts } from './prayerAlerts';

const prayerLocation = {
  source: 'city',
  name: 'Jakarta',
  timeZone: 'Asia/Jakarta',
  latitude: -6.21,
  longitude: 106.85,
};
const options = { phoneTimeZone: 'UTC', nowMs: Date.parse('2027-01-11T13:00+07:00'), maxCount: 6 };

test('alerts are the soonest prayers, without sunrise, up to maxCount', () => {
  const alerts = buildPrayerAlerts({ ...options, preferences: { prayerLocation, arePrayerAlertsEnabled: true } });

  expect(alerts.map(({ prayer }) => prayer)).toEqual(['asr', 'maghrib', 'isha', 'fajr', 'dhuhr', 'asr']);
});

test.each([
  ['alerts are off', { preferences: { prayerLocation } }],
  ['no location is chosen', { preferences: { arePrayerAlertsEnabled: true } }],
  ['expiry reminders fill every slot', { preferences: { prayerLocation, arePrayerAlertsEnabled: true }, maxCount: 0 }],
])('there are no alerts when %s', (_name, fields) => {
  expect(buildPrayerAlerts({ ...options, ...fields })).toEqual([]);
});
