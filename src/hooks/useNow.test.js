import { act, renderHook } from '@testing-library/react-native';

import { createStandInDevice } from '../../dev/device';
import { MINUTE_MS } from '../lib/dates';
import { AppContext } from './useAppContext';
import { useNow } from './useNow';

let mockIsFocused;
jest.mock('@react-navigation/native', () => ({
  useFocusEffect: (effect) => require('react').useEffect(mockIsFocused ? effect : () => {}, [effect, mockIsFocused]),
}));

const START_MS = Date.parse('2027-01-11T02:41:45Z');

function renderNow() {
  const context = { device: createStandInDevice({}) };
  const wrapper = ({ children }) => <AppContext value={context}>{children}</AppContext>;
  return { ...renderHook(useNow, { wrapper }), appState: context.device.appState };
}

beforeEach(() => {
  mockIsFocused = true;
  jest.useFakeTimers({ now: START_MS });
});
afterEach(() => jest.useRealTimers());

test('the time changes on the minute', () => {
  const { result } = renderNow();

  act(() => jest.advanceTimersByTime(20_000));

  expect(result.current).toBe(Date.parse('2027-01-11T02:42Z'));
});

test('the time stops while the screen is not focused', () => {
  const { result, rerender } = renderNow();
  mockIsFocused = false;
  rerender();

  act(() => jest.advanceTimersByTime(5 * MINUTE_MS));

  expect(result.current).toBe(START_MS);
});

test('the time is current on return from the background', () => {
  const { result, appState } = renderNow();
  act(() => appState.simulateChange('background'));
  jest.setSystemTime(START_MS + 90 * MINUTE_MS);

  act(() => appState.simulateChange('active'));

  expect(result.current).toBe(START_MS + 90 * MINUTE_MS);
});
