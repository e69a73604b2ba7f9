import { screen, waitFor } from '@testing-library/react-native';

import { DAY_MS } from '../../src/lib/dates';
import { fill, launchApp, launchSignedInApp, press } from '../support/testApp';
import { createTestDevice, dumpDisk } from '../support/testDevice';
import { setUpServer } from '../support/testServer';

const server = setUpServer();
const FULL_NAME = 'Yohanes Latumahina';

const findSignInScreen = () => screen.findByText('What is your e-mail?');
const readCredential = ({ device }) => JSON.parse(device.disk.secrets.get('credential')).value;
const endSessions = (user) => server.office.sendRequest('POST', `/users/${user.externalId}/end-sessions`);

afterEach(() => jest.restoreAllMocks());

async function launchNewUser() {
  const user = await server.office.createUser({ fullName: FULL_NAME });
  return { user, app: await launchSignedInApp(server, user) };
}

async function signInOnScreen({ email }) {
  await fill('E-mail', email);
  await press('Send me a code');
  await screen.findByText('Enter your code');
  await fill('6-digit code', server.readSignInCode(email));
}

async function loseSessionWithUnsentWrite() {
  const { user, app } = await launchNewUser();
  const notice = await server.office.putRecord('notices', { title: 'Drill', body: 'At noon.' });
  app.goOffline();
  await app.getScope().outbox.enqueue('markNoticeRead', { noticeId: notice.id, title: notice.title });
  await endSessions(user);
  app.goOnline();
  await findSignInScreen();
  return { user, app };
}

async function restartWithOldToken(app) {
  await app.stop();
  const value = { ...readCredential(app), issuedAt: Date.now() - 31 * DAY_MS };
  app.device.disk.secrets.set('credential', JSON.stringify({ formatVersion: 1, value }));
  const restartedApp = await app.restart();
  await restartedApp.synchronize();
  return restartedApp;
}

test('a suspended user is signed out with a message, without touching the app', async () => {
  const { user } = await launchNewUser();

  await server.office.createUser({ externalId: user.externalId, email: user.email, approvalStatus: 'suspended' });

  expect(await screen.findByText('Your account is suspended. Contact your crewing office.')).toBeOnTheScreen();
});

test('a 401 deletes the cached data', async () => {
  const { user, app } = await launchNewUser();

  await endSessions(user);
  await findSignInScreen();

  await waitFor(() => expect(dumpDisk(app.device)).not.toContain(FULL_NAME));
});

test('a write that was unsent at a 401 is sent after the same user signs in again', async () => {
  const { user, app } = await loseSessionWithUnsentWrite();

  await signInOnScreen(user);

  await waitFor(async () => expect((await app.getScope().api.get('/notices')).results[0].readAt).not.toBeNull());
});

test("signing in as another user asks before deleting the first user's unsent items", async () => {
  const { user, app } = await loseSessionWithUnsentWrite();

  await signInOnScreen(await server.office.createUser());
  await screen.findByText(/holds 1 unsent item of another account/);
  await press('Delete and sign in');
  await screen.findByRole('tab', { name: 'Home' });

  expect(dumpDisk(app.device)).not.toContain(user.id);
});

test('a sign-out made offline reaches the server at the next connection', async () => {
  const { app } = await launchNewUser();
  const headers = { Authorization: `Bearer ${readCredential(app).token}` };
  app.goOffline();
  await app.context.session.signOut();

  app.goOnline();

  await waitFor(async () => expect((await fetch(`${server.url}/api/v1/me`, { headers })).status).toBe(401));
});

test('a token older than 30 days is renewed', async () => {
  const app = await restartWithOldToken((await launchNewUser()).app);

  expect(Date.now() - readCredential(app).issuedAt).toBeLessThan(DAY_MS);
});

test('the session continues when the reply to a token refresh is lost', async () => {
  const { app: firstApp } = await launchNewUser();
  firstApp.link.setFault(({ path }) => (path === '/auth/refresh' ? 'dropReply' : null));

  const app = await restartWithOldToken(firstApp);

  expect(await app.getScope().api.get('/profile')).toMatchObject({ fullName: FULL_NAME });
});

test('a reinstall on iOS, where the keychain survives, starts at Sign-in without the old token', async () => {
  const { app } = await launchNewUser();
  await app.stop();
  const device = createTestDevice();
  device.disk.secrets.set('credential', app.device.disk.secrets.get('credential'));

  await launchApp(server, { device });

  expect(await findSignInScreen()).toBeOnTheScreen();
  expect(device.disk.secrets.has('credential')).toBe(false);
});

test('a backup restored on Android, where the keys are lost, starts at Sign-in without the old data', async () => {
  const { app } = await launchNewUser();
  await app.stop();
  app.device.disk.secrets.clear();

  await app.restart();

  expect(await findSignInScreen()).toBeOnTheScreen();
  expect(dumpDisk(app.device)).not.toContain(FULL_NAME);
});

test('a secure store that cannot be read at launch is read again, with no sign-out', async () => {
  const { app: firstApp } = await launchNewUser();
  await firstApp.stop();
  const getItem = jest.spyOn(firstApp.device.secureStore, 'getItem');
  getItem.mockRejectedValue(new Error('User interaction is not allowed.'));
  const app = await firstApp.restart();
  await app.synchronize();

  getItem.mockRestore();

  expect(await app.getScope().refresh()).toBe(true);
});

test('storage that cannot be read at launch offers a retry, which restores the session', async () => {
  const { app } = await launchNewUser();
  await app.stop();
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  const list = jest.spyOn(app.device.files, 'list').mockRejectedValue(new Error('Input/output error'));
  await app.restart();
  await screen.findByText('Seabag could not open your data');
  list.mockRestore();

  await press('Try again');

  expect(await screen.findByRole('tab', { name: 'Home' })).toBeOnTheScreen();
});

test('a failed deletion at sign-out stops neither the other deletions nor the next sign-in', async () => {
  const { user, app } = await launchNewUser();
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  jest.spyOn(app.device.keyValueStore, 'removeItem').mockRejectedValueOnce(new Error('Database is full'));
  await app.context.session.signOut();
  expect(dumpDisk(app.device)).not.toMatch(/^(cache\/|credential$)/m);

  await signInOnScreen(user);

  expect(await screen.findByRole('tab', { name: 'Home' })).toBeOnTheScreen();
});

test('the reason for the end of a session is still shown after a restart', async () => {
  const { user, app } = await launchNewUser();
  await endSessions(user);
  await findSignInScreen();

  await app.restart();

  expect(await screen.findByText(/^Your crewing office signed you out/)).toBeOnTheScreen();
});
