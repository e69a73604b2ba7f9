import { act, screen, waitFor } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import { MINUTE_MS } from '../../src/lib/dates';
import { fill, launchApp, launchSignedInApp, press } from '../support/testApp';
import { setUpServer } from '../support/testServer';

const server = setUpServer();
const LOCK_TITLE = 'Seabag is locked';

afterEach(() => jest.restoreAllMocks());

function advanceClock(durationMs) {
  const getRealTimeMs = Date.now;
  jest.spyOn(Date, 'now').mockImplementation(() => getRealTimeMs() + durationMs);
}

const changeState = ({ device }, state) => act(async () => device.appState.simulateChange(state));

async function launchProtectedApp() {
  const user = await server.office.createUser();
  const app = await launchSignedInApp(server, user);
  const onPrompt = jest.fn(() => 'cancelled');
  app.device.security.simulatePasscode(onPrompt);
  return { ...app, user, onPrompt };
}

async function lockApp(app) {
  await changeState(app, 'background');
  advanceClock(16 * MINUTE_MS);
  await changeState(app, 'active');
  await screen.findByText(LOCK_TITLE);
}

async function unlockApp({ onPrompt }) {
  onPrompt.mockReturnValue('success');
  await press('Unlock');
  await waitFor(() => expect(screen.queryAllByText(LOCK_TITLE).length).toBe(0));
}

test.each([
  ['Face ID', 'inactive'],
  ['Android’s credential screen', 'background'],
])('a cancelled prompt is not repeated although %s makes the app %s', async (_name, state) => {
  const app = await launchProtectedApp();
  let answerPrompt;
  app.onPrompt.mockReturnValue(new Promise((resolve) => (answerPrompt = resolve)));
  await lockApp(app);

  await changeState(app, state);
  await act(async () => answerPrompt('cancelled'));
  await changeState(app, 'active');

  expect(screen.getByRole('button', { name: 'Unlock', disabled: false })).toBeOnTheScreen();
  expect(app.onPrompt).toHaveBeenCalledTimes(1);
});

test('a cold start after the timeout shows the lock, and hides the content from screen readers', async () => {
  const app = await launchProtectedApp();
  await app.stop();
  advanceClock(16 * MINUTE_MS);

  await launchApp(server, app);

  expect(await screen.findByText(LOCK_TITLE)).toBeOnTheScreen();
  expect(screen.queryAllByRole('tab')).toEqual([]);
});

test('an open sheet is hidden while the app is locked, and returns after it', async () => {
  const app = await launchProtectedApp();
  await app.openScreen('Settings');
  await press('Sign out');
  await screen.findByText('Sign out of this phone?');

  await lockApp(app);
  expect(screen.queryByText('Sign out of this phone?', { includeHiddenElements: true })).toBeNull();
  await unlockApp(app);

  expect(screen.getByText('Sign out of this phone?')).toBeOnTheScreen();
});

test('typed input survives the lock', async () => {
  const app = await launchProtectedApp();
  await app.openScreen('EditProfile');
  await fill(/address/i, 'Jalan Merdeka 17');

  await lockApp(app);
  await unlockApp(app);

  expect(screen.getByDisplayValue('Jalan Merdeka 17')).toBeOnTheScreen();
});

test('Android’s back button leaves the app instead of closing the hidden screen', async () => {
  const app = await launchProtectedApp();
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  const exitApp = jest.spyOn(BackHandler, 'exitApp').mockImplementation(() => {});
  await lockApp(app);

  const [, handleBackPress] = addListener.mock.lastCall;

  expect(handleBackPress()).toBe(true);
  expect(exitApp).toHaveBeenCalled();
});

test('payslips leave memory at the lock, and load again after it', async () => {
  const app = await launchProtectedApp();
  await server.office.putRecord('payslips', {
    userExternalId: app.user.externalId,
    period: '2026-12',
    currency: 'USD',
    lines: [{ label: 'Basic wage', amount: '765.00', kind: 'earning' }],
    net: '765.00',
    publishedAt: '2020-01-01T00:00:00Z',
  });
  await app.openScreen('Payslips');
  await screen.findAllByText(/765\.00/);

  await lockApp(app);
  await app.synchronize();
  expect(app.getScope().cache.getData('payslips')).toBeUndefined();
  expect(screen.queryAllByText(/765\.00/, { includeHiddenElements: true })).toEqual([]);
  await unlockApp(app);

  expect(await screen.findAllByText(/765\.00/)).not.toEqual([]);
});

test('signing out from the lock screen warns of what is unsent', async () => {
  const app = await launchProtectedApp();
  await app.getScope().drafts.set('example', { text: 'unsent' });
  await lockApp(app);

  await press('Sign out');
  await screen.findByText('1 item is not sent');
  await press('Delete and sign out');

  await waitFor(() => expect(app.context.session.store.getState().status).toBe('signedOut'));
});

test('a notification that starts the app opens its screen only after the lock', async () => {
  const app = await launchProtectedApp();
  await app.stop();
  advanceClock(16 * MINUTE_MS);
  app.device.notifications.simulateTap({ target: { name: 'Notices' } });

  const { navigationRef } = await launchApp(server, app);
  await screen.findByText(LOCK_TITLE);
  await waitFor(() => expect(navigationRef.getCurrentRoute().name).toBe('Home'));
  await unlockApp(app);

  await waitFor(() => expect(navigationRef.getCurrentRoute().name).toBe('Notices'));
});

test('the app switcher shows a cover in place of the content', async () => {
  const app = await launchProtectedApp();

  await changeState(app, 'inactive');

  expect(screen.getByTestId('privacy-cover')).toBeOnTheScreen();
});
