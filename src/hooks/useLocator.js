import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';

import { MINUTE_MS } from '../lib/dates';
import { acquireFix } from '../runtime/positionFix';
import { useDevice, useUserScope } from './useAppContext';
import { useSavePrayerLocation } from './usePrayerSettings';

// A ship covers 10 miles in this time, which moves the times by about a minute.
const FIX_MAX_AGE_MS = 30 * MINUTE_MS;

/**
 * Takes the prayer location from the phone. onFailure, a stable function, receives 'denied' or 'unavailable' after
 * locate(), unless the user has left the screen.
 * While the location is the phone's, an old fix is renewed silently whenever the screen comes into view.
 */
export function useLocator(onFailure) {
  const { location, appState } = useDevice();
  const { preferences } = useUserScope();
  const saveLocation = useSavePrayerLocation();
  const [state, setState] = useState({ isLocating: false, error: null });
  const requestIdRef = useRef(0);
  const isLocatingRef = useRef(false);
  const isFocusedRef = useRef(false);

  const locate = useCallback(
    async ({ isSilent = false } = {}) => {
      const requestId = ++requestIdRef.current;
      const previousLocation = preferences.get('prayerLocation');
      isLocatingRef.current = true;
      setState({ isLocating: true, error: null });
      let error = null;

      const { fix, failure } = await acquireFix(location, { canPrompt: !isSilent });
      if (requestId !== requestIdRef.current) {
        return;
      }
      // A city or position chosen during the wait takes precedence.
      if (preferences.get('prayerLocation') === previousLocation) {
        // The last known fix can be older than the stored one.
        if (fix && !(isSilent && fix.timestampMs <= previousLocation.timestampMs)) {
          await saveLocation({ source: 'device', ...fix }).catch((saveError) => (error = saveError));
        } else if (!isSilent && isFocusedRef.current) {
          onFailure(failure);
        }
      }
      isLocatingRef.current = false;
      setState({ isLocating: false, error });
    },
    [location, preferences, saveLocation, onFailure],
  );

  useFocusEffect(
    useCallback(() => {
      function renewOldFix() {
        const storedLocation = preferences.get('prayerLocation');
        const isOld = storedLocation?.source === 'device' && Date.now() - storedLocation.timestampMs > FIX_MAX_AGE_MS;
        if (isOld && appState.isForeground() && !isLocatingRef.current) {
          locate({ isSilent: true });
        }
      }

      isFocusedRef.current = true;
      renewOldFix();
      const unsubscribe = appState.subscribe(renewOldFix);
      return () => {
        isFocusedRef.current = false;
        unsubscribe();
      };
    }, [preferences, appState, locate]),
  );

  return { ...state, locate };
}
