import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { HOUR_MS } from '../../src/lib/dates';
import { fill, getDateFromToday, launchSignedInApp, press } from '../support/testApp';
import { createTestDevice } from '../support/testDevice';
import { setUpServer } from '../support/testServer';

let mockIsCityListLoaded = false;
jest.mock('../../src/data/cities.json', () => {
  mockIsCityListLoaded = true;
  return jest.requireActual('../../src/data/cities.json');
});

const server = setUpServer();

const SEARCH_LABEL = 'City, port or country';
const JAKARTA = { id: 'jakarta', name: 'Jakarta', timeZone: 'Asia/Jakarta', latitude: -6.21, longitude: 106.85 };
const MUMBAI = { id: 'mumbai', name: 'Mumbai', timeZone: 'Asia/Kolkata', latitude: 19.07, longitude: 72.88 };

async function openVoyage({ tab, device = createTestDevice(), preferences = {}, user } = {}) {
  const app = await launchSignedInApp(server, user ?? (await server.office.createUser()), { device });
  for (const [name, value] of Object.entries(preferences)) {
    await app.getScope().preferences.set(name, value);
  }
  await app.openScreen('Voyage', { tab });
  return app;
}

const openPrayerTimes = (options) => openVoyage({ tab: 'prayerTimes', ...options });

function returnToForeground({ appState }) {
  act(() => appState.simulateChange('background'));
  act(() => appState.simulateChange('active'));
}

// First in the file, because a module stays loaded.
test('the city list is not loaded at launch or to show saved cities', async () => {
  await openVoyage({ preferences: { savedCities: [JAKARTA] } });

  await screen.findByText('Jakarta');

  expect(mockIsCityListLoaded).toBe(false);
});

test('acceptance check 10: prayer times without location', async () => {
  const device = createTestDevice();
  device.location.simulatePermission('denied');
  await openVoyage({ device });

  await press('Prayer times', 'tab');
  expect(await screen.findByText('Location is off for Seabag')).toBeOnTheScreen();
  await fill(SEARCH_LABEL, 'jakarta');
  await press(/^Jakarta/);

  for (const name of ['Fajr', 'Sunrise', 'Dhuhr', 'Asr', 'Maghrib', 'Isha']) {
    expect(await screen.findByLabelText(new RegExp(`^${name}, \\d\\d:\\d\\d`))).toBeOnTheScreen();
  }
});

test('a city added offline is still listed after a restart', async () => {
  const app = await openVoyage();
  app.goOffline();
  await press('Add a city');
  await fill(SEARCH_LABEL, 'KATHMANDU');
  await press(/^Kathmandu/);
  await screen.findByText(/\+5 h 45 min/);

  await (await app.restart()).openScreen('Voyage');

  expect(await screen.findByLabelText(/^Kathmandu, \d\d:\d\d, (Today|Tomorrow), \+5 h 45 min/)).toBeOnTheScreen();
});

test('a removed city leaves the list', async () => {
  await openVoyage({ preferences: { savedCities: [JAKARTA, MUMBAI] } });

  await press('Edit list');
  await press('Remove Jakarta');

  await waitFor(() => expect(screen.queryByText('Jakarta')).not.toBeOnTheScreen());
  expect(screen.getByText('Mumbai')).toBeOnTheScreen();
});

test('offsets follow a change of the phone’s zone while the app runs', async () => {
  const { device } = await openVoyage({ preferences: { savedCities: [MUMBAI] } });
  await screen.findByText(/\+5 h 30 min/);

  device.locale.getTimeZone = () => 'Asia/Jakarta';
  returnToForeground(device);

  expect(await screen.findByText(/−1 h 30 min/)).toBeOnTheScreen();
});

test('a zone that the phone lacks is explained, and the other cities still show', async () => {
  await openVoyage({ preferences: { savedCities: [{ ...JAKARTA, timeZone: 'Asia/Unknown' }, MUMBAI] } });

  expect(await screen.findByText(/Update your phone’s system/)).toBeOnTheScreen();
  expect(screen.getByText(/\+5 h 30 min/)).toBeOnTheScreen();
});

test('ship’s time is set in half-hour steps and becomes the clock of a position', async () => {
  await openVoyage({ device: createTestDevice({ timeZone: 'Asia/Jakarta' }) });

  await press('Set ship’s time');
  await press('Forward 30 minutes');
  await screen.findByText('UTC+7:30');
  await press('Save');
  await screen.findByText('Ship’s time · UTC+7:30');
  await press('Prayer times', 'tab');

  await screen.findByText('Phone’s fix, just now');
  expect(screen.getByText('Ship’s time · UTC+7:30')).toBeOnTheScreen();
});

test('ship’s time can be cleared from the offer that follows a completed assignment', async () => {
  const user = await server.office.createUser();
  const assignment = {
    externalId: `${user.externalId}-assignment`,
    userExternalId: user.externalId,
    vesselName: 'MV Sinar Bali',
    rank: 'Second Officer',
    port: 'Singapore',
    plannedJoin: getDateFromToday(-180),
  };
  await server.office.putRecord('assignments', { ...assignment, status: 'onboard' });
  const app = await openVoyage({ user });
  await press('Set ship’s time');
  await press('Save');
  await screen.findByText('Ship’s time · UTC');

  await server.office.putRecord('assignments', { ...assignment, status: 'completed' });
  await app.synchronize();
  await screen.findByText('Your assignment is completed');
  await press('Clear ship’s time');

  expect(await screen.findByText('Phone’s time · UTC')).toBeOnTheScreen();
});

