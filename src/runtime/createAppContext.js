import { createApiClient } from '../api/client';
import { createI18n, resolveLanguage } from '../i18n';
import { pingServer } from '../services/session';
import { createCalendar } from './calendar';
import { createConnectivity } from './connectivity';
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
    await Promise.all([settings.load(), notificationPermission.start()]);
    await session.restore();
  }

  return {
    device,
    settings,
    calendar,
    connectivity,
    session,
    i18n,
    notificationPermission,

    /** Reads from disk and waits for no request. Later calls return the same promise. */
    start: () => (startup ??= runStartup()),

    async stop() {
      await startup;
      calendar.stop();
      connectivity.stop();
      notificationPermission.stop();
      await session.stop();
    },
  };
}
