import NetInfo from '@react-native-community/netinfo';
import * as BackgroundTask from 'expo-background-task';
import { notificationAsync } from 'expo-haptics';
import * as SecureStore from 'expo-secure-store';
import { defineTask } from 'expo-task-manager';
import { Appearance, AppState } from 'react-native';

import { appState } from './appState';
import { backgroundTask } from './backgroundTask';
import { haptics } from './haptics';
import { locale } from './locale';
import { createNetwork } from './network';
import { secureStore } from './secureStore';
import { system } from './system';

jest.mock('@react-native-community/netinfo', () => ({ configure: jest.fn(), addEventListener: jest.fn() }));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: jest.fn(),
}));
jest.mock('expo-haptics', () => ({ ...jest.requireActual('expo-haptics'), notificationAsync: jest.fn() }));
jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageCode: 'id' }, { languageCode: 'en' }],
  getCalendars: () => [{ timeZone: 'Asia/Makassar' }],
}));
jest.mock('expo-secure-store', () => ({ AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'deviceOnly', setItemAsync: jest.fn() }));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));

test.each([
  ['active', true],
  ['inactive', true],
  ['background', false],
])('in state %s, isForeground is %s', (state, expected) => {
  AppState.currentState = state;

  expect(appState.isForeground()).toBe(expected);
});

test('NetInfo’s probe is off, and names our own server', () => {
  createNetwork({ apiUrl: 'https://crew.example.com' });

  const [{ reachabilityUrl, reachabilityShouldRun }] = NetInfo.configure.mock.lastCall;
  expect(reachabilityUrl).toBe('https://crew.example.com/api/v1/ping');
  expect(reachabilityShouldRun()).toBe(false);
});

test.each([
  [null, true],
  [true, true],
  [false, false],
])('isConnected=%s is reported as %s', (isConnected, expected) => {
  const listener = jest.fn();
  createNetwork({ apiUrl: 'https://crew.example.com' }).subscribe(listener);

  NetInfo.addEventListener.mock.lastCall[0]({ isConnected, isInternetReachable: false });

  expect(listener).toHaveBeenCalledWith(expected);
});

test('a secret is readable in the background and stays on this phone', () => {
  secureStore.setItem('credential', 'token');

  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('credential', 'token', { keychainAccessible: 'deviceOnly' });
});

test('a phone without a vibration motor raises no error', async () => {
  notificationAsync.mockRejectedValue(new Error('unavailable'));

  await expect(haptics.signalSuccess()).resolves.toBeUndefined();
});

test('the locale gives the preferred languages in order, and the zone', () => {
  expect([locale.getLanguageCodes(), locale.getTimeZone()]).toEqual([['id', 'en'], 'Asia/Makassar']);
});

test.each([
  ['system', 'unspecified'],
  ['dark', 'dark'],
])('the appearance %s is the colour scheme %s', (appearance, expected) => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');

  system.setAppearance(appearance);

  expect(setColorScheme).toHaveBeenLastCalledWith(expected);
});

test.each([
  [true, 'Success'],
  [false, 'Failed'],
])('a background task that resolves with %s reports %s', async (isSuccess, expectedName) => {
  backgroundTask.define(async () => isSuccess);

  expect(await defineTask.mock.lastCall[1]()).toBe(BackgroundTask.BackgroundTaskResult[expectedName]);
});

test('the registered background task is the defined one', () => {
  backgroundTask.define(async () => true);
  backgroundTask.register();

  expect(BackgroundTask.registerTaskAsync.mock.lastCall[0]).toBe(defineTask.mock.lastCall[0]);
});
