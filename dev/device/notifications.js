import { createEmitter } from './emitter';

/** presented and scheduled are Maps from id to notification. Without permission nothing is shown, as on a phone. */
export function createNotifications() {
  const tapEmitter = createEmitter();
  const presented = new Map();
  const scheduled = new Map();
  let permission = 'undetermined';
  let promptAnswer = 'granted';
  let unhandledTap = null;

  return {
    presented,
    scheduled,

    requiresExactAlarmConsent: true,
    configure: async () => {},
    getPermission: async () => permission,
    async requestPermission() {
      permission = permission === 'undetermined' ? promptAnswer : permission;
      return permission;
    },
    async present(notification) {
      if (permission === 'granted') {
        presented.set(notification.id, notification);
      }
    },
    schedule: async (notification) => void scheduled.set(notification.id, notification),
    listScheduled: async () => [...scheduled.values()].map(({ id, timestampMs }) => ({ id, timestampMs })),
    cancel: async (id) => void scheduled.delete(id),
    async clearAll() {
      scheduled.clear();
      presented.clear();
    },
    subscribeToTaps(listener) {
      function handleTap() {
        const { target } = unhandledTap;
        unhandledTap = null;
        listener(target);
      }
      if (unhandledTap) {
        handleTap();
      }
      return tapEmitter.subscribe(handleTap);
    },

    /** A change in the phone's settings. The app sees it on its next return to the foreground. */
    simulatePermission(status) {
      permission = status;
    },
    simulatePromptAnswer(status) {
      promptAnswer = status;
    },
    /** A tap while the app is not running is delivered at its next launch. */
    simulateTap(notification) {
      unhandledTap = notification;
      tapEmitter.emit();
    },
  };
}
