const email = 'rizky@example.com';
const NOW = new Date('2027-01-11T02:41:00Z');

const createCity = (name, timeZone, latitude, longitude) => ({ id: name, name, timeZone, latitude, longitude });
const JAKARTA = { source: 'city', ...createCity('Jakarta', 'Asia/Jakarta', -6.21, 106.85) };
const shipTime = { offsetMinutes: 480, assignmentStatuses: {} };
const savedCities = [
  createCity('Makassar', 'Asia/Makassar', -5.15, 119.43),
  createCity('Mumbai', 'Asia/Kolkata', 19.07, 72.88),
  createCity('Rotterdam', 'Europe/Amsterdam', 51.92, 4.48),
  createCity('Houston', 'America/Chicago', 29.76, -95.36),
];

function createScene(name, { tab = 'worldTime', preferences = {}, now = NOW, height, prepare, run }) {
  return {
    name,
    email,
    height,
    async run(tools) {
      await tools.page.clock.setFixedTime(now);
      for (const entry of Object.entries(preferences)) {
        await tools.page.evaluate((args) => window.seabag.getScope().preferences.set(...args), entry);
      }
      await tools.page.evaluate(prepare ?? (() => {}));
      await tools.openScreen('Voyage', { tab });
      await run?.(tools);
    },
  };
}

const createPrayerScene = (name, options) => createScene(name, { tab: 'prayerTimes', ...options });

function createSearchScene(name, query) {
  return createScene(name, {
    async run({ press, fill }) {
      await press('voyage.world.addCity');
      await fill('voyage.cities.search', query);
    },
  });
}

const scenes = [
  createScene('world', { preferences: { shipTime, savedCities } }),
  createScene('world-empty', {}),
  createScene('world-editing', {
    preferences: {
      shipTime,
      savedCities: [createCity('Petropavlovsk-Kamchatsky', 'Asia/Unknown', 53.06, 158.63), ...savedCities.slice(0, 2)],
    },
    run: ({ press }) => press('voyage.world.edit'),
  }),
  createScene('ship-time', {
    preferences: { shipTime: { ...shipTime, offsetMinutes: 720 } },
    run: ({ press }) => press('voyage.ship.change'),
  }),
  {
    ...createScene('ship-time-offer', {
      preferences: { savedCities, shipTime: { ...shipTime, assignmentStatuses: { previous: 'onboard' } } },
    }),
    email: 'budi@example.com',
  },
  createSearchScene('search', 'san'),
  createSearchScene('search-empty', 'zzz'),
  createPrayerScene('prayer', { preferences: { prayerLocation: JAKARTA } }),
  createPrayerScene('prayer-polar', {
    now: new Date('2027-06-21T10:00:00Z'),
    height: 900,
    preferences: {
      shipTime: { ...shipTime, offsetMinutes: 120 },
      prayerLocation: { source: 'manual', latitude: 70.2, longitude: 18.9, timestampMs: Date.UTC(2027, 5, 20, 20) },
    },
    run: ({ press }) => press('voyage.prayer.nextDay'),
  }),
  createPrayerScene('prayer-locating', {
    prepare: () => window.seabag.context.device.location.simulateCurrentFix(() => new Promise(() => {})),
  }),
  createPrayerScene('prayer-denied', {
    prepare: () => window.seabag.context.device.location.simulatePermission('denied'),
  }),
  createPrayerScene('prayer-change-location', { run: ({ page }) => page.getByText('106°53.2′E').click() }),
  createPrayerScene('prayer-settings', { run: ({ press }) => press('voyage.prayer.settings') }),
  createPrayerScene('prayer-alerts', {
    preferences: { prayerLocation: JAKARTA, arePrayerAlertsEnabled: true },
    run: ({ press }) => press('voyage.prayer.settings'),
  }),
  createScene('position', {
    async run({ openScreen, fill, press }) {
      await openScreen('PrayerPosition');
      await fill('voyage.position.latitude', '6 06,5 s');
      await fill('voyage.position.longitude', '106 73.2 E');
      await press('voyage.position.save');
    },
  }),
];

module.exports = { scenes };
