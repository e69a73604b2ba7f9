import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';

// A phone without a vibration motor rejects the call.
const playFeedback = (type) => notificationAsync(type).catch(() => {});

export const haptics = {
  signalSuccess: () => playFeedback(NotificationFeedbackType.Success),
  signalFailure: () => playFeedback(NotificationFeedbackType.Error),
};
