import { useTranslation } from 'react-i18next';

import { Divider } from '../../components/Card';
import { Row } from '../../components/Row';
import { SwitchRow } from '../../components/SwitchRow';
import { useAction } from '../../hooks/useAction';
import { useAppContext, useDevice } from '../../hooks/useAppContext';
import { usePreference } from '../../hooks/useFileStore';
import { useNotificationPermission } from '../../hooks/useNotificationPermission';

/** Opens the phone's settings, if one of them blocks the alerts or can delay them. */
function SystemSettingsRow({ isBlocked }) {
  const { t } = useTranslation();
  const { notifications, system } = useDevice();
  const { notifier } = useAppContext();
  if (!isBlocked && !notifications.requiresExactAlarmConsent) {
    return null;
  }

  function openSettings() {
    notifier.invalidateSchedule();
    system.openSettings();
  }

  return (
    <>
      <Divider />
      <Row
        icon="settings-outline"
        title={t(isBlocked ? 'common.openSettings' : 'voyage.prayer.exactAlarms')}
        subtitle={!isBlocked && t('voyage.prayer.exactAlarmsHint')}
        onPress={openSettings}
      />
    </>
  );
}

export function PrayerAlertRow() {
  const { t } = useTranslation();
  const [isEnabled, setIsEnabled] = usePreference('arePrayerAlertsEnabled', false);
  const [location] = usePreference('prayerLocation');
  const permission = useNotificationPermission();
  const isBlocked = permission.status === 'denied';
  const toggle = useAction(async (shouldEnable) => {
    await setIsEnabled(shouldEnable);
    if (shouldEnable && permission.status === 'undetermined') {
      await permission.request();
    }
  });

  function getSubtitleKey() {
    if (toggle.error) {
      return 'voyage.saveFailed';
    }
    if (isEnabled && isBlocked) {
      return 'voyage.prayer.alertsBlocked';
    }
    return isEnabled && !location ? 'voyage.prayer.alertsNeedLocation' : 'voyage.prayer.alertsHint';
  }

  return (
    <>
      <SwitchRow
        icon="moon-outline"
        title={t('voyage.prayer.alerts')}
        subtitle={t(getSubtitleKey())}
        value={isEnabled}
        onChange={toggle.run}
      />
      {isEnabled && <SystemSettingsRow isBlocked={isBlocked} />}
    </>
  );
}
