import { listUpcomingPrayers, resolvePrayerSettings } from './prayerSchedule';

/** Returns at most maxCount of [{ prayer, timestampMs }], soonest first: none while alerts are off or have no location. */
export function buildPrayerAlerts({ preferences, phoneTimeZone, nowMs, maxCount }) {
  if (!preferences.arePrayerAlertsEnabled || !preferences.prayerLocation) {
    return [];
  }
  return listUpcomingPrayers(resolvePrayerSettings({ preferences, phoneTimeZone }), { nowMs, count: maxCount });
}
