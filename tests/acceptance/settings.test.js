import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { fill, launchSignedInApp, press } from '../support/testApp';
import { createTestDevice, dumpDisk } from '../support/testDevice';
import { setUpServer } from '../support/testServer';

const server = setUpServer();

async function launchAt(screenName, options) {
  const app = await launchSignedInApp(server, await server.office.createUser(), options);
  await app.openScreen(screenName);
  return app;
}

async function openSignOutWithUnsentItems() {
  const app = await launchAt('EditProfile');
  app.goOffline();
  await app.getScope().outbox.enqueue('setAvailability', { availableFrom: '2040-01-01' });
  await fill('Home address', 'Jl. Melati 4');
  await app.openScreen('Settings');
  await press('Sign out');
  await screen.findByText('2 items are not sent');
  return app;
}

test('a chosen language applies at once and after a restart', async () => {
  const app = await launchAt('Settings');

  await press(/Language/);
  await press(/Bahasa Indonesia/, 'radio');
  await screen.findByText('Notifikasi');
  await (await app.restart()).openScreen('Settings');

  expect(await screen.findByText('Notifikasi')).toBeOnTheScreen();
});

test('a chosen appearance is stored', async () => {
  const app = await launchAt('Settings');

  await press(/Appearance/);
  await press(/Dark/, 'radio');

  await waitFor(() => expect(dumpDisk(app.device)).toContain('"appearance":"dark"'));
});

test('turning a notification on asks for permission, and a denial is explained', async () => {
  const device = createTestDevice();
  device.notifications.simulatePromptAnswer('denied');
  await launchAt('Settings', { device });
  fireEvent(await screen.findByLabelText('Expiry reminders'), 'valueChange', false);

  fireEvent(screen.getByLabelText('Expiry reminders'), 'valueChange', true);

  await press(/Notifications are blocked/);
  expect(device.system.openSettings).toHaveBeenCalled();
});

test('the licences credit GeoNames', async () => {
  await launchAt('Settings');

  await press(/Licences/);

  expect(await screen.findByText(/geonames.org.*CC BY 4.0/)).toBeOnTheScreen();
});

test('a font’s credit opens its licence text', async () => {
  await launchAt('Licences');

  await press(/Hanken Grotesk/);

  expect(await screen.findByText(/SIL OPEN FONT LICENSE Version 1.1/)).toBeOnTheScreen();
});

test('declining to sign out keeps the unsent items', async () => {
  const app = await openSignOutWithUnsentItems();

  await press('Stay signed in');

  await waitFor(() => expect(screen.queryByText('2 items are not sent')).toBeNull());
  expect(dumpDisk(app.device)).toMatch(/2040-01-01.*Jl. Melati 4/s);
});

test('signing out deletes the user’s records, unsent items and shared copies', async () => {
  const app = await openSignOutWithUnsentItems();
  await app.device.sharing.shareHtmlAsPdf('<p>Record</p>', { fileName: 'Record.pdf' });

  await press('Delete and sign out');

  await waitFor(() => expect([...app.device.disk.files.keys()]).toEqual([]));
  expect(dumpDisk(app.device)).not.toMatch(/Rizky|example.com/);
  expect(app.device.sharing.copyCount).toBe(0);
});

describe('Help', () => {
  const company = { emergencyPhone: '+62 811 0000 0199', complaintProcedure: 'Write to the crewing manager.' };

  test('gives the complaint procedure and calls the emergency contact, offline from launch', async () => {
    await server.office.sendRequest('PUT', '/company', company);
    const app = await launchAt('Profile');
    app.goOffline();
    await (await app.restart()).openScreen('Profile');

    await press(/^Help/);
    await press('Call +62 811 0000 0199');

    expect(screen.getByText('Write to the crewing manager.')).toBeOnTheScreen();
    expect(app.device.system.openUrl).toHaveBeenCalledWith('tel:+6281100000199');
  });

  test('gives the number to dial when the phone cannot call', async () => {
    await server.office.sendRequest('PUT', '/company', company);
    const app = await launchAt('Help');
    app.device.system.openUrl.mockRejectedValue(new Error('No application handles the URL.'));

    await press('Call +62 811 0000 0199');

    expect(await screen.findByText(/Dial \+62 811 0000 0199 from another phone/)).toBeOnTheScreen();
  });

  test('states the right to complain to the master or the authorities when the company has sent nothing', async () => {
    await server.office.sendRequest('PUT', '/company', {});

    await launchAt('Help');

    await screen.findByText('Your company has not added its contacts');
    expect(screen.getByText(/complain directly to the master, or to the authorities/)).toBeOnTheScreen();
  });
});
