import { useTranslation } from 'react-i18next';

import { SwitchRow } from '../../components/SwitchRow';
import { useAction } from '../../hooks/useAction';
import { usePreference } from '../../hooks/useFileStore';
import { useNotificationPermission } from '../../hooks/useNotificationPermission';

export function PrayerAlertRow() {
  const { t } = useTranslation();
  const [isEnabled, setIsEnabled] = usePreference('arePrayerAlertsEnabled', false);
  const [location] = usePreference('prayerLocation');
  const permission = useNotificationPermission();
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
    if (isEnabled && permission.status === 'denied') {
      return 'voyage.prayer.alertsBlocked';
    }
    return isEnabled && !location ? 'voyage.prayer.alertsNeedLocation' : 'voyage.prayer.alertsHint';
  }

  return (
    <SwitchRow
      icon="moon-outline"
      title={t('voyage.prayer.alerts')}
      subtitle={t(getSubtitleKey())}
      value={isEnabled}
      onChange={toggle.run}
    />
  );
}