test('a phone in Los Angeles shows Jakarta’s prayer times on Jakarta’s clock', async () => {
  await openPrayerTimes({
    device: createTestDevice({ timeZone: 'America/Los_Angeles' }),
    preferences: { prayerLocation: { source: 'city', ...JAKARTA } },
  });

  expect(await screen.findByText('Jakarta time · UTC+7')).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Dhuhr, 1[12]:\d\d/)).toBeOnTheScreen();
});

test('a last known position is shown with its age', async () => {
  const device = createTestDevice();
  device.location.simulateCurrentFix(() => Promise.reject(new Error('Current location is unavailable.')));
  device.location.simulateLastKnownFix({ latitude: 1.25, longitude: 103.5, timestampMs: Date.now() - 80 * HOUR_MS });

  await openPrayerTimes({ device });

  expect(await screen.findByText(/Update if the ship has moved · Phone’s fix, 3 days ago/)).toBeOnTheScreen();
});

test('with no fix at all the city picker opens, and leads to a typed position', async () => {
  const device = createTestDevice();
  device.location.simulateCurrentFix(() => Promise.reject(new Error('Current location is unavailable.')));
  await openPrayerTimes({ device });

  await screen.findByText('No position fix');
  await press(/^Type a position/);
  await fill('Latitude', "06°06,5'S 106°53,2'E");
  await press('Use this position');

  expect(await screen.findByText('06°06.5′S 106°53.2′E')).toBeOnTheScreen();
});

test('a fix that arrives after a city was chosen does not replace the city', async () => {
  const device = createTestDevice();
  let resolveFix;
  device.location.simulateCurrentFix(() => new Promise((resolve) => (resolveFix = resolve)));
  await openPrayerTimes({ device });
  await press(/^Choose a city/);
  await fill(SEARCH_LABEL, 'jakarta');
  await press(/^Jakarta/);
  await screen.findByText('Jakarta time · UTC+7');

  resolveFix({ latitude: 1.25, longitude: 103.5, timestampMs: Date.now() });

  await waitFor(() => expect(screen.queryByText('Finding your position…')).not.toBeOnTheScreen());
  expect(screen.getByText('Jakarta time · UTC+7')).toBeOnTheScreen();
});

test('an old fix is renewed when the screen opens', async () => {
  const device = createTestDevice();
  device.location.simulatePermission('granted');
  const prayerLocation = { source: 'device', latitude: 1.25, longitude: 103.5, timestampMs: Date.now() - HOUR_MS };

  await openPrayerTimes({ device, preferences: { prayerLocation } });

  expect(await screen.findByText('06°03.5′S 106°53.2′E')).toBeOnTheScreen();
});

test('the chosen method is named with the times', async () => {
  const app = await openPrayerTimes({ preferences: { prayerLocation: { source: 'city', ...JAKARTA } } });

  await press('Prayer settings');
  await press(/^Karachi/, 'radio');
  await screen.findByRole('radio', { name: /^Karachi/, checked: true });
  app.goBack();

  expect(await screen.findByText('Karachi')).toBeOnTheScreen();
});

test('prayer alerts are scheduled again after a visit to the setting for exact alarms', async () => {
  const { device } = await openPrayerTimes({ preferences: { prayerLocation: { source: 'city', ...JAKARTA } } });
  await press('Prayer settings');
  fireEvent(await screen.findByLabelText('Prayer alerts'), 'valueChange', true);
  await waitFor(() => expect(device.notifications.scheduled.size).toBeGreaterThan(50));
  const scheduleSpy = jest.spyOn(device.notifications, 'schedule');

  await press(/^Get alerts on time/);
  returnToForeground(device);

  expect(device.system.openSettings).toHaveBeenCalled();
  await waitFor(() => expect(scheduleSpy.mock.calls.length).toBeGreaterThan(50));
});

test('the location is in no request and no socket message', async () => {
  const device = createTestDevice();
  const socketMessages = [];
  const { createWebSocket } = device.network;
  device.network.createWebSocket = (url) => {
    const socket = createWebSocket(url);
    const send = socket.send.bind(socket);
    socket.send = (message) => socketMessages.push(url + message) && send(message);
    return socket;
  };
  device.location.simulateCurrentFix(async () => ({ latitude: 12.3456, longitude: 65.4321, timestampMs: Date.now() }));
  const app = await openVoyage({ device });
  const earlierRequestCount = app.link.requests.length;

  await press('Prayer times', 'tab');
  await screen.findByText('Phone’s fix, just now');
  socketMessages.length = 0;
  returnToForeground(device);
  await app.synchronize();
  await waitFor(() => expect(socketMessages).not.toEqual([]));

  const requests = app.link.requests.slice(earlierRequestCount);
  // A GET has no body, so its path and headers are all that it carries.
  expect(new Set(requests.map(({ method }) => method))).toEqual(new Set(['GET']));
  expect(JSON.stringify([requests, socketMessages])).not.toMatch(/12\.3|65\.4/);
});
