import { AppState } from 'react-native';

export const appState = {
  /** 'inactive' (a system prompt or the app switcher on iOS) counts as the foreground. */
  isForeground: () => AppState.currentState !== 'background',

  /** listener receives 'active', 'inactive' or 'background'. */
  subscribe(listener) {
    const subscription = AppState.addEventListener('change', listener);
    return () => subscription?.remove();
  },
};
