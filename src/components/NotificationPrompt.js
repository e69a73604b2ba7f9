import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { usePreference } from '../hooks/useFileStore';
import { useNotificationPermission } from '../hooks/useNotificationPermission';
import { useSettings } from '../hooks/useSettings';
import { space } from '../theme';
import { TextButton } from './Button';
import { Callout } from './Callout';

/** Offers notifications once, and says what they are for before the system asks. */
export function NotificationPrompt() {
  const { t } = useTranslation();
  const { status, request } = useNotificationPermission();
  const [{ notifiesNotices, notifiesStatusChanges, notifiesExpiry }] = useSettings();
  const [isAnswered, setIsAnswered] = usePreference('isNotificationPromptAnswered', false);

  async function requestPermission() {
    await request();
    await setIsAnswered(true);
  }

  if (status !== 'undetermined' || isAnswered || !(notifiesNotices || notifiesStatusChanges || notifiesExpiry)) {
    return null;
  }
  return (
    <Callout
      icon="notifications-outline"
      title={t('notifications.prompt.title')}
      message={t('notifications.prompt.message')}
    >
      <View style={styles.actions}>
        <TextButton label={t('notifications.prompt.accept')} onPress={requestPermission} />
        <TextButton label={t('notifications.prompt.decline')} color="secondary" onPress={() => setIsAnswered(true)} />
      </View>
    </Callout>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.xl, marginBottom: -space.sm },
});
