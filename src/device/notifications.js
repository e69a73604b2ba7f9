import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

const FOREGROUND_BEHAVIOR = {
  shouldShowBanner: true,
  shouldShowList: true,
  shouldPlaySound: true,
  shouldSetBadge: false,
};

// Android reports 'denied' even before the first prompt, so canAskAgain tells the two apart.
function toStatus({ granted, canAskAgain, status }) {
  if (granted && status === 'granted') {
    return 'granted';
  }
  return canAskAgain && !granted ? 'undetermined' : 'denied';
}

function submit({ id, title, body, target, timestampMs = 0 }, trigger) {
  const content = { title, body, sound: true, data: { target, timestampMs } };
  return Notifications.scheduleNotificationAsync({ identifier: id, content, trigger });
}

/**
 * Local notifications. Each is { id, channel, title, body, target, timestampMs? }, and replaces one with the same id.
 * No push token is ever requested, which is the only thing that makes expo-notifications contact a host.
 */
export const notifications = {
  /** From Android 14 (API 34) exact alarms need the user's consent, whose state expo-notifications does not report. */
  requiresExactAlarmConsent: Platform.OS === 'android' && Platform.Version >= 34,

  /** channelNames maps each channel to its name in Android's settings. */
  async configure(channelNames) {
    Notifications.setNotificationHandler({ handleNotification: async () => FOREGROUND_BEHAVIOR });
    if (Platform.OS === 'android') {
      const importance = Notifications.AndroidImportance.HIGH;
      await Promise.all(
        Object.entries(channelNames).map(([channel, name]) =>
          Notifications.setNotificationChannelAsync(channel, { name, importance }),
        ),
      );
    }
  },

  getPermission: async () => toStatus(await Notifications.getPermissionsAsync()),

  requestPermission: async () =>
    toStatus(await Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } })),

  present: (notification) => submit(notification, { channelId: notification.channel }),

  schedule: (notification) =>
    submit(notification, {
      type: Notifications.SchedulableTriggerInputTypes.DATE,
      date: notification.timestampMs,
      channelId: notification.channel,
    }),

  /** The time comes from data, because iOS reports a date trigger as an interval. */
  async listScheduled() {
    const requests = await Notifications.getAllScheduledNotificationsAsync();
    return requests.map(({ identifier, content }) => ({ id: identifier, timestampMs: content.data?.timestampMs }));
  },

  cancel: (id) => Notifications.cancelScheduledNotificationAsync(id),

  async clearAll() {
    await Notifications.cancelAllScheduledNotificationsAsync();
    await Notifications.dismissAllNotificationsAsync();
  },

  /** listener receives the target of each tapped notification, beginning with the one that launched the app. */
  subscribeToTaps(listener) {
    function handleResponse(response) {
      const target = response?.notification.request.content.data?.target;
      if (target) {
        Notifications.clearLastNotificationResponse();
        listener(target);
      }
    }
    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    handleResponse(Notifications.getLastNotificationResponse());
    return () => subscription.remove();
  },
};
