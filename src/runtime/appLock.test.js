import { createStore } from 'zustand/vanilla';

import { createTestDevice } from '../../tests/support/testDevice';
import { HOUR_MS, MINUTE_MS } from '../lib/dates';
import { createAppLock } from './appLock';

let device;
let sessionStore;
let appLock;

const isLocked = () => appLock.store.getState().isLocked;
const advanceTime = (durationMs) => jest.advanceTimersByTimeAsync(durationMs);
const shiftClock = (durationMs) => jest.setSystemTime(Date.now() + durationMs);

function changeState(state) {
  device.appState.simulateChange(state);
  return advanceTime(0);
}

async function leaveFor(durationMs) {
  await changeState('background');
  await advanceTime(durationMs);
  await changeState('active');
}

async function launch() {
  sessionStore = createStore(() => ({ status: 'loading' }));
  appLock = createAppLock({ device, sessionStore });
  await appLock.start();
}

async function killAndLaunchAfter(durationMs) {
  appLock.stop();
  shiftClock(durationMs);
  await changeState('active');
  await launch();
  sessionStore.setState({ status: 'signedIn' });
}

beforeEach(async () => {
  jest.useFakeTimers();
  device = createTestDevice();
  device.security.simulatePasscode(() => 'success');
  await launch();
  sessionStore.setState({ status: 'signedOut' });
  sessionStore.setState({ status: 'signedIn' });
});

afterEach(() => {
  appLock.stop();
  jest.useRealTimers();
});

test.each([
  [15 * MINUTE_MS, false],
  [15 * MINUTE_MS + 1, true],
])('after %i ms in the background, isLocked is %s', async (durationMs, expected) => {
  await leaveFor(durationMs);

  expect(isLocked()).toBe(expected);
});

test('time in the foreground does not count', async () => {
  await advanceTime(HOUR_MS);
  await leaveFor(MINUTE_MS);

  expect(isLocked()).toBe(false);
});

test('short absences do not add up', async () => {
  await leaveFor(10 * MINUTE_MS);
  await leaveFor(10 * MINUTE_MS);

  expect(isLocked()).toBe(false);
});

test('a phone without a passcode is never locked', async () => {
  device.security.simulatePasscode(null);

  await leaveFor(HOUR_MS);

  expect(isLocked()).toBe(false);
});

test('a phone whose passcode cannot be checked is locked', async () => {
  device.security.hasPasscode = () => Promise.reject(new Error('unavailable'));

  await leaveFor(HOUR_MS);

  expect(isLocked()).toBe(true);
});

test('content is never both uncovered and unlocked on a return after the timeout', async () => {
  const states = [];
  appLock.store.subscribe((state) => states.push(state));

  await leaveFor(HOUR_MS);

  expect(states).not.toContainEqual({ isLocked: false, isCovered: false });
});

test('content is covered while the app is inactive', async () => {
  await changeState('inactive');

  expect(appLock.store.getState()).toEqual({ isLocked: false, isCovered: true });
});

describe.each(['background', 'active'])('killed in state %s after an hour of use', (state) => {
  beforeEach(async () => {
    await advanceTime(HOUR_MS);
    await changeState(state);
  });

  test('the app is locked when launched 16 minutes later', async () => {
    await killAndLaunchAfter(16 * MINUTE_MS);

    expect(isLocked()).toBe(true);
  });

  test('the app is not locked when launched 5 minutes later', async () => {
    await killAndLaunchAfter(5 * MINUTE_MS);

    expect(isLocked()).toBe(false);
  });

  test('the app is locked when launched with the clock set back', async () => {
    await killAndLaunchAfter(-HOUR_MS);

    expect(isLocked()).toBe(true);
  });
});

test('a clock set back to just after the last use does not avoid the lock', async () => {
  await changeState('background');
  await advanceTime(HOUR_MS);
  shiftClock(-55 * MINUTE_MS);

  await changeState('active');

  expect(isLocked()).toBe(true);
});

test('a clock correction of seconds does not lock', async () => {
  await changeState('background');
  shiftClock(-5000);

  await changeState('active');

  expect(isLocked()).toBe(false);
});

test('restarting a locked app does not unlock it, whatever the clock says', async () => {
  await leaveFor(20 * MINUTE_MS);
  await advanceTime(MINUTE_MS);

  await killAndLaunchAfter(-20 * MINUTE_MS);

  expect(isLocked()).toBe(true);
});

test('a launch for the background refresh does not count as use', async () => {
  await changeState('background');
  appLock.stop();
  shiftClock(10 * MINUTE_MS);
  await launch();
  await advanceTime(MINUTE_MS);

  await killAndLaunchAfter(5 * MINUTE_MS);

  expect(isLocked()).toBe(true);
});

test('a damaged time of last use locks the app', async () => {
  device.disk.values.set('lastUsedAt', '{');

  await killAndLaunchAfter(0);

  expect(isLocked()).toBe(true);
});

test.each([
  ['success', false],
  ['cancelled', true],
  ['failed', true],
])('after a prompt with outcome %s, isLocked is %s', async (outcome, expected) => {
  device.security.simulatePasscode(() => outcome);
  await leaveFor(HOUR_MS);

  await appLock.unlock({});

  expect(isLocked()).toBe(expected);
});

test('a success reported while the credential screen is still in front does not lock again', async () => {
  device.security.simulatePasscode(() => changeState('background').then(() => 'success'));
  await leaveFor(HOUR_MS);

  await appLock.unlock({});
  await changeState('active');

  expect(appLock.store.getState()).toEqual({ isLocked: false, isCovered: false });
});

test('removing the passcode of a locked app does not lock the user out', async () => {
  await leaveFor(HOUR_MS);
  device.security.simulatePasscode(null);

  await appLock.unlock({});

  expect(isLocked()).toBe(false);
});

test('a sign-in is not followed by the lock, however long the code took', async () => {
  sessionStore.setState({ status: 'signedOut' });
  await leaveFor(HOUR_MS);

  sessionStore.setState({ status: 'signedIn' });

  expect(isLocked()).toBe(false);
});
