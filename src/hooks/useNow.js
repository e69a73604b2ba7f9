import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import { MINUTE_MS } from '../lib/dates';
import { useDevice } from './useAppContext';

/** Returns the current timestamp. It changes on the minute, and only while the screen is focused in the foreground. */
export function useNow() {
  const { appState } = useDevice();
  const [nowMs, setNowMs] = useState(Date.now);

  useFocusEffect(
    useCallback(() => {
      let timer;

      function updateNow() {
        clearTimeout(timer);
        if (appState.isForeground()) {
          const timestampMs = Date.now();
          setNowMs(timestampMs);
          timer = setTimeout(updateNow, MINUTE_MS - (timestampMs % MINUTE_MS));
        }
      }

      updateNow();
      const unsubscribe = appState.subscribe(updateNow);
      return () => {
        clearTimeout(timer);
        unsubscribe();
      };
    }, [appState]),
  );

  return nowMs;
}
