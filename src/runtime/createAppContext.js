import { createApiClient } from '../api/client';
import { createI18n, resolveLanguage } from '../i18n';
import { pingServer } from '../services/session';
import { createAppLock } from './appLock';
import { createCalendar } from './calendar';
import { createConnectivity } from './connectivity';
import { createNotifier } from './notifications/notifier';
import { createNotificationPermission } from './notifications/permission';
import { createSession } from './session';
import { createSettings } from './settings';

/** Builds and connects the app's parts. device holds every native capability; see src/device/index.js. */
export function createAppContext({ device, apiUrl }) {
  const settings = createSettings(device);
  const calendar = createCalendar(device);
  const connectivity = createConnectivity({ ...device, sendPing: () => pingServer(createApi({})) });
  const session = createSession({ device, apiUrl, createApi, connectivity });
  const i18n = createI18n(getLanguage());
  const notificationPermission = createNotificationPermission(device);
  const sessionStore = session.store;
  const notifier = createNotifier({
    device,
    sessionStore,
    settings,
    calendar,
    i18n,
    permission: notificationPermission,
  });
  const appLock = createAppLock({ device, sessionStore });
  let startup;

  function createApi(options) {
    return createApiClient({ apiUrl, onReachabilityChange: connectivity.setOnline, ...options });
  }

  function getLanguage() {
    return resolveLanguage(settings.store.getState().language, device.locale.getLanguageCodes());
  }

  settings.store.subscribe(({ appearance }) => {
    i18n.changeLanguage(getLanguage());
    device.system.setAppearance(appearance);
  });

  async function runStartup() {
    calendar.start();
    connectivity.start();
    await Promise.all([settings.load(), notificationPermission.start(), appLock.start()]);
    notifier.start();
    await session.restore();
  }

  const start = () => (startup ??= runStartup());

  /** Sends the outbox, fetches what changed and refills the reminders. Resolves with false if the server was not reached. */
  async function refreshInBackground() {
    await start();
    // Storing an expired timeout now defeats a clock that is set back before the next launch.
    await appLock.lockIfDue();
    await connectivity.probeIfOffline();
    await sessionStore.getState().scope?.synchronize();
    notifier.updateSchedule();
    await notifier.waitUntilIdle();
    return connectivity.isOnline();
  }

  return {
    device,
    settings,
    calendar,
    connectivity,
    session,
    i18n,
    notificationPermission,
    notifier,
    appLock,
    refreshInBackground,

    /** Reads from disk and waits for no request. Later calls return the same promise. */
    start,

    async stop() {
      await startup;
      calendar.stop();
      connectivity.stop();
      notificationPermission.stop();
      appLock.stop();
      await Promise.all([notifier.stop(), session.stop()]);
    },
  };
}
