import { screen, waitFor } from '@testing-library/react-native';

import { DAY_MS } from '../../src/lib/dates';
import { launchSignedInApp } from '../support/testApp';
import { dumpDisk } from '../support/testDevice';
import { setUpServer } from '../support/testServer';

const server = setUpServer();

const getRequestedPaths = ({ link }) => link.requests.map(({ path }) => path);

async function launchNewUser() {
  const user = await server.office.createUser();
  return { user, app: await launchSignedInApp(server, user) };
}

function putSeaService(user, vesselName) {
  const fields = { vesselName, vesselType: 'Tanker', rank: 'Cadet', signOn: '2024-01-01', signOff: '2024-06-01' };
  return server.office.putRecord('sea-service', { userExternalId: user.externalId, ...fields });
}

test('a screen that was never opened shows its data on a launch with no connection', async () => {
  await server.office.putRecord('notices', { title: 'Lifeboat drill', body: 'At noon.' });
  const { app: firstApp } = await launchNewUser();
  firstApp.goOffline();

  const app = await firstApp.restart();
  await app.openScreen('Notices');

  expect(await screen.findByText('Lifeboat drill')).toBeOnTheScreen();
  expect(await screen.findByText(/^Offline – last updated \d\d:\d\d$/)).toBeOnTheScreen();
});

test('Home shows cached data while every request is unanswered', async () => {
  const { app } = await launchNewUser();
  app.link.setFault(() => 'stall');

  await app.restart();

  expect(await screen.findByText(/Rizky/)).toBeOnTheScreen();
});

test('after 45 days offline the banner also gives the date', async () => {
  const { app } = await launchNewUser();
  app.getScope().accountStore.setState({ lastUpdatedAt: Date.now() - 45 * DAY_MS });
  app.goOffline();

  await app.restart();

  expect(await screen.findByText(/^Offline – last updated \d+ \w{3}( \d{4})? \d\d:\d\d$/)).toBeOnTheScreen();
});

test('a launch with no change makes one request, also once the socket is subscribed', async () => {
  const { app: firstApp } = await launchNewUser();
  await firstApp.stop();
  firstApp.link.requests.length = 0;
  const { createWebSocket } = firstApp.device.network;
  const subscription = new Promise((resolve) => {
    firstApp.device.network.createWebSocket = (url) => createWebSocket(url).on('message', resolve);
  });

  const app = await firstApp.restart();
  await subscription;
  await app.getScope().api.get('/ping');
  await app.getScope().api.get('/ping');

  expect(getRequestedPaths(app).filter((path) => path !== '/ping')).toEqual(['/me']);
});

test('a refresh fetches only the resource that changed', async () => {
  const { user, app } = await launchNewUser();
  app.link.requests.length = 0;

  await putSeaService(user, 'MT Laut Banda');
  await app.synchronize();

  expect(getRequestedPaths(app).filter((path) => path !== '/me')).toEqual(['/sea-service']);
});

test('a change on the server reaches the open app without a pull', async () => {
  const { user, app } = await launchNewUser();

  await putSeaService(user, 'MV Teluk Bayur');

  await waitFor(() => expect(app.getScope().cache.getData('seaService')).toHaveLength(1));
});

test('a damaged cache entry is dropped alone', async () => {
  const { user, app: firstApp } = await launchNewUser();
  await firstApp.stop();
  firstApp.device.disk.values.set(`cache/${user.id}/documents`, '{"formatVersion":1,"da');
  firstApp.link.setFault(() => 'dropRequest');

  const { cache } = (await firstApp.restart()).getScope();

  expect([cache.getData('documents'), cache.getData('profile').fullName]).toEqual([undefined, 'Rizky Pratama']);
});

test('when a flag goes, its cached data goes', async () => {
  const { user, app } = await launchNewUser();
  const advance = { kind: 'advance', amount: '731.55', currency: 'USD', status: 'paid' };
  await server.office.putRecord('finance-items', { userExternalId: user.externalId, ...advance });
  await waitFor(() => expect(dumpDisk(app.device)).toContain(advance.amount));

  await server.office.createUser({ externalId: user.externalId, email: user.email, isFinanceEligible: false });

  await waitFor(() => expect(dumpDisk(app.device)).not.toContain(advance.amount));
});

test.each([
  ['200', { status: 200 }],
  ['302', { status: 302, headers: { Location: '/portal' } }],
  ['401', { status: 401 }],
  ['403', { status: 403 }],
  ['nothing', 'dropRequest'],
])('a portal that answers %s is offline: nothing is cached, dequeued or signed out', async (_name, fault) => {
  const { app } = await launchNewUser();
  const { cache, outbox } = app.getScope();
  app.link.setFault(({ path }) => (path === '/portal' ? { status: 200 } : fault));

  await outbox.enqueue('markNoticeRead', { noticeId: app.device.createId(), title: 'Drill' });
  await Promise.allSettled([app.synchronize(), cache.fetchResource('profile')]);

  expect(await screen.findByText(/^Offline – last updated/)).toBeOnTheScreen();
  expect(outbox.getItems()).toMatchObject([{ status: 'waiting' }]);
  expect(cache.getData('profile').fullName).toBe('Rizky Pratama');
});

test('the app finds the connection again by probing /ping', async () => {
  const { app } = await launchNewUser();
  app.goOffline();
  await screen.findByText(/^Offline/);

  app.link.setFault(() => null);

  await waitFor(() => expect(screen.queryByText(/^Offline/)).toBeNull());
  expect(getRequestedPaths(app)).toContain('/ping');
});

test('a resource that the server fails to refresh shows a banner until a refresh succeeds', async () => {
  const { user, app } = await launchNewUser();
  const serverError = { status: 500, headers: { 'Seabag-Api': '1' } };
  app.link.setFault(({ path }) => (path === '/sea-service' ? serverError : null));
  await putSeaService(user, 'MV Selat Sunda');
  await screen.findByText(/^Could not update – last updated \d\d:\d\d$/);

  app.link.setFault(() => null);
  await app.synchronize();

  await waitFor(() => expect(screen.queryByText(/^Could not update/)).toBeNull());
});

test('an approval replaces the tabs while a tab that goes is open', async () => {
  const user = await server.office.createUser({ approvalStatus: 'pending', isInvited: true });
  const app = await launchSignedInApp(server, user);
  await app.openScreen('Notices');

  await server.office.createUser({ externalId: user.externalId, email: user.email });

  await screen.findByRole('tab', { name: 'Tasks' });
  expect(screen.getByRole('tab', { name: 'Home' })).toBeSelected();
});
