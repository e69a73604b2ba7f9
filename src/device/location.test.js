import * as Location from 'expo-location';

import { location } from './location';

jest.mock('expo-location', () => ({
  Accuracy: { High: 4 },
  requestForegroundPermissionsAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(),
}));

const POSITION = { coords: { latitude: -6.1, longitude: 106.9, altitude: 12, speed: 7 }, timestamp: 1000 };

beforeEach(() => Location.getCurrentPositionAsync.mockResolvedValue(POSITION));

test('a fix holds only the coordinates and their time', async () => {
  expect(await location.getCurrentFix()).toEqual({ latitude: -6.1, longitude: 106.9, timestampMs: 1000 });
});

test('a fix is requested from satellites, without Android’s network-location dialog', async () => {
  await location.getCurrentFix();

  expect(Location.getCurrentPositionAsync).toHaveBeenCalledWith({ accuracy: 4, mayShowUserSettingsDialog: false });
});

test('a phone with no last known position gives null', async () => {
  Location.getLastKnownPositionAsync.mockResolvedValue(null);

  expect(await location.getLastKnownFix()).toBeNull();
});

test('a refused prompt gives false', async () => {
  Location.requestForegroundPermissionsAsync.mockResolvedValue({
    status: 'denied',
    granted: false,
    canAskAgain: false,
  });

  expect(await location.requestPermission()).toBe(false);
});
