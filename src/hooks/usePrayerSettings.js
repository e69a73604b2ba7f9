import { useCallback, useMemo } from 'react';
import { useStore } from 'zustand';

import { resolvePrayerSettings } from '../lib/prayerSchedule';
import { useAppContext, useUserScope } from './useAppContext';
import { useCalendar } from './useCalendar';

/** Returns the result of resolvePrayerSettings. */
export function usePrayerSettings() {
  const preferences = useStore(useUserScope().preferences.store, ({ values }) => values);
  const { timeZone: phoneTimeZone } = useCalendar();
  return useMemo(() => resolvePrayerSettings({ preferences, phoneTimeZone }), [preferences, phoneTimeZone]);
}

/** Returns saveLocation(location). It also stores the default method, which must not change as the ship moves. */
export function useSavePrayerLocation() {
  const { preferences } = useUserScope();
  const { calendar } = useAppContext();

  return useCallback(
    async (location) => {
      await preferences.set('prayerLocation', location);
      if (!preferences.get('prayerMethod')) {
        const phoneTimeZone = calendar.store.getState().timeZone;
        const { method } = resolvePrayerSettings({ preferences: preferences.store.getState().values, phoneTimeZone });
        await preferences.set('prayerMethod', method);
      }
    },
    [preferences, calendar],
  );
}
