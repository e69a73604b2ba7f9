import { createLocation } from '../../dev/device/location';
import { acquireFix, FIX_TIMEOUT_MS } from './positionFix';

const LAST_KNOWN_FIX = { latitude: 1.2, longitude: 103.8, timestampMs: 1000 };

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test.each([
  ['the last known fix', LAST_KNOWN_FIX, { fix: LAST_KNOWN_FIX }],
  ['a failure if there is no last known fix', null, { failure: 'unavailable' }],
])('a request that never settles times out with %s', async (_name, lastKnownFix, expected) => {
  const location = createLocation();
  location.simulateCurrentFix(() => new Promise(() => {}));
  location.simulateLastKnownFix(lastKnownFix);

  const result = acquireFix(location, { canPrompt: true });
  await jest.advanceTimersByTimeAsync(FIX_TIMEOUT_MS);

  expect(await result).toEqual(expected);
});

test('a request that fails gives the last known fix without waiting', async () => {
  const location = createLocation();
  location.simulateCurrentFix(() => Promise.reject(new Error('Current location is unavailable.')));
  location.simulateLastKnownFix(LAST_KNOWN_FIX);

  expect(await acquireFix(location, { canPrompt: true })).toEqual({ fix: LAST_KNOWN_FIX });
});

test('a permission request that rejects is a failure, not an error', async () => {
  const location = { ...createLocation(), requestPermission: () => Promise.reject(new Error('No current activity.')) };

  expect(await acquireFix(location, { canPrompt: true })).toEqual({ failure: 'unavailable' });
});

test('without canPrompt the permission is not requested', async () => {
  expect(await acquireFix(createLocation(), { canPrompt: false })).toEqual({ failure: 'denied' });
});
