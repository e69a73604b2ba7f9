import { act, screen, waitFor } from '@testing-library/react-native';

import { createAppContext } from '../../src/runtime/createAppContext';
import { getDateFromToday, launchApp, launchSignedInApp, press } from '../support/testApp';
import { createTestDevice } from '../support/testDevice';
import { setUpServer } from '../support/testServer';

const server = setUpServer();

const listPresented = ({ device }) => [...device.notifications.presented.values()];
const publishNotice = (title) => server.office.putRecord('notices', { title, body: `The text of ${title}.` });

async function createUserWithPassport() {
  const user = await server.office.createUser();
  const extracted = { number: 'X1234567', expiryDate: getDateFromToday(100) };
  const passport = await server.office.putRecord('documents', {
    userExternalId: user.externalId,
    type: 'passport',
    extracted,
  });
  return { ...user, passport };
}

async function launchPermittedApp() {
  const user = await createUserWithPassport();
  const device = createTestDevice();
  device.notifications.simulatePermission('granted');
  const app = await launchSignedInApp(server, user, { device });
  await waitFor(() => expect(device.notifications.scheduled.size).toBe(3));
  return { ...app, user };
}

/** The system starts the bundle for the task alone, so no screen is rendered. */
async function runBackgroundTask({ device, link }) {
  device.appState.simulateChange('background');
  const context = createAppContext({ device, apiUrl: link.url });
  const isSuccess = await context.refreshInBackground();
  await context.stop();
  return isSuccess;
}

test('the permission is requested from the offer on Home, and the reminders follow', async () => {
  const { device } = await launchSignedInApp(server, await createUserWithPassport());
  expect(await device.notifications.getPermission()).toBe('undetermined');

  await press('Turn on notifications');

  await waitFor(() => expect(device.notifications.scheduled.size).toBe(3));
});

test('a declined offer does not return after a restart', async () => {
  const app = await launchSignedInApp(server, await server.office.createUser());
  await press('Not now');
  await waitFor(() => expect(screen.queryAllByText('Not now').length).toBe(0));

  await app.restart();
  await screen.findAllByRole('tab');

  expect(screen.queryByText('Not now')).toBeNull();
});

test('a notice that arrives by the socket raises a notification that opens it', async () => {
  await publishNotice('Earlier circular');
  const app = await launchPermittedApp();

  await publishNotice('Crew change');
  // The event for a notice is delayed at random; a change to the user's own record is sent at once.
  await server.office.createUser({ externalId: app.user.externalId, email: app.user.email, rank: 'Master' });
  await waitFor(() => expect(listPresented(app)).toMatchObject([{ title: 'New notice', body: 'Crew change' }]));
  act(() => app.device.notifications.simulateTap(listPresented(app)[0]));

  await waitFor(() => expect(app.navigationRef.getCurrentRoute().name).toBe('Notice'));
  expect(screen.getAllByText('The text of Crew change.')).not.toEqual([]);
});

test('the background refresh announces a decision of the office once', async () => {
  const app = await launchPermittedApp();
  await app.stop();
  await server.office.sendRequest('POST', `/documents/${app.user.passport.id}/revoke`, { reason: 'Cancelled' });

  await runBackgroundTask(app);
  expect(listPresented(app)).toMatchObject([{ title: 'A document needs your attention' }]);
  app.device.notifications.presented.clear();
  await runBackgroundTask(app);

  expect(listPresented(app)).toEqual([]);
});

test('the background refresh sends the outbox', async () => {
  const notice = await publishNotice('Allotment date');
  const app = await launchPermittedApp();
  app.link.setFault(() => 'dropRequest');
  await app.getScope().outbox.enqueue('markNoticeRead', { noticeId: notice.id, title: notice.title });
  await app.stop();
  expect(await runBackgroundTask(app)).toBe(false);
  app.link.setFault(() => null);

  expect(await runBackgroundTask(app)).toBe(true);

  expect([...app.device.disk.files.keys()].filter((path) => path.includes('/outbox/'))).toEqual([]);
});

test('a tap does not open a screen that the user lacks', async () => {
  const app = await launchSignedInApp(server, await server.office.createUser({ role: 'applicant' }));

  act(() => app.device.notifications.simulateTap({ target: { name: 'Task', params: { formId: 'form' } } }));

  expect(app.context.notifier.tapStore.getState().target).toBeNull();
  expect(app.navigationRef.getCurrentRoute().name).toBe('Home');
});

test.each([
  ['the office ended', (app) => server.office.sendRequest('POST', `/users/${app.user.externalId}/end-sessions`)],
  ['lost its token', (app) => app.device.disk.secrets.clear()],
])('a launch into a session that %s removes every notification', async (_name, endSession) => {
  const app = await launchPermittedApp();
  await app.device.notifications.present({ id: 'earlier' });
  await app.stop();
  await endSession(app);

  await launchApp(server, app);

  await waitFor(() => expect(app.device.notifications.scheduled.size).toBe(0));
  expect(listPresented(app)).toEqual([]);
});
