import { authenticateAsync, getEnrolledLevelAsync } from 'expo-local-authentication';
import * as ScreenCapture from 'expo-screen-capture';
import { Platform } from 'react-native';

import { security } from './security';

jest.mock('expo-local-authentication', () => ({
  SecurityLevel: jest.requireActual('expo-local-authentication').SecurityLevel,
  authenticateAsync: jest.fn(),
  getEnrolledLevelAsync: jest.fn(),
}));
jest.mock('expo-screen-capture', () => ({
  enableAppSwitcherProtectionAsync: jest.fn(async () => {}),
  disableAppSwitcherProtectionAsync: jest.fn(async () => {}),
  preventScreenCaptureAsync: jest.fn(async () => {}),
  allowScreenCaptureAsync: jest.fn(async () => {}),
}));

test.each([
  [0, false],
  [1, true],
  [3, true],
])('at enrolled level %i, hasPasscode is %s', async (level, expected) => {
  getEnrolledLevelAsync.mockResolvedValue(level);

  expect(await security.hasPasscode()).toBe(expected);
});

test.each([
  [{ success: true }, 'success'],
  [{ success: false, error: 'user_cancel' }, 'cancelled'],
  [{ success: false, error: 'system_cancel' }, 'cancelled'],
  [{ success: false, error: 'lockout' }, 'failed'],
  [{ success: false, error: 'unknown: -1004, User interaction required.' }, 'failed'],
])('the result %j is the outcome %s', async (result, expected) => {
  authenticateAsync.mockResolvedValue(result);

  expect(await security.authenticate({ promptMessage: 'Unlock', cancelLabel: 'Cancel' })).toBe(expected);
});

test('the app switcher is protected by the calls that the platform has', () => {
  const endProtection = security.protectAppSwitcher();
  endProtection();

  const calledNames = Object.keys(ScreenCapture).filter((name) => ScreenCapture[name].mock?.calls.length);
  expect(calledNames).toEqual(
    Platform.select({
      ios: ['enableAppSwitcherProtectionAsync', 'disableAppSwitcherProtectionAsync'],
      android: ['preventScreenCaptureAsync', 'allowScreenCaptureAsync'],
    }),
  );
});
